import { HOUR_MS, MINUTE_MS } from '../../functions/domain/limits.js';
import { expectRefusal, setUpBackend, setUpRide } from '../support/functionsSuite.js';

const backend = setUpBackend();
const fixture = setUpRide(backend);
let booking;

const cancelBooking = (overrides) =>
  backend.callAs(fixture.rider, 'cancelBooking', { bookingId: booking.id, ...overrides });
const cancelRide = (user) => backend.callAs(user, 'cancelRide', { rideId: fixture.ride.id });
const readStatus = async () => (await backend.readBooking(booking)).status;

async function runJobsLater() {
  backend.clock.advanceTime(10 * MINUTE_MS);
  await backend.runJobs();
}

beforeEach(async () => {
  booking = await backend.createPaidBooking(fixture.rider, fixture.ride, { seats: 3 });
});

test.each([
  [-HOUR_MS - 1, 12000],
  [-HOUR_MS, 6000],
  [15 * MINUTE_MS - 1, 6000],
  [15 * MINUTE_MS, 12000],
])('a rider who cancels %s ms from departure gets %s paise', async (offsetMs, expected) => {
  backend.clock.setTime(booking.departAt + offsetMs);
  await cancelBooking();
  expect(await backend.listRefundedAmounts()).toEqual([expected]);
});

test('a cancellation reopens a full ride', async () => {
  await cancelBooking();
  expect(await backend.readRide(fixture.ride)).toMatchObject({ status: 'open', seatsLeft: 3 });
});

test('a cancellation notifies the pilot', async () => {
  await cancelBooking();
  expect(await backend.listMessages(fixture.pilot.id)).toContainEqual(
    expect.stringContaining('Cancelled by the rider.'),
  );
});

test('a failing notifier does not block the refund', async () => {
  jest.spyOn(backend.notifier, 'send').mockRejectedValue(new Error('Push service unavailable'));
  await cancelBooking();
  expect(await readStatus()).toBe('refunded');
});

test('cancelling twice refunds once', async () => {
  await Promise.all([cancelBooking(), cancelBooking()]);
  expect(await backend.listRefundedAmounts()).toEqual([12000]);
});

test('a refund that differs from the one shown is refused', async () => {
  backend.clock.setTime(booking.departAt - HOUR_MS);
  await expectRefusal(cancelBooking({ expectedRefund: 12000 }), 'refund_changed');
});

test("the pilot's late cancellation refunds in full and does not reopen the ride", async () => {
  backend.clock.setTime(booking.departAt - MINUTE_MS);
  await cancelRide(fixture.pilot);
  expect(await backend.listRefundedAmounts()).toEqual([12000]);
  expect((await backend.readRide(fixture.ride)).status).toBe('cancelled');
});

test('a rider cannot cancel the ride', () => expectRefusal(cancelRide(fixture.rider), 'not_found'));

test.each([
  [HOUR_MS - 1, []],
  [HOUR_MS, [12000]],
])('a ride not started %s ms after departure has refunds %j', async (offsetMs, expected) => {
  backend.clock.setTime(booking.departAt + offsetMs);
  await Promise.all([backend.runJobs(), backend.runJobs()]);
  expect(await backend.listRefundedAmounts()).toEqual(expected);
});

test.each([{ isDown: true }, { refundStatus: 'failed' }])(
  'a refund is retried until accepted after %j',
  async (behavior) => {
    await backend.payments.setBehavior(behavior);
    await cancelBooking();
    expect(await readStatus()).toBe('cancelled');
    await backend.payments.setBehavior({});
    await runJobsLater();
    expect([await readStatus(), await backend.listRefundedAmounts()]).toEqual([
      'refunded',
      [12000],
    ]);
  },
);

test('an accepted refund that fails later is submitted again', async () => {
  await backend.payments.setBehavior({ refundStatus: 'pending' });
  await cancelBooking();
  const [{ id }] = await backend.listRecords('fakeRefunds');
  await backend.db.doc(`fakeRefunds/${id}`).update({ status: 'failed' });
  await runJobsLater();
  await runJobsLater();
  expect(await backend.listRefundedAmounts()).toEqual([12000]);
});

test('the sweep continues past a corrupt record', async () => {
  await cancelBooking();
  const hold = await backend.holdSeats(fixture.rider, fixture.ride);
  await backend.db
    .doc('bookings/orphaned')
    .set({ status: 'pending_payment', holdExpiresAt: new Date(0), rideId: 'missing' });
  await backend.db
    .doc('bookings/undecodable')
    .set({ status: 'pending_payment', holdExpiresAt: new Date(0), createdAt: 'text' });
  await runJobsLater();
  expect((await backend.readBooking(hold)).status).toBe('cancelled');
});

test('the earnings script counts a kept 50%', async () => {
  backend.clock.setTime(booking.departAt - MINUTE_MS);
  await cancelBooking();
  const csv = backend.runScript('listEarnings', ['--from', '2027-03-01', '--to', '2027-03-01']);
  expect(csv.split('\n')[1]).toBe(
    `${fixture.pilot.id},Test Pilot,'${fixture.pilot.phone},60.00,1,0,`,
  );
});

test('a refund with an unknown outcome backs off', async () => {
  const refundSpy = jest.spyOn(backend.payments, 'refund').mockRejectedValue(new Error('Timeout'));
  await cancelBooking();
  await backend.runJobs();
  expect(refundSpy).toHaveBeenCalledTimes(1);
});
