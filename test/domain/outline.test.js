import { mkdtempSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import encodedOutline from '../../functions/domain/area/outline.encoded.json' with { type: 'json' };
import outline from '../../functions/domain/area/outline.json' with { type: 'json' };
import { buildOutline, encodeOutline } from '../../scripts/outline/buildOutline.js';
import { readSettlements } from '../../scripts/outline/readData.js';

const createBox = (name, west, east) => ({
  properties: { ST_NM: name },
  geometry: {
    type: 'Polygon',
    coordinates: [
      [
        [west, 15],
        [east, 15],
        [east, 18],
        [west, 18],
        [west, 15],
      ],
    ],
  },
});
const TELANGANA = createBox('TELANGANA', 77, 80);

test('the committed outline is at most 150 KB', () => {
  expect(statSync('functions/domain/area/outline.json').size).toBeLessThanOrEqual(150_000);
});

test('outline.encoded.json matches outline.json', () => {
  expect(encodedOutline).toEqual(encodeOutline(outline));
});

test('buildOutline keeps only the two states of a larger collection', () => {
  const collection = JSON.parse(readFileSync('scripts/outline/data/natural-earth-states.geojson'));
  const { features } = buildOutline(collection, 'Natural Earth');
  expect(features.map(({ properties }) => properties.code)).toEqual(['AP', 'TG']);
});

test('the version depends only on the geometry', () => {
  const getVersion = (east, credit) =>
    buildOutline({ features: [TELANGANA, createBox('Andhra Pradesh', 80, east)] }, credit).version;
  expect(getVersion(82, 'First')).toBe(getVersion(82, 'Second'));
  expect(getVersion(82, 'First')).not.toBe(getVersion(81, 'First'));
});

test.each([
  ['a missing state', createBox('Odisha', 80, 82), /No feature/],
  ['overlapping states', createBox('AP', 79.9, 82), /overlap/],
  ['a gap between the states', createBox('AP', 80.1, 82), /gap/],
  ['an outline that contains Yanam', createBox('AP', 80, 83), /Yanam/],
  ['projected coordinates', createBox('AP', 800_000, 900_000), /WGS84/],
])('buildOutline rejects %s', (_title, state, expectedMessage) => {
  expect(() => buildOutline({ features: [TELANGANA, state] }, 'Test')).toThrow(expectedMessage);
});

describe('readSettlements', () => {
  function parseSurvey(csv) {
    const path = `${mkdtempSync(`${tmpdir()}/veldam-`)}/survey.csv`;
    writeFileSync(path, csv);
    return readSettlements(path);
  }

  test("reads a spreadsheet's export", () => {
    expect(parseSurvey('\ufeffLat;Lng;State\r\n17.4; 78.4;tg\r\n;;\n')).toEqual([
      { lat: 17.4, lng: 78.4, state: 'TG' },
    ]);
  });

  test('names an unknown state code', () => {
    expect(() => parseSurvey('lat,lng,state\n17.4,78.4,TS')).toThrow(/record 1, column state.*TS/);
  });
});
