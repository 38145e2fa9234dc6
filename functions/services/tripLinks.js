import { randomBytes } from 'node:crypto';
import { summarizeRide } from '../domain/projections.js';
import { isBookingOnTrip } from '../domain/statuses.js';
import { canRaiseSos, describeRiderTrip } from '../domain/trips.js';
import { getPingReference } from './pings.js';
import { readRecord, readRecords } from './records.js';

// Hexadecimal, because SMS apps drop a trailing "-" or "_" from a link.
const TOKEN_PATTERN = /^[0-9a-f]{32}$/;

export function createTripLink(context) {
  const token = randomBytes(16).toString('hex');
  return { token, url: `${context.getFunctionsUrl()}/tripPage?token=${token}` };
}

/** Stored on the pilot's user document, so that Live trip and SOS need no other read. */
export const createActiveTrip = (context, ride) => ({
  ...summarizeRide(ride),
  rideId: ride.id,
  bookingId: null,
  plate: ride.plate,
  tripLink: createTripLink(context),
});

const readPing = (db, rideId) => readRecord(getPingReference(db, rideId));

async function readSharedBooking({ db, clock }, booking) {
  const trip = { ...describeRiderTrip(booking), name: booking.rider.name };
  if (isBookingOnTrip(booking)) return { ...trip, position: await readPing(db, booking.rideId) };
  if (!canRaiseSos(booking, await clock.now())) return null;

  // A pilot must not be able to disable an SOS link by ending the booking.
  const sosQuery = db
    .collection('sosEvents')
    .where('bookingId', '==', booking.id)
    .orderBy('at', 'desc')
    .limit(1);
  const [sosEvent] = await readRecords(sosQuery);
  return sosEvent ? { ...trip, position: sosEvent } : null;
}

/** Returns the trip that `token` shares, with its owner's `name` and latest `position`, or null. */
export async function readSharedTrip(context, token) {
  const { db } = context;
  if (!TOKEN_PATTERN.test(token)) return null;
  const [booking] = await readRecords(
    db.collection('bookings').where('tripLink.token', '==', token),
  );
  if (booking) return readSharedBooking(context, booking);
  const [pilot] = await readRecords(
    db.collection('users').where('activeTrip.tripLink.token', '==', token),
  );
  if (!pilot) return null;
  return {
    ...pilot.activeTrip,
    name: pilot.name,
    position: await readPing(db, pilot.activeTrip.rideId),
  };
}
