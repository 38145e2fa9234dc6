import { assertTripInArea } from '../domain/area/index.js';
import { BOOKING } from '../domain/limits.js';
import { fitsGenderPreference } from '../domain/matching.js';
import { projectMember, summarizeRide } from '../domain/projections.js';
import { Refusal } from '../domain/refusals.js';
import { getRideEnds } from '../domain/routes.js';
import { isBookingActive, isHoldExpired, isRideUnstarted, isVerified } from '../domain/statuses.js';
import { deriveId, readRecord, readRecords } from './records.js';
import { updateRide } from './rideTransaction.js';
import { readActiveUser } from './users.js';

/** Refuses with not_found unless one of the booking's `partyFields` equals `userId`. */
export async function readOwnBooking(
  { db },
  userId,
  bookingId,
  partyFields = ['riderId', 'pilotId'],
) {
  const booking = await readRecord(db.doc(`bookings/${bookingId}`));
  if (!partyFields.some((field) => booking?.[field] === userId)) throw new Refusal('not_found');
  return booking;
}

function assertBookable({ ride, bookings, now }, rider, seats) {
  if (ride.pilotId === rider.id) throw new Refusal('own_ride');
  const existing = bookings.find(
    (booking) => booking.riderId === rider.id && isBookingActive(booking),
  );
  if (existing) throw new Refusal('already_booked', { bookingId: existing.id });
  if (!isRideUnstarted(ride) || ride.departAt <= now) throw new Refusal('ride_unavailable');
  if (!fitsGenderPreference(ride.genderPref, rider.gender)) throw new Refusal('gender_mismatch');
  if (ride.seatsLeft < seats) throw new Refusal('not_enough_seats');
}

/** Holds are free, so without a limit one rider could take every ride out of search. */
async function assertHoldLimit({ db }, transaction, riderId, now) {
  const query = db
    .collection('bookings')
    .where('riderId', '==', riderId)
    .where('status', '==', 'pending_payment');
  const holds = (await readRecords(query, transaction)).filter(
    (booking) => !isHoldExpired(booking, now),
  );
  if (holds.length >= BOOKING.maxHoldsPerRider) throw new Refusal('too_many_holds');
}

function buildBooking({ id, ride, rider, seats, now }) {
  return {
    id,
    rideId: ride.id,
    riderId: rider.id,
    pilotId: ride.pilotId,
    rider: projectMember(rider),
    pilot: ride.pilot,
    ride: summarizeRide(ride),
    plate: null,
    departAt: ride.departAt,
    seats,
    farePerSeat: ride.farePerSeat,
    amount: seats * ride.farePerSeat,
    paidAmount: 0,
    status: 'pending_payment',
    holdExpiresAt: now + BOOKING.holdDurationMs,
    checkoutCount: 0,
    payment: null,
    paymentRef: null,
    refunds: [],
    ratedBy: [],
    createdAt: now,
  };
}

export async function bookRide(context, { user, input }) {
  assertTripInArea(input);
  if (!isVerified(user)) throw new Refusal('not_verified');
  const { rideId, requestId, seats } = input;
  const bookingId = deriveId('booking', user.id, requestId);

  await updateRide(context, { rideId }, async ({ aggregate, transaction }) => {
    const isRepeatedRequest = await readRecord(
      context.db.doc(`bookings/${bookingId}`),
      transaction,
    );
    if (isRepeatedRequest) return;
    const { ride, now } = aggregate;
    assertTripInArea(getRideEnds(ride), 'ride');
    assertBookable(aggregate, user, seats);

    const [rider, pilot] = await Promise.all([
      readActiveUser(context, user.id, transaction),
      readRecord(context.db.doc(`users/${ride.pilotId}`), transaction),
    ]);
    if (pilot?.status !== 'active') throw new Refusal('ride_unavailable');
    await assertHoldLimit(context, transaction, user.id, now);
    aggregate.addBooking(buildBooking({ id: bookingId, ride, rider, seats, now }));
  });
  return { bookingId };
}

/** Loading a RideAggregate ends its expired holds, so the mutation is empty. */
export const releaseExpiredHolds = (context, rideId) => updateRide(context, { rideId }, () => {});
