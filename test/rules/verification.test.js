import { DOCUMENT_ID, isAllowed, setUpRules, UNVERIFIED_VEHICLE } from './rulesSuite.js';

const { getClient, seedDocuments } = setUpRules();
const getReference = (collection) => getClient('owner').doc(`${collection}/${DOCUMENT_ID}`);
const seedDocument = (collection, data) =>
  seedDocuments({ [`${collection}/${DOCUMENT_ID}`]: data });

describe('vehicles', () => {
  const canSave = (overrides) =>
    isAllowed(getReference('vehicles').set({ ...UNVERIFIED_VEHICLE, ...overrides }));

  test.each([
    { type: 'bike', seats: 1 },
    { seats: 6 },
    { plate: 'TG 09 0001' },
    { plate: '22 BH 1234 AA' },
  ])('%j is allowed', async (overrides) => expect(await canSave(overrides)).toBe(true));

  test.each([
    { verified: true },
    { review: { state: 'approved' } },
    { lockedBy: ['ride'] },
    { ownerId: 'member' },
    { type: 'bike', seats: 2 },
    { type: 'bus' },
    { seats: 7 },
    { seats: 0 },
    { seats: 1.5 },
    { plate: 'ts09ea1234' },
    { model: '' },
    { note: 'extra' },
  ])('%j is refused', async (overrides) => expect(await canSave(overrides)).toBe(false));

  test.each([
    [false, true],
    [true, false],
  ])('an edit that leaves verified=%s is allowed=%s', async (verified, expected) => {
    await seedDocument('vehicles', { ...UNVERIFIED_VEHICLE, verified: true });
    expect(await canSave({ colour: 'Red', verified })).toBe(expected);
  });

  test('a vehicle with upcoming rides cannot be edited or deleted', async () => {
    await seedDocument('vehicles', { ...UNVERIFIED_VEHICLE, lockedBy: ['ride'] });
    expect([await canSave(), await isAllowed(getReference('vehicles').delete())]).toEqual([
      false,
      false,
    ]);
  });
});

describe('documents', () => {
  const DOCUMENT = { userId: 'owner', kind: 'selfie', fileKey: DOCUMENT_ID };
  const canSaveImage = (byteCount) =>
    isAllowed(
      getReference('verificationImages').set({
        userId: 'owner',
        base64: Buffer.alloc(byteCount).toString('base64'),
      }),
    );

  test.each([
    [700_000, true],
    [700_003, false],
    [0, false],
  ])('an image of %s bytes is allowed=%s', async (length, expected) =>
    expect(await canSaveImage(length)).toBe(expected),
  );

  test('an identical upload can be repeated', async () => {
    expect([await canSaveImage(9), await canSaveImage(9)]).toEqual([true, true]);
  });

  test.each([
    { reviewedBy: 'owner' },
    { reviewedAt: new Date(0) },
    { kind: 'passport' },
    { fileKey: 'other' },
  ])('a document with %j is refused', async (overrides) => {
    await seedDocument('verificationImages', { userId: 'owner' });
    expect(
      await isAllowed(getReference('verificationDocs').set({ ...DOCUMENT, ...overrides })),
    ).toBe(false);
  });

  test("a document cannot point at another member's image", async () => {
    await seedDocument('verificationImages', { userId: 'member' });
    expect(await isAllowed(getReference('verificationDocs').set(DOCUMENT))).toBe(false);
  });
});
