import { randomUUID } from 'node:crypto';
import { MINUTE_MS } from '../../functions/domain/limits.js';
import { expectRefusal, setUpBackend, setUpRide } from '../support/functionsSuite.js';
import { countOutcomes } from '../support/outcomes.js';

const backend = setUpBackend();
const fixture = setUpRide(backend);
const holdSeats = (overrides) => backend.holdSeats(fixture.rider, fixture.ride, overrides);

test('holds the seats at seats × fare, without revealing the plate', async () => {
  expect(await holdSeats({ seats: 2 })).toMatchObject({
    status: 'pending_payment',
    amount: 8000,
    plate: null,
  });
  expect(await backend.readRide(fixture.ride)).toMatchObject({ seatsLeft: 1, status: 'open' });
});

test('refuses an unverified rider', async () => {
  const rider = await backend.createRider({ verification: 'pending' });
  await expectRefusal(backend.holdSeats(rider, fixture.ride), 'not_verified', {
    message: 'Verify your profile to book',
  });
});

test("refuses the ride's own pilot", () =>
  expectRefusal(backend.holdSeats(fixture.pilot, fixture.ride), 'own_ride'));

test('refuses a second live booking on one ride', async () => {
  const { id } = await holdSeats();
  await expectRefusal(holdSeats(), 'already_booked', { bookingId: id });
});

test('refuses a departed ride', async () => {
  backend.clock.setTime(fixture.ride.departAt);
  await expectRefusal(holdSeats(), 'ride_unavailable');
});

test.each(['male', 'other'])('refuses gender %s on a ride for female riders', async (gender) => {
  const ride = await backend.publishRide(await backend.createPilot(), { genderPref: 'female' });
  await expectRefusal(
    backend.holdSeats(await backend.createRider({ gender }), ride),
    'gender_mismatch',
  );
});

test.each([
  [10 * MINUTE_MS - 1, 'pending_payment', { seatsLeft: 0, status: 'full' }],
  [10 * MINUTE_MS, 'cancelled', { seatsLeft: 3, status: 'open' }],
])('after %s ms the sweep leaves the hold %s', async (elapsedMs, expectedStatus, expectedRide) => {
  const booking = await holdSeats({ seats: 3 });
  backend.clock.advanceTime(elapsedMs);
  await backend.runJobs();
  expect((await backend.readBooking(booking)).status).toBe(expectedStatus);
  expect(await backend.readRide(fixture.ride)).toMatchObject(expectedRide);
});

test('an expired hold frees its seats without the sweep', async () => {
  await holdSeats({ seats: 3 });
  backend.clock.advanceTime(10 * MINUTE_MS);
  const booking = await backend.holdSeats(await backend.createRider(), fixture.ride, { seats: 3 });
  expect(booking.status).toBe('pending_payment');
});

test('a double tap books once', async () => {
  const requestId = randomUUID();
  const [first, second] = await Promise.all([holdSeats({ requestId }), holdSeats({ requestId })]);
  expect(second.id).toBe(first.id);
  expect((await backend.readRide(fixture.ride)).seatsLeft).toBe(2);
});

test('10 riders racing for 3 seats get 3 holds and 7 refusals', async () => {
  const riders = await Promise.all(Array.from({ length: 10 }, () => backend.createRider()));
  const attempts = riders.map((rider) => backend.holdSeats(rider, fixture.ride));
  expect(await countOutcomes(attempts)).toEqual({ ok: 3, not_enough_seats: 7 });
});

test('a rider can hold seats on at most 3 rides', async () => {
  for (let count = 0; count < 3; count += 1)
    await backend.holdSeats(fixture.rider, await backend.publishRide(await backend.createPilot()));
  await expectRefusal(holdSeats(), 'too_many_holds');
});
