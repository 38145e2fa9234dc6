import { MINUTE_MS, TRIP } from '../domain/limits.js';
import { getNoShowRefundAmount } from '../domain/refunds.js';
import { Refusal, throwIfRefused } from '../domain/refusals.js';
import { getStartRefusal } from '../domain/trips.js';
import { readOwnBooking } from './bookings.js';
import { getPingReference } from './pings.js';
import { readRecord } from './records.js';
import { updateBooking, updateOwnRide, updateRide } from './rideTransaction.js';
import { createActiveTrip } from './tripLinks.js';
import { readActiveUser } from './users.js';

const MAX_CLOCK_SKEW_MS = 15 * MINUTE_MS;

export function startTrip(context, { user, input: { rideId } }) {
  return updateOwnRide(context, user.id, rideId, async ({ aggregate, transaction }) => {
    if (aggregate.ride.status === 'in_progress') return;
    throwIfRefused(getStartRefusal(aggregate.ride, aggregate.now));
    const pilot = await readActiveUser(context, user.id, transaction);
    if (pilot.activeTrip) throw new Refusal('trip_in_progress');

    aggregate.startTrip();
    transaction.update(context.db.doc(`users/${user.id}`), {
      activeTrip: createActiveTrip(context, aggregate.ride),
    });
  });
}

/** Applies `transition` to a booking of a trip in progress whose status is `fromStatus`. */
async function transitionBooking(
  context,
  { user, input },
  { fromStatus, partyFields, isDone, transition },
) {
  const target = await readOwnBooking(context, user.id, input.bookingId, partyFields);
  await updateBooking(context, target, ({ aggregate, booking }) => {
    // Rider and pilot may both press the same button.
    if (isDone(booking)) return;
    if (aggregate.ride.status !== 'in_progress') throw new Refusal('trip_not_started');
    if (booking.status !== fromStatus) throw new Refusal('booking_changed');
    transition(aggregate, booking);
  });
}

export const markPickedUp = (context, request) =>
  transitionBooking(context, request, {
    fromStatus: 'confirmed',
    isDone: ({ pickedUpAt }) => Boolean(pickedUpAt),
    transition: ({ now }, booking) =>
      Object.assign(booking, { status: 'picked_up', pickedUpAt: now }),
  });

export const completeBooking = (context, request) =>
  transitionBooking(context, request, {
    fromStatus: 'picked_up',
    isDone: ({ completedAt }) => Boolean(completedAt),
    transition: (aggregate, booking) => aggregate.completeBooking(booking),
  });

export const markNoShow = (context, request) =>
  transitionBooking(context, request, {
    fromStatus: 'confirmed',
    partyFields: ['pilotId'],
    isDone: ({ cancelReason }) => Boolean(cancelReason),
    transition(aggregate, booking) {
      if (aggregate.now <= booking.departAt) throw new Refusal('no_show_too_early');
      aggregate.cancelBooking(booking, {
        reason: 'no_show',
        refundAmount: getNoShowRefundAmount(booking),
        actorId: booking.pilotId,
      });
    },
  });

export function endTrip(context, { user, input }) {
  return updateOwnRide(context, user.id, input.rideId, ({ aggregate }) => {
    if (aggregate.ride.status === 'completed') return;
    if (aggregate.ride.status !== 'in_progress') throw new Refusal('trip_not_started');
    if (aggregate.listBookings('confirmed').length > 0) throw new Refusal('riders_waiting');
    aggregate.completeRide();
  });
}

/** Closes a trip that has had no ping for TRIP.pingTimeoutMs; otherwise moves its deadline. */
export function closeTripIfTimedOut(context, rideId) {
  return updateRide(context, { rideId }, async ({ aggregate, transaction }) => {
    const { ride, now } = aggregate;
    if (ride.status !== 'in_progress') return;
    const ping = await readRecord(getPingReference(context.db, rideId), transaction);
    // The phone writes `at`, so a future value must not keep the trip open.
    if (ping && ping.at <= now + MAX_CLOCK_SKEW_MS) {
      ride.pingDeadlineAt = Math.max(ride.pingDeadlineAt, ping.at + TRIP.pingTimeoutMs);
    }
    if (ride.pingDeadlineAt > now) return;
    aggregate.refundWaitingRiders({ reason: 'trip_timed_out' });
    aggregate.completeRide();
  });
}
