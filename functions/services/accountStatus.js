import { encodeRecord } from '../domain/datetimeFields.js';
import { ACCOUNT } from '../domain/limits.js';
import { Refusal } from '../domain/refusals.js';
import { isBookingOnTrip, PAID_ACTIVE_BOOKING_STATUSES } from '../domain/statuses.js';
import { cancelUpcomingTrips } from './accountCancellations.js';
import { readRecord, readRecords } from './records.js';
import { readActiveUser } from './users.js';

async function moderateUser({ db, clock }, { user: verifier, input: { userId } }, changes) {
  if (userId === verifier.id) throw new Refusal('self_review');
  const reference = db.doc(`users/${userId}`);
  const moderatedAt = await clock.now();
  await db.runTransaction(async (transaction) => {
    const user = await readRecord(reference, transaction);
    if (!user) throw new Refusal('not_found');
    if (changes.status && user.status === 'deletion_requested')
      throw new Refusal('account_inactive');
    transaction.update(
      reference,
      encodeRecord({ ...changes, moderatedBy: verifier.id, moderatedAt }),
    );
  });
}

// The status changes before the cancellations, so that no new booking or offer can race with them.
export async function suspendMember(context, request) {
  await moderateUser(context, request, {
    status: 'suspended',
    flaggedAt: null,
    hasPendingCancellations: true,
  });
  await cancelUpcomingTrips(context, request.input.userId);
}

export const reinstateMember = (context, request) =>
  moderateUser(context, request, { status: 'active', hasPendingCancellations: false });

export const clearFlag = (context, request) => moderateUser(context, request, { flaggedAt: null });

export async function requestDeletion(context, { user: { id: userId } }) {
  const { db, auth, clock } = context;
  const purgeAt = (await clock.now()) + ACCOUNT.purgeDelayMs;
  const paidBookingQuery = db
    .collection('bookings')
    .where('riderId', '==', userId)
    .where('status', 'in', PAID_ACTIVE_BOOKING_STATUSES);

  await db.runTransaction(async (transaction) => {
    const user = await readActiveUser(context, userId, transaction);
    const bookings = await readRecords(paidBookingQuery, transaction);
    if (user.activeTrip || bookings.some(isBookingOnTrip)) throw new Refusal('trip_in_progress');
    transaction.update(
      db.doc(`users/${userId}`),
      encodeRecord({ status: 'deletion_requested', purgeAt, hasPendingCancellations: true }),
    );
  });
  await cancelUpcomingTrips(context, userId);
  await auth.revokeRefreshTokens(userId);
}
