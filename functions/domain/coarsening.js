// A ride often starts at a home, so unverified members learn its position only approximately.
import { SEARCH } from './limits.js';

const roundToStep = (value, step) => Number((Math.round(value / step) * step).toFixed(5));

export const coarsenPoint = (point) => ({
  ...point,
  lat: roundToStep(point.lat, SEARCH.coarseGridDegrees),
  lng: roundToStep(point.lng, SEARCH.coarseGridDegrees),
});

export const coarsenDistance = (distanceKm) =>
  Math.max(SEARCH.coarseDistanceKm, roundToStep(distanceKm, SEARCH.coarseDistanceKm));

export const coarsenEnds = ({ from, to }) => ({ from: coarsenPoint(from), to: coarsenPoint(to) });
