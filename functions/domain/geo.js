import { distance } from '@turf/distance';

export const toPosition = ({ lat, lng }) => [lng, lat];
export const toPoint = ([lng, lat]) => ({ lat, lng });

export const getDistanceKm = (first, second) => distance(toPosition(first), toPosition(second));

/** False for missing, non-numeric and out-of-range coordinates, and for a failed fix's (0, 0). */
export function isValidPoint(point) {
  const { lat, lng } = point ?? {};
  if (!Number.isFinite(lat) || !Number.isFinite(lng)) return false;
  return Math.abs(lat) <= 90 && Math.abs(lng) <= 180 && !(lat === 0 && lng === 0);
}

export function formatDistance(distanceKm) {
  const metres = Math.round(distanceKm * 100) * 10;
  if (metres < 1000) return `${metres} m`;
  return `${distanceKm < 10 ? distanceKm.toFixed(1) : Math.round(distanceKm)} km`;
}
