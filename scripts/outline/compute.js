// Usage: npm run outline:compute -- <settlements.csv> <output.geojson>
import { writeFileSync } from 'node:fs';
import { runScript } from '../runScript.js';
import { computeStates } from './computeStates.js';
import { readNamedPlaces, readNaturalEarth, readSettlements } from './readData.js';

const CREDIT =
  'Computed from Natural Earth (public domain), GeoNames (CC BY 4.0) and Ministry of Rural ' +
  'Development, 2022, PMGSY Rural Connectivity Datasets, https://geosadak-pmgsy.nic.in/opendata/ ' +
  '(Government Open Data License India).';

await runScript(() => {
  const [surveyPath, outputPath] = process.argv.slice(2);
  if (!outputPath) throw new Error('Expected two arguments: <settlements.csv> <output.geojson>');
  const features = computeStates({
    settlements: readSettlements(surveyPath),
    // The survey is rural, so border towns are added as points.
    towns: readNamedPlaces().filter(
      (place) => place.coordinates_from === 'GeoNames' && place.state !== 'PY',
    ),
    naturalEarth: readNaturalEarth(),
  });
  writeFileSync(
    outputPath,
    JSON.stringify({ type: 'FeatureCollection', credit: CREDIT, features }),
  );
  console.log(`Wrote ${outputPath}`);
});
