import { warn as logWarning } from 'firebase-functions/logger';
import { encodeRecord } from '../domain/datetimeFields.js';
import { HOUR_MS, MINUTE_MS } from '../domain/limits.js';
import { deriveBookingStatus } from '../domain/refunds.js';
import { deriveId, readRecord } from './records.js';

const STATE_BY_PROCESSOR_STATUS = { failed: 'due', pending: 'accepted', succeeded: 'completed' };
const MAX_BACKOFF_MS = 6 * HOUR_MS;

export function createRefund({ db }, transaction, refund, now) {
  const record = { ...refund, attempt: 1, createdAt: now, nextCheckAt: now };
  transaction.create(db.doc(`refunds/${refund.id}`), encodeRecord(record));
}

async function fetchRefundState({ payments }, { id, attempt, state, paymentId, amount }) {
  // The idempotency key changes only after a final failure, so a timeout cannot refund twice.
  const refundId = deriveId('refund', id, attempt);
  const { status } =
    state === 'due'
      ? await payments.refund({ refundId, paymentId, amount })
      : await payments.getRefund(refundId);
  if (!STATE_BY_PROCESSOR_STATUS[status])
    throw new Error(`Unknown status "${status}" for refundId=${refundId}`);
  return STATE_BY_PROCESSOR_STATUS[status];
}

/** Submits a due refund or polls an accepted one, and records the result. Idempotent. */
export async function processRefund(context, refundId) {
  const { db, clock } = context;
  const refundReference = db.doc(`refunds/${refundId}`);
  const refund = await readRecord(refundReference);
  if (refund.state === 'completed') return;

  const now = await clock.now();
  const nextCheckAt = now + Math.min(Math.max(now - refund.createdAt, MINUTE_MS), MAX_BACKOFF_MS);
  // An unknown outcome is rescheduled too, so that it cannot starve newer refunds.
  const state = await fetchRefundState(context, refund).catch((error) => {
    logWarning(`refundId=${refundId} has an unknown outcome: ${error.message}`);
    return null;
  });
  if (state === 'due') logWarning(`refundId=${refundId} failed on attempt ${refund.attempt}`);

  await db.runTransaction(async (transaction) => {
    const current = await readRecord(refundReference, transaction);
    if (current.state === 'completed' || current.attempt !== refund.attempt) return;
    if (!state) return transaction.update(refundReference, encodeRecord({ nextCheckAt }));
    const bookingReference = db.doc(`bookings/${refund.bookingId}`);
    const booking = await readRecord(bookingReference, transaction);

    const refunds = booking.refunds.map((entry) =>
      entry.id === refundId ? { ...entry, state } : entry,
    );
    transaction.update(bookingReference, {
      refunds,
      status: deriveBookingStatus({ ...booking, refunds }),
    });
    transaction.update(
      refundReference,
      encodeRecord({
        state,
        attempt: state === 'due' ? refund.attempt + 1 : refund.attempt,
        nextCheckAt: state === 'completed' ? null : nextCheckAt,
      }),
    );
  });
}
