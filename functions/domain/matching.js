import { checkTrip } from './area/index.js';
import { coarsenEnds } from './coarsening.js';
import { getDistanceKm } from './geo.js';
import { MINUTE_MS, SEARCH } from './limits.js';
import { getRideEnds } from './routes.js';
import { isVerified } from './statuses.js';

export const fitsGenderPreference = (preference, gender) =>
  preference === 'any' || preference === gender;

export const fitsGenderBothWays = (ride, riderGender, riderPreference) =>
  fitsGenderPreference(ride.genderPref, riderGender) &&
  fitsGenderPreference(riderPreference, ride.pilot.gender);

// On a trip shorter than the radius, both ends also match a ride that goes the opposite way.
function hasSameDirection(first, second) {
  const latProduct = (first.to.lat - first.from.lat) * (second.to.lat - second.from.lat);
  const lngProduct = (first.to.lng - first.from.lng) * (second.to.lng - second.from.lng);
  return latProduct + lngProduct >= 0;
}

export function matchesRoute(rideEnds, searchEnds) {
  return (
    getDistanceKm(rideEnds.from, searchEnds.from) <= SEARCH.radiusKm &&
    getDistanceKm(rideEnds.to, searchEnds.to) <= SEARCH.radiusKm &&
    hasSameDirection(rideEnds, searchEnds)
  );
}

export function matchesSearch(ride, search, rider, now) {
  const rideEnds = getRideEnds(ride);
  // Otherwise the edge of the radius would reveal the exact point to an unverified member.
  const visibleEnds = isVerified(rider) ? rideEnds : coarsenEnds(rideEnds);
  return (
    ride.status === 'open' &&
    ride.pilotId !== rider.id &&
    ride.vehicleType === search.vehicleType &&
    ride.seatsLeft >= search.seats &&
    ride.departAt > now &&
    Math.abs(ride.departAt - search.departAt) <= search.windowMinutes * MINUTE_MS &&
    fitsGenderBothWays(ride, rider.gender, search.genderPref) &&
    matchesRoute(visibleEnds, search) &&
    checkTrip(rideEnds).status === 'inside'
  );
}
