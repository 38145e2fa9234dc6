import { encodeRecord } from '../domain/datetimeFields.js';
import { ACCOUNT } from '../domain/limits.js';
import { Refusal } from '../domain/refusals.js';
import { isBookingOnTrip, PAID_ACTIVE_BOOKING_STATUSES } from '../domain/statuses.js';
import { cancelUpcomingTrips } from './accountCancellations.js';
import { readRecords } from './records.js';
import { readActiveUser } from './users.js';

export const buildDeletionFields = (now) =>
  encodeRecord({
    status: 'deletion_requested',
    purgeAt: now + ACCOUNT.purgeDelayMs,
    hasPendingCancellations: true,
    isSuspensionPending: false,
    flaggedAt: null,
  });

export async function requestDeletion(context, { user: { id: userId } }) {
  const { db, auth, clock } = context;
  const now = await clock.now();
  const paidBookingQuery = db
    .collection('bookings')
    .where('riderId', '==', userId)
    .where('status', 'in', PAID_ACTIVE_BOOKING_STATUSES);

  await db.runTransaction(async (transaction) => {
    const user = await readActiveUser(context, userId, transaction);
    const bookings = await readRecords(paidBookingQuery, transaction);
    if (user.activeTrip || bookings.some(isBookingOnTrip)) throw new Refusal('trip_in_progress');
    transaction.update(db.doc(`users/${userId}`), buildDeletionFields(now));
  });
  await cancelUpcomingTrips(context, userId);
  await auth.revokeRefreshTokens(userId);
}
