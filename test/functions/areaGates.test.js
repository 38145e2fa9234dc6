import { Query } from 'firebase-admin/firestore';
import { PLACES } from '../../dev/seed/places.js';
import { nearestInside } from '../../functions/domain/area/index.js';
import { buildSearchFields } from '../../functions/domain/searchIndex.js';
import { getMaxFare } from '../support/backend.js';
import { expectRefusal, setUpBackend, setUpRide } from '../support/functionsSuite.js';

const backend = setUpBackend();
const fixture = setUpRide(backend);

const expectOutOfArea = (promise, ends) =>
  expectRefusal(promise, 'out_of_area', {
    ends,
    message: 'Service available only in Andhra Pradesh and Telangana',
  });

describe.each([
  [['from'], { from: PLACES.yanam }],
  [['to'], { to: PLACES.bengaluru }],
  [['from', 'to'], { from: PLACES.chennai, to: PLACES.bengaluru }],
])('with %j outside', (ends, trip) => {
  test('searchRides refuses before any query', async () => {
    const querySpy = jest.spyOn(Query.prototype, 'get');
    await expectOutOfArea(backend.searchRides(fixture.rider, trip), ends);
    expect(querySpy).not.toHaveBeenCalled();
  });

  test('publishRide refuses, even for a verifier', async () => {
    const pilot = await backend.createPilot({ roles: ['rider', 'pilot', 'verifier'] });
    await expectOutOfArea(backend.publishRide(pilot, trip), ends);
  });

  test('bookRide refuses before any seat is held', async () => {
    await expectOutOfArea(backend.holdSeats(fixture.rider, fixture.ride, trip), ends);
    expect(await backend.listRecords('bookings')).toEqual([]);
  });
});

test('a pin on the way may lie in Yanam', async () => {
  const trip = { from: PLACES.kakinada, via: [PLACES.yanam], to: PLACES.amalapuram };
  const ride = await backend.publishRide(await backend.createPilot(), {
    ...trip,
    farePerSeat: getMaxFare(trip),
  });
  expect(ride.status).toBe('open');
});

describe('a ride that starts beside Yanam', () => {
  const trip = {
    from: { ...nearestInside(PLACES.yanam).point, label: 'Bypass' },
    to: PLACES.kakinada,
  };
  let ride;

  // Equivalent to installing an outline that excludes the ride's start.
  const moveRideOutside = () =>
    backend.db.doc(`rides/${ride.id}`).update(buildSearchFields({ ...trip, from: PLACES.yanam }));

  beforeEach(async () => {
    ride = await backend.publishRide(await backend.createPilot(), {
      ...trip,
      farePerSeat: getMaxFare(trip),
    });
  });

  test('is not found from Yanam, although that is within the matching radius', async () => {
    expect(nearestInside(PLACES.yanam).distanceKm).toBeLessThan(2);
    await expectOutOfArea(backend.searchRides(fixture.rider, { ...trip, from: PLACES.yanam }), [
      'from',
    ]);
  });

  test('leaves search once it is outside', async () => {
    expect(await backend.searchRides(fixture.rider, trip)).toHaveLength(1);
    await moveRideOutside();
    expect(await backend.searchRides(fixture.rider, trip)).toEqual([]);
  });

  test('cannot be booked once it is outside', async () => {
    await moveRideOutside();
    await expectOutOfArea(backend.holdSeats(fixture.rider, ride, trip), ['from']);
  });

  test('gets no checkout once it is outside', async () => {
    const booking = await backend.holdSeats(fixture.rider, ride, trip);
    await backend.db.doc(`bookings/${booking.id}`).update({ 'ride.from': PLACES.yanam });
    await expectOutOfArea(backend.startCheckout(booking), ['from']);
    expect(await backend.listRecords('fakeCharges')).toEqual([]);
  });

  test('honours a paid booking once it is outside', async () => {
    const booking = await backend.createPaidBooking(fixture.rider, ride, trip);
    await moveRideOutside();
    await backend.runJobs();
    expect((await backend.readBooking(booking)).status).toBe('confirmed');
  });
});
