import CheapRuler from 'cheap-ruler';
import { toPosition } from './geo.js';
import { MINUTE_MS, TRIP } from './limits.js';
import { estimateDurationMs } from './routes.js';
import { isBookingPaidAndActive, isRideUnstarted } from './statuses.js';
import { formatVehicle } from './text.js';
import { formatDateTime } from './time.js';

export function getStartRefusal(ride, now) {
  if (!isRideUnstarted(ride) || now >= ride.departAt + TRIP.startTimeoutMs)
    return 'ride_unavailable';
  return now < ride.departAt - TRIP.earliestStartMs ? 'start_too_early' : null;
}

/** True from the earliest start of a paid booking until a few hours after a started one ends. */
export function canRaiseSos(booking, now) {
  if (isBookingPaidAndActive(booking)) return now >= booking.departAt - TRIP.earliestStartMs;
  const endedAt = booking.completedAt ?? booking.cancelledAt;
  return Boolean(booking.tripStartedAt) && now < endedAt + TRIP.sosAfterTripMs;
}

/** Returns a booking in the shape of a pilot's `activeTrip`. */
export const describeRiderTrip = ({ id, ride, rideId, plate, tripLink }) => ({
  ...ride,
  rideId,
  bookingId: id,
  plate,
  tripLink,
});

export const isPingFresh = (ping, now) => Boolean(ping) && now - ping.at <= TRIP.stalePingAgeMs;

/**
 * Estimates the minutes from `point`, by way of the nearest point of `route`, to the route's end.
 */
export function estimateMinutesLeft(point, route) {
  const ruler = new CheapRuler(point.lat);
  const line = route.map(toPosition);
  const nearest = ruler.pointOnLine(line, toPosition(point));
  const distanceKm = ruler.lineDistance([
    toPosition(point),
    nearest.point,
    ...line.slice(nearest.index + 1),
  ]);
  return Math.max(1, Math.round(estimateDurationMs(distanceKm) / MINUTE_MS));
}

export const buildMapLink = ({ lat, lng }) =>
  `https://maps.google.com/?q=${lat.toFixed(5)},${lng.toFixed(5)}`;

/** `position` is the latest `{ lat, lng, at }`. Without one, the text gives the pickup point. */
export function buildSosText({ name, trip: { vehicle, plate, from, tripLink }, position, now }) {
  return [
    `SOS from ${name} on a Veldam ride, ${formatDateTime(now)}.`,
    `Vehicle: ${formatVehicle(vehicle)}, ${plate}.`,
    position
      ? `Last position (${formatDateTime(position.at)}): ${buildMapLink(position)}`
      : `Position unknown. Pickup point: ${buildMapLink(from)}`,
    `Follow the trip: ${tripLink.url}`,
  ].join('\n');
}
