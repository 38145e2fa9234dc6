import { randomBytes } from 'node:crypto';
import { summarizeRide } from '../domain/projections.js';
import { isBookingOnTrip } from '../domain/statuses.js';
import { readRecord, readRecords } from './records.js';

// Hexadecimal, because SMS apps drop a trailing "-" or "_" from a link.
const TOKEN_PATTERN = /^[0-9a-f]{32}$/;

export function createTripLink(context) {
  const token = randomBytes(16).toString('hex');
  return { token, url: `${context.getFunctionsUrl()}/tripPage?token=${token}` };
}

async function findTraveller({ db }, token) {
  const [booking] = await readRecords(
    db.collection('bookings').where('tripLink.token', '==', token),
  );
  if (booking)
    return isBookingOnTrip(booking) ? { name: booking.rider.name, rideId: booking.rideId } : null;
  const [pilot] = await readRecords(
    db.collection('users').where('activeTrip.tripLink.token', '==', token),
  );
  return pilot ? { name: pilot.name, rideId: pilot.activeTrip.rideId } : null;
}

/** Returns the trip that `token` shares, or null unless its owner is on that trip now. */
export async function readSharedTrip(context, token) {
  const traveller = TOKEN_PATTERN.test(token) && (await findTraveller(context, token));
  if (!traveller) return null;
  const rideReference = context.db.doc(`rides/${traveller.rideId}`);
  const [ride, ping] = await Promise.all([
    readRecord(rideReference),
    readRecord(rideReference.collection('pings').doc('latest')),
  ]);
  return { name: traveller.name, plate: ride.plate, ping, ...summarizeRide(ride) };
}
