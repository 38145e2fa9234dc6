import { DAY_MS } from '../../functions/domain/limits.js';
import { expectRefusal, setUpBackend, setUpRide } from '../support/functionsSuite.js';
import { countOutcomes } from '../support/outcomes.js';

const backend = setUpBackend();
const fixture = setUpRide(backend);

const completeTrip = () => backend.completeTrip(fixture.pilot, fixture.rider);
const rateBooking = (booking, stars, user = fixture.rider) =>
  backend.callAs(user, 'rateBooking', { bookingId: booking.id, stars });

test('each side rates once', async () => {
  const booking = await completeTrip();
  await rateBooking(booking, 4, fixture.pilot);
  expect(await countOutcomes([rateBooking(booking, 5), rateBooking(booking, 5)])).toEqual({
    ok: 1,
    already_rated: 1,
  });
});

test('an unfinished booking cannot be rated', async () => {
  await expectRefusal(
    rateBooking(await backend.createPaidBooking(fixture.rider, fixture.ride), 5),
    'rating_unavailable',
  );
});

test('rating closes after 7 days', async () => {
  const booking = await completeTrip();
  backend.clock.advanceTime(7 * DAY_MS + 1);
  await expectRefusal(rateBooking(booking, 5), 'rating_expired');
});

test('a comment over 500 characters is refused', async () => {
  const input = { bookingId: (await completeTrip()).id, stars: 5, comment: 'అ'.repeat(501) };
  await expectRefusal(backend.callAs(fixture.rider, 'rateBooking', input), 'invalid_input', {
    field: 'comment',
  });
});

test("the new average reaches the pilot's published rides", async () => {
  for (const stars of [5, 4, 4]) await rateBooking(await completeTrip(), stars);
  await backend.runJobs();
  expect(await backend.searchRides(fixture.rider)).toMatchObject([{ pilot: { rating: 4.3 } }]);
});

test.each([
  [14, true],
  [16, false],
])('three 1-star ratings %s days apart flag the account: %s', async (gapDays, expected) => {
  for (let count = 0; count < 3; count += 1) {
    await rateBooking(await completeTrip(), 1);
    backend.clock.advanceTime(gapDays * DAY_MS);
  }
  expect(Boolean((await backend.readUser(fixture.pilot)).flaggedAt)).toBe(expected);
});
