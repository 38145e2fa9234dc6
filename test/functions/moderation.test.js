import { DAY_MS, MINUTE_MS } from '../../functions/domain/limits.js';
import { expectRefusal, setUpBackend, setUpRide } from '../support/functionsSuite.js';

const backend = setUpBackend();
const fixture = setUpRide(backend);
let verifier;
let booking;

const moderateMember = (name, user) => backend.callAs(verifier, name, { userId: user.id });
const listReports = async () => (await backend.callAs(verifier, 'listReports', {})).reports;

async function reportBooking(user = fixture.rider) {
  await backend.callAs(user, 'reportBooking', { bookingId: booking.id, reason: 'Asked for cash' });
  const [report] = await listReports();
  return report;
}

beforeEach(async () => {
  verifier = await backend.createVerifier();
  booking = await backend.createPaidBooking(fixture.rider, fixture.ride);
});

test('suspending a pilot refunds their riders in full', async () => {
  backend.clock.setTime(booking.departAt - MINUTE_MS);
  await moderateMember('suspendMember', fixture.pilot);
  expect(await backend.listRefundedAmounts()).toEqual([4000]);
});

test('suspending a pilot cancels every ride, and their series makes no more', async () => {
  await backend.publishRide(fixture.pilot, {
    departAt: booking.departAt + DAY_MS,
    repeatDays: [2],
  });
  await moderateMember('suspendMember', fixture.pilot);
  backend.clock.advanceTime(2 * DAY_MS);
  await backend.runJobs();
  expect((await backend.listRecords('rides')).map(({ status }) => status)).toEqual(
    Array(3).fill('cancelled'),
  );
});

test('suspending a rider refunds by the usual rule', async () => {
  backend.clock.setTime(booking.departAt - MINUTE_MS);
  await moderateMember('suspendMember', fixture.rider);
  expect(await backend.listRefundedAmounts()).toEqual([2000]);
});

test('the job finishes an interrupted suspension', async () => {
  await backend.db
    .doc(`users/${fixture.pilot.id}`)
    .update({ status: 'suspended', hasPendingCancellations: true });
  await backend.runJobs();
  expect(await backend.searchRides(fixture.rider)).toEqual([]);
});

test('a reinstated rider can book again', async () => {
  await moderateMember('suspendMember', fixture.rider);
  await moderateMember('reinstateMember', fixture.rider);
  expect((await backend.holdSeats(fixture.rider, fixture.ride)).status).toBe('pending_payment');
});

test('a report names the other party of the booking', async () => {
  expect(await reportBooking()).toMatchObject({
    subject: { id: fixture.pilot.id },
    reasons: ['Asked for cash'],
    refundableAmount: 4000,
  });
});

test('a stranger cannot report a booking', async () => {
  await expectRefusal(reportBooking(await backend.createRider()), 'not_found');
});

test("a verifier's refund returns only what is left of the fare, once", async () => {
  backend.clock.setTime(booking.departAt - MINUTE_MS);
  await backend.callAs(fixture.rider, 'cancelBooking', { bookingId: booking.id });
  const input = { reportId: (await reportBooking()).id };
  await backend.callAs(verifier, 'refundReport', input);
  await expectRefusal(backend.callAs(verifier, 'refundReport', input), 'nothing_to_refund');
  expect(await backend.listRefundedAmounts()).toEqual([2000, 2000]);
});

test('a verifier cannot refund their own booking', async () => {
  await backend.db.doc(`users/${fixture.rider.id}`).update({ roles: ['verifier'] });
  await expectRefusal(
    backend.callAs(fixture.rider, 'refundReport', { reportId: (await reportBooking()).id }),
    'self_review',
  );
});

test('a closed report leaves the queue', async () => {
  await backend.callAs(verifier, 'closeReport', { reportId: (await reportBooking()).id });
  expect(await listReports()).toEqual([]);
});
