import { assertTripInArea } from '../domain/area/index.js';
import { buildPaymentReturnUrl } from '../domain/backend.js';
import { encodeRecord } from '../domain/datetimeFields.js';
import { BOOKING } from '../domain/limits.js';
import { Refusal } from '../domain/refusals.js';
import { isBookingPaidAndActive, isHoldExpired } from '../domain/statuses.js';
import { awaitAdapter } from './adapterErrors.js';
import { readOwnBooking } from './bookings.js';
import { deriveId, readRecord } from './records.js';
import { settlePayment } from './settlement.js';

/**
 * Returns the id of the payment to open, or null if the booking is already paid. The record is
 * stored before the processor is called, so no charge can exist without one.
 */
async function reservePayment({ db, clock }, { bookingId, method }) {
  const now = await clock.now();
  const bookingReference = db.doc(`bookings/${bookingId}`);

  return db.runTransaction(async (transaction) => {
    const booking = await readRecord(bookingReference, transaction);
    if (isBookingPaidAndActive(booking)) return null;
    if (booking.status !== 'pending_payment' || isHoldExpired(booking, now))
      throw new Refusal('hold_ended');
    if (booking.payment?.state === 'unpaid' && booking.payment.method === method)
      return booking.payment.id;
    if (booking.checkoutCount >= BOOKING.maxCheckouts) throw new Refusal('checkout_limit');

    const checkoutCount = booking.checkoutCount + 1;
    const payment = { id: deriveId('payment', bookingId, checkoutCount), method, state: 'unpaid' };
    transaction.update(bookingReference, { checkoutCount, payment });
    transaction.create(
      db.doc(`payments/${payment.id}`),
      encodeRecord({
        ...payment,
        bookingId,
        rideId: booking.rideId,
        amount: booking.amount,
        createdAt: now,
        nextCheckAt: now,
      }),
    );
    return payment.id;
  });
}

export async function startCheckout(context, { user, input }) {
  const booking = await readOwnBooking(context, user.id, input.bookingId, ['riderId']);
  assertTripInArea(booking.ride, 'ride');
  // The previous attempt may have succeeded without a webhook; a new checkout would charge twice.
  if (booking.payment) await settlePayment(context, booking.payment.id);

  const paymentId = await reservePayment(context, input);
  if (!paymentId) return { checkoutUrl: null };
  const checkout = context.payments.createCheckout({
    paymentId,
    amount: booking.amount,
    method: input.method,
    returnUrl: buildPaymentReturnUrl(booking.id),
    expiresAt: booking.holdExpiresAt,
  });
  const { url } = await awaitAdapter(checkout, 'payments_unavailable');
  return { checkoutUrl: url };
}

export async function syncPayment(context, { user, input }) {
  const booking = await readOwnBooking(context, user.id, input.bookingId, ['riderId']);
  if (booking.payment) await settlePayment(context, booking.payment.id);
}
