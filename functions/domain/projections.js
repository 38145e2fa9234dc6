import { coarsenDistance, coarsenEnds, coarsenPoint } from './coarsening.js';
import { getDistanceKm } from './geo.js';
import { decodePolyline, encodePolyline, getRideEnds } from './routes.js';
import { isVerified } from './statuses.js';

export const DELETED_USER_ID = 'deleted';
export const DELETED_MEMBER = Object.freeze({
  name: 'Deleted member',
  photoUrl: null,
  gender: null,
  rating: null,
  verified: false,
});

/** Returns the only fields of a user that other members may see. */
export function projectMember(user) {
  return {
    name: user.name,
    photoUrl: user.photoUrl ?? null,
    gender: user.gender,
    rating: user.ratingCount > 0 ? Math.round(user.ratingAvg * 10) / 10 : null,
    verified: isVerified(user),
  };
}

/** Returns a ride's route and vehicle, without the plate. */
export function summarizeRide(ride) {
  return {
    ...getRideEnds(ride),
    polyline: ride.polyline,
    routeKm: ride.routeKm,
    vehicle: { type: ride.vehicleType, model: ride.vehicleModel, colour: ride.vehicleColour },
  };
}

// Distances are measured from the coarsened points; exact ones would allow trilateration.
function coarsenSearchResult(result, search) {
  const { from, to } = coarsenEnds(result);
  return {
    ...result,
    from,
    to,
    polyline: encodePolyline(decodePolyline(result.polyline).map(coarsenPoint)),
    routeKm: coarsenDistance(result.routeKm),
    pickupKm: coarsenDistance(getDistanceKm(search.from, from)),
    dropKm: coarsenDistance(getDistanceKm(search.to, to)),
    isApproximate: true,
  };
}

export function projectSearchResult(ride, search, viewer) {
  const summary = summarizeRide(ride);
  const { id, pilotId, pilot, departAt, farePerSeat, seatsLeft, genderPref } = ride;
  const result = {
    id,
    pilotId,
    pilot,
    departAt,
    farePerSeat,
    seatsLeft,
    genderPref,
    ...summary,
    pickupKm: getDistanceKm(search.from, summary.from),
    dropKm: getDistanceKm(search.to, summary.to),
    isApproximate: false,
  };
  return isVerified(viewer) ? result : coarsenSearchResult(result, search);
}
