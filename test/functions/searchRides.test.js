import { randomUUID } from 'node:crypto';
import * as fc from 'fast-check';
import { encodeRecord } from '../../functions/domain/datetimeFields.js';
import { getDistanceKm } from '../../functions/domain/geo.js';
import { HOUR_MS, MINUTE_MS } from '../../functions/domain/limits.js';
import { getRideEnds } from '../../functions/domain/routes.js';
import { buildRide } from '../../functions/services/rideCreation.js';
import { CAR, TRIP } from '../support/backend.js';
import { setUpBackend, setUpRide, START_TIME } from '../support/functionsSuite.js';

const backend = setUpBackend();
const SEARCH_TIME = START_TIME + 3 * HOUR_MS;
const moveNorth = (place, distanceKm) => ({ ...place, lat: place.lat + distanceKm / 111.195 });
const listIds = (rides) => rides.map(({ id }) => id).sort();

async function storeRides(offers) {
  const pilot = await backend.createPilot();
  const batch = backend.db.batch();
  const rides = offers.map(({ gender = 'male', vehicleType = 'car', departAt, ...offer }) =>
    buildRide({
      id: randomUUID(),
      offer: { seats: 3, genderPref: 'any', farePerSeat: 4000, ...offer },
      departAt,
      pilot: { ...pilot, gender },
      vehicle: { ...CAR, id: pilot.vehicleId, type: vehicleType },
      now: START_TIME,
    }),
  );
  for (const ride of rides) batch.set(backend.db.doc(`rides/${ride.id}`), encodeRecord(ride));
  await batch.commit();
  return rides;
}

describe('with one ride', () => {
  const fixture = setUpRide(backend);

  test.each([
    ['pickup 1.99 km away', { from: moveNorth(TRIP.from, 1.99) }, 1],
    ['pickup 2.01 km away', { from: moveNorth(TRIP.from, 2.01) }, 0],
    ['drop 2.01 km away', { to: moveNorth(TRIP.to, 2.01) }, 0],
    ['30 minutes apart', { departAt: SEARCH_TIME + 30 * MINUTE_MS }, 1],
    ['31 minutes apart', { departAt: SEARCH_TIME - 31 * MINUTE_MS }, 0],
    ['90 minutes apart, widened', { departAt: SEARCH_TIME + 90 * MINUTE_MS, windowMinutes: 90 }, 1],
    ['too many seats', { seats: 4 }, 0],
    ['another vehicle type', { vehicleType: 'bike' }, 0],
  ])('%s', async (_title, overrides, expectedCount) => {
    expect(await backend.searchRides(fixture.rider, overrides)).toHaveLength(expectedCount);
  });

  test('hides the ride from its own pilot', async () => {
    expect(await backend.searchRides(fixture.pilot)).toEqual([]);
  });

  test('hides a departed ride', async () => {
    backend.clock.setTime(SEARCH_TIME + MINUTE_MS);
    expect(await backend.searchRides(fixture.rider, { departAt: SEARCH_TIME })).toEqual([]);
  });

  test('returns no plate or phone number', async () => {
    const [result] = await backend.searchRides(fixture.rider);
    expect(JSON.stringify(result)).not.toContain(CAR.plate);
    expect(result.pilot).toEqual({
      name: 'Test Pilot',
      photoUrl: null,
      gender: 'male',
      rating: null,
      verified: true,
    });
  });

  test('gives an unverified member approximate points and distances', async () => {
    const [result] = await backend.searchRides(await backend.createRider({ verification: 'none' }));
    expect(result).toMatchObject({
      from: { lat: 17.44, lng: 78.45 },
      to: { lat: 17.445, lng: 78.475 },
      pickupKm: 0.5,
    });
    expect(result.polyline).not.toBe(fixture.ride.polyline);
  });
});

test('hides a short ride that goes the opposite way', async () => {
  const nearbyPlace = moveNorth(TRIP.from, 1.5);
  await storeRides([{ from: nearbyPlace, to: TRIP.from, departAt: SEARCH_TIME }]);
  expect(await backend.searchRides(await backend.createRider(), { to: nearbyPlace })).toEqual([]);
});

test.each([
  [50, false],
  [51, true],
])('%s matches among other rides give 50 results and hasMore=%s', async (matchCount, expected) => {
  const tooSmallRides = Array(40).fill({ ...TRIP, seats: 1, departAt: SEARCH_TIME - MINUTE_MS });
  await storeRides([
    ...tooSmallRides,
    ...Array(matchCount).fill({ ...TRIP, departAt: SEARCH_TIME }),
  ]);
  const { rides, hasMore } = await backend.callAs(
    await backend.createRider(),
    'searchRides',
    await backend.buildSearch({ seats: 2 }),
  );
  expect([rides.length, hasMore]).toEqual([50, expected]);
});

test('finds exactly what brute force finds', async () => {
  const offsets = fc.integer({ min: -150, max: 150 }).map((value) => value / 1e4);
  const definePlacesAround = (lat, lng) =>
    fc.tuple(offsets, offsets).map(([latOffset, lngOffset]) => ({
      lat: lat + latOffset,
      lng: lng + lngOffset,
      label: 'Stop',
    }));
  const trips = fc.noBias(
    fc.record({
      // Both centres are corners of the search grid.
      from: definePlacesAround(17.44, 78.44),
      to: definePlacesAround(17.48, 78.32),
      departAt: fc
        .integer({ min: -50, max: 50 })
        .map((minutes) => SEARCH_TIME + minutes * MINUTE_MS),
      vehicleType: fc.constantFrom('bike', 'car'),
      seats: fc.integer({ min: 1, max: 3 }),
      gender: fc.constantFrom('male', 'female', 'other'),
      genderPref: fc.constantFrom('any', 'any', 'male', 'female'),
    }),
  );
  const rides = await storeRides(fc.sample(trips, 400));
  let matchCount = 0;

  const property = fc.asyncProperty(trips, async ({ gender, ...search }) => {
    const expected = rides.filter(
      (ride) =>
        getDistanceKm(getRideEnds(ride).from, search.from) <= 2 &&
        getDistanceKm(getRideEnds(ride).to, search.to) <= 2 &&
        Math.abs(ride.departAt - search.departAt) <= 30 * MINUTE_MS &&
        ride.vehicleType === search.vehicleType &&
        ride.seatsLeft >= search.seats &&
        ['any', gender].includes(ride.genderPref) &&
        ['any', ride.pilot.gender].includes(search.genderPref),
    );
    matchCount += expected.length;
    expect(
      listIds(await backend.searchRides(await backend.createRider({ gender }), search)),
    ).toEqual(listIds(expected));
  });
  await fc.assert(property, { numRuns: 60 });
  expect(matchCount).toBeGreaterThan(200);
});

test('the edge of the radius does not tell an unverified member where in a grid cell a ride starts', async () => {
  const gridPoint = { ...TRIP.from, lat: 17.44, lng: 78.45 };
  await storeRides(
    [-0.25, 0.25].map((offsetKm) => ({
      ...TRIP,
      from: moveNorth(gridPoint, offsetKm),
      departAt: SEARCH_TIME,
    })),
  );
  const rider = await backend.createRider({ verification: 'none' });
  const countResults = async (distanceKm) =>
    (await backend.searchRides(rider, { from: moveNorth(gridPoint, distanceKm) })).length;
  expect([await countResults(1.99), await countResults(2.01)]).toEqual([2, 0]);
});
