import { canRiderCancel, getRiderRefundAmount } from '../domain/refunds.js';
import {
  ACTIVE_BOOKING_STATUSES,
  ACTIVE_RIDE_STATUSES,
  isRideUnstarted,
} from '../domain/statuses.js';
import { readRecords } from './records.js';
import { updateBooking, updateRide } from './rideTransaction.js';
import { terminateSeries } from './series.js';

/**
 * Cancels a deactivated user's series, rides and bookings by the usual refund rules. Idempotent.
 */
export async function cancelUpcomingTrips(context, userId) {
  const listOwned = (collection, ownerField, statuses) =>
    readRecords(
      context.db
        .collection(collection)
        .where(ownerField, '==', userId)
        .where('status', 'in', statuses),
    );
  const pilotCause = { reason: 'pilot_unavailable', actorId: userId };

  for (const series of await listOwned('series', 'pilotId', ['active', 'stopping'])) {
    await terminateSeries(context, series.id, pilotCause);
  }
  for (const ride of await listOwned('rides', 'pilotId', ACTIVE_RIDE_STATUSES)) {
    await updateRide(context, { rideId: ride.id }, ({ aggregate }) => {
      if (isRideUnstarted(aggregate.ride)) aggregate.cancelRide(pilotCause);
      else aggregate.refundWaitingRiders(pilotCause);
    });
  }
  for (const target of await listOwned('bookings', 'riderId', ACTIVE_BOOKING_STATUSES)) {
    await updateBooking(context, target, ({ aggregate, booking }) => {
      if (!canRiderCancel(booking)) return;
      const refundAmount = getRiderRefundAmount(booking, aggregate.now);
      aggregate.cancelBooking(booking, {
        reason: 'rider_unavailable',
        refundAmount,
        actorId: userId,
      });
    });
  }
  await context.db.doc(`users/${userId}`).update({ hasPendingCancellations: false });
}
