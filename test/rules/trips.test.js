import { DOCUMENT_ID, isAllowed, setUpRules } from './rulesSuite.js';

const { getClient, seedDocuments } = setUpRules();
const PING_PATH = 'rides/trip/pings/latest';
const PING = { rideId: 'trip', lat: 17.4, lng: 78.4, at: new Date(0) };

beforeEach(() =>
  seedDocuments({
    'rides/trip': { pilotId: 'owner', status: 'in_progress' },
    'rides/trip/riders/paidRider': {},
    [PING_PATH]: PING,
    'bookings/paid': {
      rideId: 'trip',
      riderId: 'paidRider',
      status: 'confirmed',
      paidAmount: 4000,
    },
    'bookings/unpaid': {
      rideId: 'trip',
      riderId: 'unpaidRider',
      status: 'pending_payment',
      paidAmount: 0,
    },
    'bookings/cancelled': {
      rideId: 'trip',
      riderId: 'cancelledRider',
      status: 'refunded',
      paidAmount: 4000,
    },
  }),
);

describe.each([
  ['owner', true, true],
  ['paidRider', true, false],
  ['unpaidRider', false, false],
  ['cancelledRider', false, false],
  ['member', false, false],
  ['verifier', false, false],
  ['suspended', false, false],
  ['signedOut', false, false],
])('%s', (actor, canRead, canWrite) => {
  const getReference = (path) => getClient(actor).doc(path);

  test.each([PING_PATH, 'rides/trip'])(`reading %s is allowed=${canRead}`, async (path) =>
    expect(await isAllowed(getReference(path).get())).toBe(canRead),
  );

  test.each([
    ['updating', PING],
    ['creating', null],
  ])(`%s the ping is allowed=${canWrite}`, async (_title, storedPing) => {
    await seedDocuments({ [PING_PATH]: storedPing });
    expect(await isAllowed(getReference(PING_PATH).set(PING))).toBe(canWrite);
  });

  test('cannot delete the ping', async () =>
    expect(await isAllowed(getReference(PING_PATH).delete())).toBe(false));
  test('cannot list pings', async () =>
    expect(await isAllowed(getReference(PING_PATH).parent.get())).toBe(false));
});

test.each([
  [{ lat: 12.97, lng: 77.59 }, true],
  [{ lat: 0, lng: 0 }, false],
  [{ lat: NaN }, false],
  [{ lng: '78' }, false],
  [{ at: 5 }, false],
  [{ rideId: 'other' }, false],
  [{ speed: 1 }, false],
])('a ping with %p is allowed=%s', async (overrides, expected) =>
  expect(
    await isAllowed(
      getClient('owner')
        .doc(PING_PATH)
        .set({ ...PING, ...overrides }),
    ),
  ).toBe(expected),
);

test.each([
  ['owner', 'open'],
  ['owner', 'completed'],
  ['suspended', 'in_progress'],
])('pilot %s cannot ping a ride that is %s', async (pilotId, status) => {
  await seedDocuments({ 'rides/trip': { pilotId, status } });
  expect(await isAllowed(getClient(pilotId).doc(PING_PATH).set(PING))).toBe(false);
});

test.each([
  ['paidRider', 'paid', true],
  ['unpaidRider', 'unpaid', false],
  ['member', 'paid', false],
  ['member', null, false],
])('an SOS by %s on booking %s is allowed=%s', async (userId, bookingId, expected) =>
  expect(
    await isAllowed(
      getClient(userId)
        .doc(`sosEvents/${DOCUMENT_ID}`)
        .set({ ...PING, userId, bookingId }),
    ),
  ).toBe(expected),
);
