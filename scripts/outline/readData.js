import { readFileSync } from 'node:fs';
import { parse } from 'csv-parse/sync';
import { createMultiPolygon, listPolygons } from './buildOutline.js';

// Relative to the project's root, where npm runs every script.
const DATA_DIRECTORY = 'scripts/outline/data';

/** Reads a CSV file that has `lat` and `lng` columns. */
export function readPoints(path) {
  const rows = parse(readFileSync(path), {
    columns: true,
    cast: true,
    bom: true,
    trim: true,
    skip_empty_lines: true,
  });
  const invalidIndex = rows.findIndex(
    ({ lat, lng }) => !Number.isFinite(lat) || !Number.isFinite(lng),
  );
  if (invalidIndex >= 0)
    throw new Error(`${path}: record ${invalidIndex + 1} has no numeric lat and lng`);
  return rows;
}

export const readNamedPlaces = () => readPoints(`${DATA_DIRECTORY}/named-places.csv`);

/** Returns the two states and their neighbours as `{ code, geometry }`. */
export function readNaturalEarth() {
  const { features } = JSON.parse(
    readFileSync(`${DATA_DIRECTORY}/natural-earth-states.geojson`, 'utf8'),
  );
  return features.map((state) => ({
    code: state.properties.code,
    geometry: createMultiPolygon(listPolygons(state.geometry)),
  }));
}
