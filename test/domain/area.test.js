import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import * as fc from 'fast-check';
import { PLACES } from '../../dev/seed/places.js';
import { getBorderPolygons } from '../../functions/domain/area/border.js';
import { explainPlaceProblem } from '../../functions/domain/area/explanations.js';
import { classifyFix } from '../../functions/domain/area/fixes.js';
import {
  checkTrip,
  isInsideArea,
  locatePoint,
  nearestInside,
} from '../../functions/domain/area/index.js';
import outline from '../../functions/domain/area/outline.json' with { type: 'json' };
import { getDistanceKm, toPoint, toPosition } from '../../functions/domain/geo.js';
import { readNamedPlaces } from '../../scripts/outline/readData.js';

const listVertices = ({ geometry }) => geometry.coordinates.flat(2);
const VERTICES = outline.features.flatMap(listVertices).map(toPoint);

const findStateWithTurf = (point) =>
  outline.features.find((state) => booleanPointInPolygon(toPosition(point), state))?.properties
    .code;

const defineDegrees = (min, max) =>
  fc.noBias(fc.integer({ min: min * 1e6, max: max * 1e6 })).map((value) => value / 1e6);
const regionPoints = fc.record({ lat: defineDegrees(12, 21), lng: defineDegrees(76, 86) });
const borderPoints = fc
  .tuple(
    fc.noBias(fc.nat(VERTICES.length - 1)),
    defineDegrees(-0.02, 0.02),
    defineDegrees(-0.02, 0.02),
  )
  .map(([index, latOffset, lngOffset]) => ({
    lat: VERTICES[index].lat + latOffset,
    lng: VERTICES[index].lng + lngOffset,
  }));
const snapToCellEdge = (degrees) => Math.round(degrees * 16) / 16;
const cellEdgePoints = fc
  .tuple(borderPoints, fc.subarray(['lat', 'lng'], { minLength: 1 }), fc.constantFrom(0, -1e-12))
  .map(([point, axes, offset]) => ({
    ...point,
    ...Object.fromEntries(axes.map((axis) => [axis, snapToCellEdge(point[axis]) + offset])),
  }));

describe('locatePoint', () => {
  test.each(readNamedPlaces())('$name is $expected', (place) => {
    const expected =
      place.expected === 'in'
        ? { status: 'inside', state: expect.stringMatching(place.state) }
        : { status: 'outside' };
    expect(locatePoint(place)).toEqual(expected);
  });

  test.each([
    undefined,
    null,
    {},
    { lat: 17.4 },
    { lat: '17.4', lng: '78.4' },
    { lat: NaN, lng: 78 },
    { lat: 91, lng: 78 },
    { lat: 17, lng: 438.4 },
    { lat: 0, lng: 0 },
  ])('%j is invalid', (point) => expect(locatePoint(point)).toEqual({ status: 'invalid' }));

  test.each([
    ['across the region', regionPoints],
    ['near the border', borderPoints],
    ['on cell edges', cellEdgePoints],
  ])('agrees with plain turf %s', (_title, points) => {
    fc.assert(
      fc.property(points, (point) =>
        expect(locatePoint(point).state).toBe(findStateWithTurf(point)),
      ),
      { numRuns: 2000 },
    );
  });

  test('every vertex of the outline is inside', () => {
    expect(VERTICES.filter((vertex) => !isInsideArea(vertex))).toEqual([]);
  });

  test('the line between the states has no gap', () => {
    const borderKeys = new Set(
      getBorderPolygons()
        .flat(2)
        .map((point) => String(toPosition(point))),
    );
    const [[ring]] = outline.features[1].geometry.coordinates;
    const pointsOnLine = ring.slice(1).flatMap((end, index) => {
      const start = ring[index];
      if (borderKeys.has(String(start)) && borderKeys.has(String(end))) return [];
      return [0.25, 0.5, 0.75].map((ratio) =>
        toPoint(start.map((value, axis) => value + (end[axis] - value) * ratio)),
      );
    });
    expect(pointsOnLine.length).toBeGreaterThan(1000);
    expect(pointsOnLine.filter((point) => !isInsideArea(point))).toEqual([]);
  });
});

describe('nearestInside', () => {
  const worldPoints = fc.record({ lat: defineDegrees(-90, 90), lng: defineDegrees(-180, 180) });

  test('suggests a point that passes the check', () => {
    const points = fc.oneof(borderPoints, regionPoints, worldPoints);
    fc.assert(
      fc.property(points, (point) => expect(isInsideArea(nearestInside(point).point)).toBe(true)),
      { numRuns: 400 },
    );
  });

  test('is at most 500 m farther than the nearest vertex', () => {
    fc.assert(
      fc.property(borderPoints, (point) => {
        const vertexKm = Math.min(...VERTICES.map((vertex) => getDistanceKm(point, vertex)));
        expect(nearestInside(point).distanceKm).toBeLessThan(vertexKm + 0.5);
      }),
      { numRuns: 50 },
    );
  });

  test('returns an inside point unchanged', () => {
    expect(nearestInside({ lat: 17.4, lng: 78.4 })).toEqual({
      point: { lat: 17.4, lng: 78.4 },
      distanceKm: 0,
    });
  });
});

test.each([
  ['ameerpet', 'benzCircle', { status: 'inside', ends: [] }],
  ['yanam', 'kakinada', { status: 'outside', ends: ['from'] }],
  ['ameerpet', 'bengaluru', { status: 'outside', ends: ['to'] }],
  ['chennai', 'bengaluru', { status: 'outside', ends: ['from', 'to'] }],
  ['ameerpet', 'missing', { status: 'invalid', ends: ['to'] }],
])('checkTrip from %s to %s', (from, to, expected) =>
  expect(checkTrip({ from: PLACES[from], to: PLACES[to] })).toEqual(expected),
);

test.each([
  ['ameerpet', 3000, 'inside'],
  ['yanam', 15, 'outside'],
  ['yanam', 3000, 'imprecise'],
  ['kakinada', 30_000, 'imprecise'],
])('a fix at %s accurate to %s m is %s', (place, accuracyM, expected) =>
  expect(classifyFix({ ...PLACES[place], accuracyM })).toBe(expected),
);

test('an accuracy circle across the line between the states is inside', () => {
  expect(classifyFix({ lat: 16.5755, lng: 79.3117, accuracyM: 5000 })).toBe('inside');
});

test.each([
  [PLACES.yanam, true],
  [{ lat: 16.73, lng: 82.45 }, false],
])('the explanation for %j mentions Puducherry: %s', (point, expected) =>
  expect(explainPlaceProblem(point).detail.includes('Yanam belongs to Puducherry.')).toBe(expected),
);
