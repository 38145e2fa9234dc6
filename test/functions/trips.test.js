import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../functions/domain/limits.js';
import { readSharedTrip } from '../../functions/services/tripLinks.js';
import { expectRefusal, setUpBackend, setUpRide } from '../support/functionsSuite.js';

const backend = setUpBackend();
const fixture = setUpRide(backend);
let booking;

const callOnBooking = (user, name) => backend.callAs(user, name, { bookingId: booking.id });
const callOnRide = (user, name) => backend.callAs(user, name, { rideId: fixture.ride.id });
const storePing = (epochMs) =>
  backend.db
    .doc(`rides/${fixture.ride.id}/pings/latest`)
    .set({ lat: 17, lng: 78, at: new Date(epochMs) });
const listReaderIds = async () =>
  (await backend.listRecords(`rides/${fixture.ride.id}/riders`)).map(({ id }) => id);

beforeEach(async () => {
  booking = await backend.createPaidBooking(fixture.rider, fixture.ride);
  backend.clock.setTime(booking.departAt - 15 * MINUTE_MS);
});

test('a trip cannot start more than 15 minutes early', async () => {
  backend.clock.advanceTime(-1);
  await expectRefusal(backend.startTrip(fixture.ride), 'start_too_early');
});

test('starting the trip ends unpaid holds', async () => {
  const hold = await backend.holdSeats(await backend.createRider(), fixture.ride);
  await backend.startTrip(fixture.ride);
  expect(await backend.readBooking(hold)).toMatchObject({
    status: 'cancelled',
    cancelReason: 'trip_started',
  });
});

test('only paid riders are granted access to the ride', async () => {
  await backend.holdSeats(await backend.createRider(), fixture.ride);
  expect(await listReaderIds()).toEqual([fixture.rider.id]);
});

test('nobody is picked up before the trip starts', () =>
  expectRefusal(callOnBooking(fixture.pilot, 'markPickedUp'), 'trip_not_started'));

test('a no-show is refunded in full if the pilot started 15 minutes late', async () => {
  backend.clock.setTime(booking.departAt + 15 * MINUTE_MS);
  await backend.startTrip(fixture.ride);
  await callOnBooking(fixture.pilot, 'markNoShow');
  expect(await backend.listRefundedAmounts()).toEqual([4000]);
});

describe('during the trip', () => {
  beforeEach(() => backend.startTrip(fixture.ride));

  test.each(['rider', 'pilot'])('the %s can pick up and complete the booking', async (role) => {
    await callOnBooking(fixture[role], 'markPickedUp');
    await callOnBooking(fixture[role], 'completeBooking');
    expect((await backend.readBooking(booking)).status).toBe('completed');
  });

  test('a picked-up rider cannot cancel', async () => {
    await callOnBooking(fixture.rider, 'markPickedUp');
    await expectRefusal(callOnBooking(fixture.rider, 'cancelBooking'), 'cannot_cancel');
  });

  test('a cancellation does not reopen the ride', async () => {
    await callOnBooking(fixture.rider, 'cancelBooking');
    expect((await backend.readRide(fixture.ride)).status).toBe('in_progress');
  });

  test("a cancellation revokes the rider's access", async () => {
    await callOnBooking(fixture.rider, 'cancelBooking');
    expect(await listReaderIds()).toEqual([]);
  });

  test('a no-show is refused before departure', () =>
    expectRefusal(callOnBooking(fixture.pilot, 'markNoShow'), 'no_show_too_early'));

  test('a no-show refunds 50%', async () => {
    backend.clock.setTime(booking.departAt + 1);
    await callOnBooking(fixture.pilot, 'markNoShow');
    expect(await backend.listRefundedAmounts()).toEqual([2000]);
  });

  test('the trip cannot end while a rider is waiting', () =>
    expectRefusal(callOnRide(fixture.pilot, 'endTrip'), 'riders_waiting'));

  test('a rider cannot end the trip', () =>
    expectRefusal(callOnRide(fixture.rider, 'endTrip'), 'not_found'));

  test.each([
    [2 * HOUR_MS, 17.5],
    [3 * HOUR_MS, undefined],
  ])(
    '%s ms after the pilot ends a booking that has an SOS, its link shows lat=%s',
    async (elapsedMs, expected) => {
      await backend.db
        .doc('sosEvents/event')
        .set({ bookingId: booking.id, lat: 17.5, lng: 78.5, at: new Date(0) });
      await callOnRide(fixture.pilot, 'cancelRide');
      backend.clock.advanceTime(elapsedMs);
      expect((await readSharedTrip(backend.context, booking.tripLink.token))?.position.lat).toBe(
        expected,
      );
    },
  );

  test.each(['rider', 'pilot'])(
    'suspending the %s waits until the rider is dropped',
    async (role) => {
      await callOnBooking(fixture.rider, 'markPickedUp');
      await backend.callAs(await backend.createVerifier(), 'suspendMember', {
        userId: fixture[role].id,
      });
      await callOnBooking(fixture[role], 'completeBooking');
      await backend.runJobs();
      expect((await backend.readUser(fixture[role])).status).toBe('suspended');
    },
  );

  test('ending the trip deletes its ping', async () => {
    await storePing(backend.clock.now());
    await callOnBooking(fixture.pilot, 'markPickedUp');
    await callOnRide(fixture.pilot, 'endTrip');
    expect(await backend.listRecords(`rides/${fixture.ride.id}/pings`)).toEqual([]);
  });

  test.each([
    ['3 hours old', 0, 'completed', [4000]],
    ['2 hours old', HOUR_MS, 'in_progress', []],
    ['dated tomorrow', DAY_MS, 'completed', [4000]],
  ])(
    'the job handles a trip whose ping is %s',
    async (_title, pingOffsetMs, expectedStatus, expectedRefunds) => {
      await storePing(backend.clock.now() + pingOffsetMs);
      backend.clock.advanceTime(3 * HOUR_MS);
      await backend.runJobs();
      expect((await backend.readRide(fixture.ride)).status).toBe(expectedStatus);
      expect(await backend.listRefundedAmounts()).toEqual(expectedRefunds);
    },
  );
});
