import { DAY_MS, MINUTE_MS } from '../../functions/domain/limits.js';
import { CAR, TRIP } from '../support/backend.js';
import { expectRefusal, setUpBackend, START_TIME } from '../support/functionsSuite.js';

const backend = setUpBackend();
let pilot;

beforeEach(async () => {
  pilot = await backend.createPilot();
});

test('stores an open ride', async () => {
  expect(await backend.publishRide(pilot)).toMatchObject({
    pilotId: pilot.id,
    fromLat: TRIP.from.lat,
    toLabel: TRIP.to.label,
    seatsTotal: 3,
    seatsLeft: 3,
    farePerSeat: 4000,
    status: 'open',
  });
});

test('a repeated requestId returns the first ride', async () => {
  const offer = await backend.buildOffer(pilot);
  const first = await backend.callAs(pilot, 'publishRide', offer);
  expect(await backend.callAs(pilot, 'publishRide', offer)).toEqual(first);
  expect(await backend.listRecords('rides')).toHaveLength(1);
});

test.each([
  ['fare_out_of_range', { farePerSeat: 2900 }],
  ['fare_out_of_range', { farePerSeat: 7600 }],
  ['invalid_input', { farePerSeat: 4050 }],
  ['invalid_input', { via: Array(9).fill(TRIP.to) }],
  ['too_many_seats', { seats: 5 }],
  ['route_too_short', { to: TRIP.from }],
  ['time_in_past', { departAt: START_TIME }],
  ['time_too_far', { departAt: START_TIME + 14 * DAY_MS + MINUTE_MS }],
])('refuses with %s (case %#)', (reason, overrides) =>
  expectRefusal(backend.publishRide(pilot, overrides), reason),
);

test('refuses two seats on a bike', async () => {
  const bikePilot = await backend.createPilot({ vehicle: { ...CAR, type: 'bike', seats: 1 } });
  await expectRefusal(backend.publishRide(bikePilot, { seats: 2 }), 'too_many_seats');
});

test.each([{ verification: 'pending' }, { roles: ['rider'] }])(
  'refuses a pilot with %j',
  async (overrides) => {
    await expectRefusal(
      backend.publishRide(await backend.createPilot(overrides)),
      'pilot_not_verified',
    );
  },
);

test('refuses an unverified vehicle', async () => {
  await backend.db.doc(`vehicles/${pilot.vehicleId}`).update({ verified: false });
  await expectRefusal(backend.publishRide(pilot), 'vehicle_not_verified');
});

test("refuses another pilot's vehicle", async () => {
  const { vehicleId } = await backend.createPilot();
  await expectRefusal(backend.publishRide(pilot, { vehicleId }), 'not_found');
});

test('refuses an overlapping offer', async () => {
  const { departAt } = await backend.publishRide(pilot);
  await expectRefusal(
    backend.publishRide(pilot, { departAt: departAt + 5 * MINUTE_MS }),
    'ride_overlaps',
  );
});
