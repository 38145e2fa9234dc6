import { readFileSync } from 'node:fs';
import { parse } from 'csv-parse/sync';
import { z } from 'zod/v3';
import { createMultiPolygon, listPolygons } from './buildOutline.js';

// Relative to the project's root, where npm runs every script.
const DATA_DIRECTORY = 'scripts/outline/data';

const CSV_OPTIONS = {
  columns: (header) => header.map((name) => String(name).toLowerCase()),
  delimiter: [',', ';', '\t'],
  record_delimiter: ['\r\n', '\n', '\r'],
  bom: true,
  cast: true,
  trim: true,
  skip_empty_lines: true,
  skip_records_with_empty_values: true,
};

const stateField = z
  .string()
  .toUpperCase()
  .pipe(z.enum(['AP', 'TG', 'KA', 'TN', 'MH', 'CG', 'OD', 'PY']));
const expectedField = z
  .string()
  .toLowerCase()
  .pipe(z.enum(['in', 'out']));

/** Reads a CSV file that has the columns `lat`, `lng` and those of `fields`. */
function readPoints(path, fields) {
  const rowSchema = z.object({ lat: z.number(), lng: z.number(), ...fields }).passthrough();
  const rows = parse(readFileSync(path), CSV_OPTIONS);
  if (rows.length === 0) throw new Error(`${path} has no records`);
  return rows.map((row, index) => {
    const { data, error } = rowSchema.safeParse(row);
    if (data) return data;
    const [
      {
        path: [column],
        message,
      },
    ] = error.issues;
    throw new Error(`${path}, record ${index + 1}, column ${column}: ${message}`);
  });
}

export const readSettlements = (path) => readPoints(path, { state: stateField });

export const readCheckPoints = (path) =>
  readPoints(path, { expected: expectedField, km_to_border: z.number() });

export const readNamedPlaces = () =>
  readPoints(`${DATA_DIRECTORY}/named-places.csv`, { expected: expectedField });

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
