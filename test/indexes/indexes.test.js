// The emulator does not enforce composite indexes, but it reports the one that each query would
// use.
import { EMULATOR_ENVIRONMENT, PROJECT_ID } from '../../dev/emulators.js';
import indexConfig from '../../firestore.indexes.json' with { type: 'json' };
import jestConfig from '../../jest.config.js';

const PROJECT_IDS = [
  PROJECT_ID,
  ...Array.from({ length: jestConfig.maxWorkers }, (_, index) => `${PROJECT_ID}-${index + 1}`),
];

async function fetchUsedIndexes(projectId) {
  const url = `http://${EMULATOR_ENVIRONMENT.FIRESTORE_EMULATOR_HOST}/emulator/v1/projects/${projectId}:indexUsage?database=projects/${projectId}/databases/(default)`;
  const { reports = [] } = await (await fetch(url)).json();
  return reports.map(({ index }) => ({
    collectionGroup: index.name.split('/').at(-3),
    fields: index.fields.filter(({ fieldPath }) => fieldPath !== '__name__'),
  }));
}

const describeIndex = ({ collectionGroup, fields }) =>
  `${collectionGroup}: ${fields.map(({ fieldPath, order, arrayConfig }) => `${fieldPath} ${order ?? arrayConfig}`).join(', ')}`;

let usedIndexes;

beforeAll(async () => {
  usedIndexes = (await Promise.all(PROJECT_IDS.map(fetchUsedIndexes))).flat();
});

test('the declared composite indexes are exactly those that the suite used', () => {
  const used = usedIndexes.filter(({ fields }) => fields.length > 1).map(describeIndex);
  expect(indexConfig.indexes.map(describeIndex).sort()).toEqual([...new Set(used)].sort());
});

test('no query uses a field whose index is disabled', () => {
  const usedFields = usedIndexes.flatMap(({ collectionGroup, fields }) =>
    fields.map(({ fieldPath }) => `${collectionGroup}.${fieldPath}`),
  );
  const disabledFields = indexConfig.fieldOverrides.map(
    ({ collectionGroup, fieldPath }) => `${collectionGroup}.${fieldPath}`,
  );
  expect(usedFields.filter((field) => disabledFields.includes(field))).toEqual([]);
});
