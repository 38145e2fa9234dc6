import { PLACES } from '../../dev/seed/places.js';
import { DAY_MS, HOUR_MS } from '../../functions/domain/limits.js';
import { formatIsoDate } from '../../functions/domain/time.js';
import { setUpBackend, START_TIME } from '../support/functionsSuite.js';

const backend = setUpBackend();
let pilot;
let firstRide;

const updateSeries = (changes) => backend.db.doc(`series/${firstRide.seriesId}`).update(changes);

async function listOpenDates() {
  const rides = await backend.listRecords('rides');
  return rides
    .filter(({ status }) => status === 'open')
    .map(({ departAt }) => formatIsoDate(departAt).slice(5))
    .sort();
}

async function runJobsAfter(durationMs) {
  backend.clock.advanceTime(durationMs);
  await backend.runJobs();
  await backend.runJobs();
}

beforeEach(async () => {
  pilot = await backend.createPilot();
  // Tuesday 01:00 IST is still Monday in UTC.
  firstRide = await backend.publishRide(pilot, {
    departAt: START_TIME + 17 * HOUR_MS,
    repeatDays: [2, 5],
  });
});

test('publishes one ride per IST date for 14 days', async () => {
  expect(await listOpenDates()).toEqual(['03-02', '03-05', '03-09', '03-12']);
});

test('the job keeps the series 14 days ahead', async () => {
  await runJobsAfter(7 * DAY_MS);
  expect(await listOpenDates()).toEqual(['03-09', '03-12', '03-16', '03-19']);
});

test('a cancelled day never comes back', async () => {
  const { id } = (await backend.listRecords('rides')).find(
    ({ departAt }) => formatIsoDate(departAt) === '2027-03-09',
  );
  await backend.callAs(pilot, 'cancelRide', { rideId: id });
  await runJobsAfter(2 * DAY_MS);
  expect(await listOpenDates()).toEqual(['03-05', '03-12', '03-16']);
});

test('a stopped series has no rides and releases its vehicle', async () => {
  await backend.callAs(pilot, 'stopSeries', { seriesId: firstRide.seriesId });
  await runJobsAfter(7 * DAY_MS);
  expect(await listOpenDates()).toEqual([]);
  expect((await backend.readRecord(`vehicles/${pilot.vehicleId}`)).lockedBy).toEqual([]);
});

test('the job finishes an interrupted stop', async () => {
  await updateSeries({ status: 'stopping' });
  await runJobsAfter(0);
  expect(await listOpenDates()).toEqual([]);
});

test('a series that is now outside the area gets no new rides', async () => {
  await updateSeries({ 'offer.from': PLACES.yanam });
  await runJobsAfter(7 * DAY_MS);
  expect(await listOpenDates()).toEqual(['03-09', '03-12']);
});

test('the job skips a date that overlaps another offer', async () => {
  backend.clock.advanceTime(2 * DAY_MS);
  await backend.publishRide(pilot, { departAt: firstRide.departAt + 14 * DAY_MS });
  await runJobsAfter(0);
  expect(await listOpenDates()).toEqual(['03-05', '03-09', '03-12', '03-16']);
});
