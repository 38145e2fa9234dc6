import { getDistanceKm } from '../geo.js';

export const SERVED_CITIES = [
  { name: 'Hyderabad', lat: 17.4239, lng: 78.4483 },
  { name: 'Vijayawada', lat: 16.5062, lng: 80.648 },
  { name: 'Visakhapatnam', lat: 17.7231, lng: 83.3013 },
  { name: 'Warangal', lat: 17.9689, lng: 79.5941 },
  { name: 'Tirupati', lat: 13.6288, lng: 79.4192 },
];

// Yanam is the only unserved land within this circle.
const YANAM_CIRCLE = { center: { lat: 16.73, lng: 82.25 }, radiusKm: 9 };

export const isNearYanam = (point) =>
  getDistanceKm(point, YANAM_CIRCLE.center) <= YANAM_CIRCLE.radiusKm;
