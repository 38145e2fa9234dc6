import { createHash } from 'node:crypto';
import { area } from '@turf/area';
import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import { intersection, union } from 'polyclip-ts';
import { feature } from 'topojson-client';
import { topology } from 'topojson-server';
import { presimplify, simplify } from 'topojson-simplify';
import { toPoint } from '../../functions/domain/geo.js';
import { encodePolyline } from '../../functions/domain/routes.js';

const MAX_OUTLINE_BYTES = 150_000;

// Each state must contain its reference position, which detects swapped codes and swapped axes.
const STATES = [
  { code: 'AP', name: 'Andhra Pradesh', referencePosition: [80.648, 16.5062] },
  { code: 'TG', name: 'Telangana', referencePosition: [78.4738, 17.4239] },
];
const YANAM_POSITION = [82.21364, 16.73308];

// Visvalingam triangle area in square degrees: about 1,200 m².
const INITIAL_MIN_WEIGHT = 1e-7;
const COORDINATE_DECIMALS = 4;

export const listPolygons = ({ type, coordinates }) =>
  type === 'Polygon' ? [coordinates] : coordinates;

export const createMultiPolygon = (coordinates) => ({ type: 'MultiPolygon', coordinates });

function extractState(collection, { code, name, referencePosition }) {
  const identifiers = [code.toLowerCase(), name.toLowerCase()];
  const features = (collection.features ?? []).filter(({ properties }) =>
    Object.values(properties ?? {}).some((value) =>
      identifiers.includes(String(value).trim().toLowerCase()),
    ),
  );
  if (features.length === 0)
    throw new Error(`No feature has a property equal to "${code}" or "${name}"`);
  if (!features.every(({ geometry }) => ['Polygon', 'MultiPolygon'].includes(geometry?.type))) {
    throw new Error(`${code}: geometry must be a Polygon or a MultiPolygon`);
  }
  const geometry = createMultiPolygon(features.flatMap((state) => listPolygons(state.geometry)));
  const isClosed = (ring) => ring.length >= 4 && String(ring[0]) === String(ring.at(-1));
  if (!geometry.coordinates.flat().every(isClosed)) {
    throw new Error(`${code}: every ring must be closed and have at least 4 positions`);
  }
  if (!booleanPointInPolygon(referencePosition, geometry)) {
    throw new Error(
      `${code} does not contain [${referencePosition}]: expected WGS84 [longitude, latitude]`,
    );
  }
  return geometry;
}

const roundRing = (ring) =>
  ring.map((position) => position.map((value) => Number(value.toFixed(COORDINATE_DECIMALS))));

const roundPolygons = (polygons) => polygons.map((rings) => rings.map(roundRing));

function simplifyStates(weightedTopology, minWeight) {
  const simplified = simplify(weightedTopology, minWeight);
  return STATES.map(({ code, name }) => {
    const { coordinates } = feature(simplified, simplified.objects[code]).geometry;
    // The self-union removes the degenerate rings and spikes that rounding creates.
    const geometry = createMultiPolygon(roundPolygons(union(roundPolygons(coordinates))));
    return { type: 'Feature', properties: { code, name }, geometry };
  });
}

const mergeStates = (features) => union(...features.map(({ geometry }) => geometry.coordinates));

function assertValidTopology(features) {
  const overlap = intersection(...features.map(({ geometry }) => geometry.coordinates));
  if (area(createMultiPolygon(overlap)) > 10_000) {
    throw new Error(`AP and TG overlap near [${overlap[0][0][0]}]`);
  }
  const merged = mergeStates(features);
  const containsPosition = (rings, position) =>
    booleanPointInPolygon(position, { type: 'Polygon', coordinates: rings });
  const areAdjacent = merged.some((rings) =>
    STATES.every(({ referencePosition }) => containsPosition(rings, referencePosition)),
  );
  if (!areAdjacent) throw new Error('AP and TG have a gap along their whole common boundary');
  const holes = merged.flatMap((rings) => rings.slice(1));
  const gap = holes.find((ring) => !containsPosition([ring], YANAM_POSITION));
  if (gap) throw new Error(`The outline has a gap near [${gap[0]}]; only Yanam may be a hole`);
  if (merged.some((rings) => containsPosition(rings, YANAM_POSITION))) {
    throw new Error(`The outline contains Yanam [${YANAM_POSITION}], which belongs to Puducherry`);
  }
}

function assembleOutline(features, credit) {
  return {
    type: 'FeatureCollection',
    version: createHash('sha256').update(JSON.stringify(features)).digest('hex').slice(0, 12),
    credit,
    features,
  };
}

/**
 * Validates a two-state GeoJSON and simplifies it, shared boundary intact, to MAX_OUTLINE_BYTES.
 */
export function buildOutline(collection, credit) {
  const geometries = Object.fromEntries(
    STATES.map((state) => [state.code, extractState(collection, state)]),
  );
  const weightedTopology = presimplify(topology(geometries));
  for (let minWeight = INITIAL_MIN_WEIGHT; ; minWeight *= 1.5) {
    const outline = assembleOutline(simplifyStates(weightedTopology, minWeight), credit);
    if (Buffer.byteLength(JSON.stringify(outline)) < MAX_OUTLINE_BYTES) {
      assertValidTopology(outline.features);
      return outline;
    }
  }
}

const encodePolygons = (polygons) =>
  polygons.map((rings) => rings.map((ring) => encodePolyline(ring.map(toPoint))));

/**
 * Returns the lossless form that phone and server load. As polylines, the outline compiles to far
 * less bytecode, and with `border` (the states' union) the phone needs no union library.
 */
export function encodeOutline({ version, credit, features }) {
  return {
    version,
    credit,
    states: features.map(({ properties, geometry }) => ({
      code: properties.code,
      polygons: encodePolygons(geometry.coordinates),
    })),
    border: encodePolygons(mergeStates(features)),
  };
}
