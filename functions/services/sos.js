import { summarizeRide } from '../domain/projections.js';
import { Refusal } from '../domain/refusals.js';
import { readRecord } from './records.js';

/**
 * Returns who raised an SOS and in which vehicle. `pilot` and `vehicle` are null once the pilot is
 * purged.
 */
export async function getSosDetails({ db }, { input: { eventId } }) {
  const event = await readRecord(db.doc(`sosEvents/${eventId}`));
  if (!event) throw new Refusal('not_found');
  const ride = await readRecord(db.doc(`rides/${event.rideId}`));
  const users = await Promise.all(
    [event.userId, ride.pilotId].map((id) => readRecord(db.doc(`users/${id}`))),
  );
  const [author, pilot] = users.map((user) => user && { name: user.name, phone: user.phone });
  return { author, pilot, vehicle: pilot && { ...summarizeRide(ride).vehicle, plate: ride.plate } };
}
