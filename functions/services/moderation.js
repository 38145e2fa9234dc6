import { encodeRecord } from '../domain/datetimeFields.js';
import { Refusal } from '../domain/refusals.js';
import { cancelUpcomingTrips } from './accountCancellations.js';
import { hasRecords, readRecord } from './records.js';

async function moderateUser({ db, clock }, { user: verifier, input: { userId } }, changes) {
  if (userId === verifier.id) throw new Refusal('self_review');
  const reference = db.doc(`users/${userId}`);
  const moderatedAt = await clock.now();
  await db.runTransaction(async (transaction) => {
    const user = await readRecord(reference, transaction);
    if (!user) throw new Refusal('not_found');
    if (user.status === 'deletion_requested') throw new Refusal('account_inactive');
    transaction.update(
      reference,
      encodeRecord({ ...changes, moderatedBy: verifier.id, moderatedAt }),
    );
  });
}

/**
 * Applies a pending suspension, unless a rider is on board: it would cut off their tracking and
 * SOS. The status changes before the cancellations, so that no new booking or offer can race with
 * them.
 */
export async function applySuspension(context, userId) {
  const { db } = context;
  const reference = db.doc(`users/${userId}`);
  const isApplied = await db.runTransaction(async (transaction) => {
    const user = await readRecord(reference, transaction);
    if (!user.isSuspensionPending) return false;
    for (const field of ['riderId', 'pilotId']) {
      const onBoardQuery = db
        .collection('bookings')
        .where(field, '==', userId)
        .where('status', '==', 'picked_up');
      if (await hasRecords(onBoardQuery, transaction)) return false;
    }
    transaction.update(reference, {
      status: 'suspended',
      isSuspensionPending: false,
      hasPendingCancellations: true,
    });
    return true;
  });
  if (isApplied) await cancelUpcomingTrips(context, userId);
}

export async function suspendMember(context, request) {
  await moderateUser(context, request, { isSuspensionPending: true, flaggedAt: null });
  await applySuspension(context, request.input.userId);
}

export const reinstateMember = (context, request) =>
  moderateUser(context, request, {
    status: 'active',
    isSuspensionPending: false,
    hasPendingCancellations: false,
  });

export const clearFlag = (context, request) => moderateUser(context, request, { flaggedAt: null });
