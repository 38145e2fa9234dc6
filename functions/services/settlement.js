import { encodeRecord } from '../domain/datetimeFields.js';
import { BOOKING, HOUR_MS } from '../domain/limits.js';
import {
  buildConfirmationMessage,
  buildNewBookingMessage,
  buildSurplusRefundMessage,
} from '../domain/notifications.js';
import { awaitAdapter } from './adapterErrors.js';
import { readRecord } from './records.js';
import { updateRide } from './rideTransaction.js';
import { createTripLink } from './tripLinks.js';

const WRONG_AMOUNT_MESSAGE = 'The amount paid did not match the fare, so we are refunding it.';

/**
 * Polls on every job run during the hold, then with exponential backoff until the polling period
 * ends.
 */
function getNextCheckTime(payment, now) {
  const ageMs = now - payment.createdAt;
  if (ageMs >= BOOKING.paymentPollingDurationMs) return null;
  return ageMs < BOOKING.holdDurationMs ? now : now + ageMs;
}

function confirmBooking(aggregate, booking, payment, charge) {
  Object.assign(booking, {
    status: 'confirmed',
    paidAmount: charge.amount,
    paymentRef: charge.reference,
    payment: { id: payment.id, method: payment.method, state: 'succeeded' },
    plate: aggregate.ride.plate,
  });
  aggregate.ride.hasPaidBookings = true;
  aggregate.addNotification(booking.riderId, buildConfirmationMessage(booking));
  aggregate.addNotification(booking.pilotId, buildNewBookingMessage(booking));
}

/** The booking shows only its latest attempt, so a result for an earlier one is ignored. */
function recordAttemptState(booking, payment, state, failureReason = null) {
  if (booking.payment.id === payment.id) Object.assign(booking.payment, { state, failureReason });
}

function refundSurplusCharge(aggregate, booking, payment, charge) {
  aggregate.addRefund(booking, { kind: 'surplus', paymentId: payment.id, amount: charge.amount });
  aggregate.addNotification(booking.riderId, buildSurplusRefundMessage(booking, charge.amount));
  booking.paymentRef ??= charge.reference;
  if (charge.amount === booking.amount) recordAttemptState(booking, payment, 'succeeded');
  else recordAttemptState(booking, payment, 'failed', WRONG_AMOUNT_MESSAGE);
}

/**
 * Applies the processor's current view of a payment. Idempotent: the webhook, the app's return and
 * the polling job all call it. A captured charge either confirms the booking or is refunded in
 * full.
 */
export async function settlePayment(context, paymentId) {
  const paymentReference = context.db.doc(`payments/${paymentId}`);
  const payment = await readRecord(paymentReference);
  if (!payment || payment.state === 'succeeded') return;
  const charge = await awaitAdapter(context.payments.getPayment(paymentId), 'payments_unavailable');
  if (charge.status === payment.state) return;

  await updateRide(context, payment, async ({ aggregate, booking, transaction }) => {
    if ((await readRecord(paymentReference, transaction)).state === 'succeeded') return;

    if (charge.status !== 'succeeded') {
      transaction.update(paymentReference, { state: charge.status });
      recordAttemptState(booking, payment, charge.status, charge.failureReason);
      return;
    }
    transaction.update(paymentReference, {
      state: 'succeeded',
      capturedAmount: charge.amount,
      reference: charge.reference,
      nextCheckAt: null,
    });
    if (booking.status === 'pending_payment' && charge.amount === booking.amount) {
      confirmBooking(aggregate, booking, payment, charge);
      // Issued now, so that it is on the rider's phone before any SOS.
      booking.tripLink = createTripLink(context);
    } else {
      refundSurplusCharge(aggregate, booking, payment, charge);
    }
  });
}

/**
 * Settles a payment whose webhook may have been lost. Reschedules first, so a failure also backs
 * off.
 */
export async function pollPayment(context, payment, now) {
  const nextCheckAt = payment.state === 'succeeded' ? null : getNextCheckTime(payment, now);
  const reference = context.db.doc(`payments/${payment.id}`);
  // The last poll is repeated until the processor answers it.
  await reference.update(encodeRecord({ nextCheckAt: nextCheckAt ?? now + HOUR_MS }));
  await settlePayment(context, payment.id);
  if (!nextCheckAt) await reference.update({ nextCheckAt });
}
