import CheapRuler from 'cheap-ruler';
import { getDistanceKm, isValidPoint, toPoint, toPosition } from '../geo.js';
import { REFUSAL_MESSAGES, Refusal } from '../refusals.js';
import { decodePolyline } from '../routes.js';
import { findNearestBorderPoint } from './border.js';
import outline from './outline.encoded.json' with { type: 'json' };
import { createStateLocator } from './stateLocator.js';

export const OUTLINE_VERSION = outline.version;
export const OUTLINE_CREDIT = outline.credit;
export const STATE_NAMES = Object.freeze({ AP: 'Andhra Pradesh', TG: 'Telangana' });

const INSET_DISTANCES_KM = [0.05, 0.1, 0.2, 0.4, 0.8, 1.6, 3.2];
const INSET_BEARINGS = Array.from({ length: 24 }, (_, index) => index * 15);

// A map rounds its centre to a pixel, so a suggested pin needs this margin to stay inside.
const CLEARANCE_KM = 0.03;

const decodeRings = (rings) => rings.map((ring) => decodePolyline(ring).map(toPosition));

const findState = createStateLocator(
  outline.states.map(({ code, polygons }) => ({
    code,
    geometry: { type: 'MultiPolygon', coordinates: polygons.map(decodeRings) },
  })),
);

/** Returns `{ status: 'inside', state }`, `{ status: 'outside' }` or `{ status: 'invalid' }`. */
export function locatePoint(point) {
  if (!isValidPoint(point)) return { status: 'invalid' };
  const state = findState(point.lat, point.lng);
  return state ? { status: 'inside', state } : { status: 'outside' };
}

export const isInsideArea = (point) => locatePoint(point).status === 'inside';

function listCirclePoints(center, radiusKm) {
  const ruler = new CheapRuler(center.lat);
  return INSET_BEARINGS.map((bearing) =>
    toPoint(ruler.destination(toPosition(center), radiusKm, bearing)),
  );
}

const hasClearance = (point) =>
  isInsideArea(point) && listCirclePoints(point, CLEARANCE_KM).every(isInsideArea);

/** Returns the nearest served `{ point, distanceKm }`, or null if `point` is invalid. */
export function nearestInside(point) {
  const { status } = locatePoint(point);
  if (status === 'invalid') return null;
  if (status === 'inside') return { point: { lat: point.lat, lng: point.lng }, distanceKm: 0 };

  const borderPoint = findNearestBorderPoint(point);
  for (const insetKm of INSET_DISTANCES_KM) {
    const [nearest] = listCirclePoints(borderPoint, insetKm)
      .filter(hasClearance)
      .map((candidate) => ({ point: candidate, distanceKm: getDistanceKm(point, candidate) }))
      .sort((first, second) => first.distanceKm - second.distanceKm);
    if (nearest) return nearest;
  }
  throw new Error(
    `Outline ${OUTLINE_VERSION} has no interior near lat=${borderPoint.lat}, lng=${borderPoint.lng}`,
  );
}

/** True if the circle of `radiusKm` around `point` intersects the outer border. */
export const crossesBorder = (point, radiusKm) =>
  getDistanceKm(point, findNearestBorderPoint(point)) < radiusKm;

/** Returns the trip's `status` and its failing `ends`: a subset of `['from', 'to']`. */
export function checkTrip(trip) {
  const statusByEnd = { from: locatePoint(trip.from).status, to: locatePoint(trip.to).status };
  for (const status of ['invalid', 'outside']) {
    const ends = ['from', 'to'].filter((end) => statusByEnd[end] === status);
    if (ends.length > 0) return { status, ends };
  }
  return { status: 'inside', ends: [] };
}

/**
 * The gate of search, offer and booking. `subject` is 'request', or 'ride' for a stored ride's
 * ends.
 */
export function assertTripInArea(trip, subject = 'request') {
  const { status, ends } = checkTrip(trip);
  if (status === 'outside') throw new Refusal('out_of_area', { ends, subject });
  if (status === 'invalid') {
    throw new Refusal('invalid_input', {
      message: REFUSAL_MESSAGES.invalid_position,
      field: ends[0],
    });
  }
}
