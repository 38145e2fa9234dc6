// Usage: npm run outline:score -- <check-points.csv>
import { isInsideArea, STATE_NAMES } from '../../functions/domain/area/index.js';
import { createStateLocator } from '../../functions/domain/area/stateLocator.js';
import { runScript } from '../runScript.js';
import { readNaturalEarth, readCheckPoints } from './readData.js';

const BAND_LIMITS_KM = [0.5, 1, 2, 5, Infinity];
const MAX_ERROR_COUNT = 15;
const MAX_ERROR_DISTANCE_KM = 2;

const listErrors = (points, isInside) =>
  points.filter((point) => isInside(point) !== (point.expected === 'in'));

await runScript(() => {
  const [path] = process.argv.slice(2);
  if (!path) throw new Error('Expected one argument: <check-points.csv>');
  const points = readCheckPoints(path);
  const findNaturalEarthState = createStateLocator(readNaturalEarth());
  const scorePoints = (bandPoints) => ({
    points: bandPoints.length,
    'wrong: outline': listErrors(bandPoints, isInsideArea).length,
    'wrong: Natural Earth': listErrors(
      bandPoints,
      ({ lat, lng }) => findNaturalEarthState(lat, lng) in STATE_NAMES,
    ).length,
  });

  const findBandLimit = (point) => BAND_LIMITS_KM.find((limitKm) => point.km_to_border <= limitKm);
  const rows = BAND_LIMITS_KM.map((limitKm, index) => [
    `${BAND_LIMITS_KM[index - 1] ?? 0} to ${limitKm} km`,
    scorePoints(points.filter((point) => findBandLimit(point) === limitKm)),
  ]);
  console.table({ ...Object.fromEntries(rows), all: scorePoints(points) });

  const errors = listErrors(points, isInsideArea);
  if (
    errors.length > MAX_ERROR_COUNT ||
    errors.some((point) => point.km_to_border > MAX_ERROR_DISTANCE_KM)
  ) {
    throw new Error(
      `Expected at most ${MAX_ERROR_COUNT} errors, all within ${MAX_ERROR_DISTANCE_KM} km of the border`,
    );
  }
});
