import polyline from '@mapbox/polyline';
import { getDistanceKm } from './geo.js';
import { HOUR_MS, ROUTE } from './limits.js';

export const encodePolyline = (points) => polyline.encode(points.map(({ lat, lng }) => [lat, lng]));
export const decodePolyline = (text) => polyline.decode(text).map(([lat, lng]) => ({ lat, lng }));

export function measureRouteKm(points) {
  return points
    .slice(1)
    .reduce((totalKm, point, index) => totalKm + getDistanceKm(points[index], point), 0);
}

export function getRouteRefusal(points) {
  const routeKm = measureRouteKm(points);
  if (routeKm < ROUTE.minLengthKm) return 'route_too_short';
  const directKm = getDistanceKm(points[0], points.at(-1));
  return routeKm > directKm * ROUTE.maxDetourRatio ? 'route_too_indirect' : null;
}

export function estimateDurationMs(distanceKm) {
  const cityKm = Math.min(distanceKm, ROUTE.cityDistanceKm);
  const hours = cityKm / ROUTE.citySpeedKmh + (distanceKm - cityKm) / ROUTE.highwaySpeedKmh;
  return Math.round(hours * HOUR_MS);
}

export function getRideEnds(ride) {
  return {
    from: { lat: ride.fromLat, lng: ride.fromLng, label: ride.fromLabel },
    to: { lat: ride.toLat, lng: ride.toLng, label: ride.toLabel },
  };
}
