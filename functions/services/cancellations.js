import { canRiderCancel, getRiderRefundAmount } from '../domain/refunds.js';
import { Refusal } from '../domain/refusals.js';
import { isRideUnstarted } from '../domain/statuses.js';
import { readOwnBooking } from './bookings.js';
import { updateBooking, updateOwnRide, updateRide } from './rideTransaction.js';

export async function quoteCancellation(context, { user, input }) {
  const booking = await readOwnBooking(context, user.id, input.bookingId, ['riderId']);
  if (!canRiderCancel(booking)) throw new Refusal('cannot_cancel');
  return {
    paidAmount: booking.paidAmount,
    refundAmount: getRiderRefundAmount(booking, await context.clock.now()),
  };
}

export async function cancelBooking(context, { user, input: { bookingId, expectedRefund } }) {
  const target = await readOwnBooking(context, user.id, bookingId, ['riderId']);
  await updateBooking(context, target, ({ aggregate, booking }) => {
    if (booking.cancelReason) return;
    if (!canRiderCancel(booking)) throw new Refusal('cannot_cancel');
    const refundAmount = getRiderRefundAmount(booking, aggregate.now);
    // The 60-minute boundary, or a payment, can pass while the confirmation dialog is open.
    if (refundAmount !== (expectedRefund ?? refundAmount)) throw new Refusal('refund_changed');
    aggregate.cancelBooking(booking, { reason: 'rider_cancelled', refundAmount, actorId: user.id });
  });
}

export function cancelRide(context, { user, input }) {
  return updateOwnRide(context, user.id, input.rideId, ({ aggregate }) => {
    if (aggregate.ride.status === 'cancelled') return;
    const hasCarriedRiders = aggregate.listBookings('picked_up', 'completed').length > 0;
    if (aggregate.ride.status === 'completed' || hasCarriedRiders)
      throw new Refusal('cannot_cancel');
    aggregate.cancelRide({ reason: 'pilot_cancelled', actorId: user.id });
  });
}

/** Cancels a ride with full refunds. Does nothing if it has started or ended in the meantime. */
export function cancelUnstartedRide(context, rideId, cause) {
  return updateRide(context, { rideId }, ({ aggregate }) => {
    if (isRideUnstarted(aggregate.ride)) aggregate.cancelRide(cause);
  });
}
