import { formatRupees, getFareRange } from '../../functions/domain/fares.js';
import { getRouteRefusal, measureRouteKm } from '../../functions/domain/routes.js';

const START = { lat: 17.4, lng: 78.4 };
const createPointNorth = (distanceKm) => ({ ...START, lat: START.lat + distanceKm / 111.195 });

test.each([
  [3, 3000, 7500],
  [1.6, 1600, 4000],
  [4, 4000, 10000],
  [2.46, 2500, 6200],
])('the fare on %s km is %s to %s paise', (routeKm, min, max) =>
  expect(getFareRange(routeKm)).toEqual({ min, max }),
);

test.each([
  [4000, '₹40'],
  [2050, '₹20.50'],
  [12345600, '₹1,23,456'],
])('formatRupees(%s) is %s', (paise, expected) => expect(formatRupees(paise)).toBe(expected));

test('a route is measured through its pins', () => {
  expect(measureRouteKm([START, createPointNorth(4), createPointNorth(3)])).toBeCloseTo(5, 2);
});

test.each([
  [[0.49], 'route_too_short'],
  [[0.51], null],
  [[2.9, 2], null],
  [[3.1, 2], 'route_too_indirect'],
  [[2, 0], 'route_too_indirect'],
])('a route through %j km north has refusal %s', (distancesKm, expected) =>
  expect(getRouteRefusal([START, ...distancesKm.map(createPointNorth)])).toBe(expected),
);
