import { BOOKING } from './limits.js';
import { isBookingActive } from './statuses.js';

const sumAmounts = (refunds) => refunds.reduce((total, { amount }) => total + amount, 0);

const getLateRefundAmount = (booking) =>
  Math.round((booking.paidAmount * BOOKING.lateRefundPercent) / 100);

export const canRiderCancel = (booking) =>
  ['pending_payment', 'confirmed'].includes(booking.status);

/** Returns the paise refunded if the rider cancels at `now`. */
export function getRiderRefundAmount(booking, now) {
  const isEarly = booking.departAt - now > BOOKING.fullRefundNoticeMs;
  const isPilotLate = now - booking.departAt >= BOOKING.freeCancellationDelayMs;
  return isEarly || isPilotLate ? booking.paidAmount : getLateRefundAmount(booking);
}

/**
 * A no-show counts as a cancellation at the trip's start, so it is free if the pilot started late.
 */
export const getNoShowRefundAmount = (booking) =>
  getRiderRefundAmount(booking, booking.tripStartedAt);

/**
 * Returns the part of the fare that has no refund. A 'surplus' refund returns a separate charge.
 */
export const getUnrefundedAmount = (booking) =>
  booking.paidAmount - sumAmounts(booking.refunds.filter(({ kind }) => kind === 'fare'));

export const getEarnedAmount = (booking) =>
  isBookingActive(booking) ? 0 : getUnrefundedAmount(booking);

/** A cancelled booking is 'refunded' exactly when the processor has accepted all of its refunds. */
export function deriveBookingStatus({ status, refunds }) {
  if (!['cancelled', 'refunded'].includes(status)) return status;
  return refunds.length > 0 && refunds.every(({ state }) => state !== 'due')
    ? 'refunded'
    : 'cancelled';
}
