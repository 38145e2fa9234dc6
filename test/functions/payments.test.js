import { DAY_MS, MINUTE_MS } from '../../functions/domain/limits.js';
import { buildSignedWebhook } from '../fakes/payments.js';
import { expectRefusal, setUpBackend, setUpRide } from '../support/functionsSuite.js';

const backend = setUpBackend();
const fixture = setUpRide(backend);
let booking;
let paymentId;

const readStatus = async () => (await backend.readBooking(booking)).status;

async function reportPayment(id, status, overrides) {
  await backend.payments.finishCheckout(id, { status, ...overrides });
  return backend.deliverWebhook(buildSignedWebhook(id));
}

beforeEach(async () => {
  booking = await backend.holdSeats(fixture.rider, fixture.ride);
  paymentId = await backend.startCheckout(booking);
});

test('a successful payment confirms the booking and reveals the plate', async () => {
  await reportPayment(paymentId, 'succeeded');
  expect(await backend.readBooking(booking)).toMatchObject({
    status: 'confirmed',
    paidAmount: 4000,
    plate: fixture.ride.plate,
  });
});

test('a payment that is pending for 9 minutes still confirms', async () => {
  await reportPayment(paymentId, 'pending');
  backend.clock.advanceTime(9 * MINUTE_MS);
  await reportPayment(paymentId, 'succeeded');
  expect(await readStatus()).toBe('confirmed');
});

test('the job confirms a payment when the app is closed and the webhook is lost', async () => {
  await backend.payments.finishCheckout(paymentId, { status: 'succeeded' });
  backend.clock.advanceTime(MINUTE_MS);
  await backend.runJobs();
  expect(await readStatus()).toBe('confirmed');
});

test('concurrent duplicate webhooks confirm once', async () => {
  await Promise.all([reportPayment(paymentId, 'succeeded'), reportPayment(paymentId, 'succeeded')]);
  expect(await backend.listMessages(fixture.pilot.id)).toHaveLength(1);
  expect(await backend.listRefundedAmounts()).toEqual([]);
});

test('a forged webhook is rejected', async () => {
  expect(
    await backend.deliverWebhook({
      ...buildSignedWebhook(paymentId),
      headers: { 'x-signature': 'forged' },
    }),
  ).toBe(401);
});

test('an authentic webhook does not confirm a payment that the processor has not captured', async () => {
  await backend.deliverWebhook(buildSignedWebhook(paymentId));
  expect(await readStatus()).toBe('pending_payment');
});

test('a late failure of an earlier attempt does not affect the paid booking', async () => {
  await reportPayment(await backend.startCheckout(booking, 'card'), 'succeeded');
  await reportPayment(paymentId, 'failed');
  expect(await backend.readBooking(booking)).toMatchObject({
    status: 'confirmed',
    payment: { state: 'succeeded' },
  });
});

test('money that arrives after the hold is refunded, even before the sweep', async () => {
  backend.clock.advanceTime(10 * MINUTE_MS);
  await reportPayment(paymentId, 'succeeded');
  expect([await readStatus(), await backend.listRefundedAmounts()]).toEqual(['refunded', [4000]]);
});

test('polling finds and refunds a failed payment that succeeds days later', async () => {
  await reportPayment(paymentId, 'failed');
  backend.clock.advanceTime(DAY_MS);
  await backend.runJobs();
  await backend.payments.finishCheckout(paymentId, { status: 'succeeded' });
  backend.clock.advanceTime(2 * DAY_MS);
  await backend.runJobs();
  expect(await backend.listRefundedAmounts()).toEqual([4000]);
});

test('a second payment is refunded and the booking stays confirmed', async () => {
  await reportPayment(paymentId, 'failed');
  await reportPayment(await backend.startCheckout(booking), 'succeeded');
  await reportPayment(paymentId, 'succeeded');
  expect([await readStatus(), await backend.listRefundedAmounts()]).toEqual(['confirmed', [4000]]);
});

test('a wrong amount is refunded and leaves the hold in place', async () => {
  await reportPayment(paymentId, 'succeeded', { amount: 100 });
  expect([await readStatus(), await backend.listRefundedAmounts()]).toEqual([
    'pending_payment',
    [100],
  ]);
});

test('Retry opens no second checkout if the first has succeeded unnoticed', async () => {
  await backend.payments.finishCheckout(paymentId, { status: 'succeeded' });
  await backend.startCheckout(booking, 'card');
  expect(await backend.listRecords('fakeCharges')).toHaveLength(1);
});

test('Retry does not extend the hold', async () => {
  backend.clock.advanceTime(9 * MINUTE_MS);
  await backend.startCheckout(booking, 'card');
  backend.clock.advanceTime(MINUTE_MS);
  await expectRefusal(backend.startCheckout(booking), 'hold_ended');
});

describe('while the processor is down', () => {
  beforeEach(() => backend.payments.setBehavior({ isDown: true }));

  test('checkout is refused clearly', () =>
    expectRefusal(backend.startCheckout(booking), 'payments_unavailable'));

  test('the webhook asks for redelivery', async () => {
    expect(await reportPayment(paymentId, 'succeeded')).toBe(503);
  });

  test('the sweep still releases the seats', async () => {
    backend.clock.advanceTime(10 * MINUTE_MS);
    await backend.runJobs();
    expect((await backend.readRide(fixture.ride)).seatsLeft).toBe(3);
  });
});

test("nobody can pay for another rider's booking", async () => {
  await expectRefusal(
    backend.startCheckout({ ...booking, riderId: fixture.pilot.id }),
    'not_found',
  );
});
