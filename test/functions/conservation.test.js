import * as fc from 'fast-check';
import { DAY_MS, MINUTE_MS } from '../../functions/domain/limits.js';
import { getEarnedAmount } from '../../functions/domain/refunds.js';
import { buildSignedWebhook } from '../fakes/payments.js';
import { setUpBackend, START_TIME } from '../support/functionsSuite.js';

const backend = setUpBackend();
const CRASH_MESSAGE = 'Injected crash';

const sumValues = (values) => values.reduce((total, value) => total + value, 0);
const pickItem = (items, choice) => items[choice % items.length];
const pickRecent = (items, choice) => pickItem(items.slice(-2), choice);

const CHARGE_OUTCOMES = [
  ...Array(4).fill({ status: 'succeeded' }),
  { status: 'succeeded', amount: 150 },
  { status: 'failed' },
  { status: 'pending' },
];
const PROCESSOR_BEHAVIORS = [
  {},
  {},
  { isDown: true },
  { refundStatus: 'failed' },
  { refundStatus: 'pending' },
];

const ACTIONS = {
  async bookAndCheckOut({ riders, ride, bookings, paymentIds }, choice) {
    bookings.push(
      await backend.holdSeats(pickItem(riders, choice), ride, { seats: 1 + (choice % 2) }),
    );
    paymentIds.push(await backend.startCheckout(bookings.at(-1)));
  },
  async retryCheckout({ bookings, paymentIds }, choice) {
    paymentIds.push(await backend.startCheckout(pickRecent(bookings, choice), 'card'));
  },
  finishPayment: ({ paymentIds }, choice) =>
    backend.payments.finishCheckout(
      pickRecent(paymentIds, choice),
      pickItem(CHARGE_OUTCOMES, choice),
    ),
  deliverWebhook: ({ paymentIds }, choice) =>
    backend.deliverWebhook(buildSignedWebhook(pickRecent(paymentIds, choice))),
  async finishPaymentWithWebhook(state, choice) {
    await ACTIONS.finishPayment(state, choice);
    await ACTIONS.deliverWebhook(state, choice);
  },
  cancelBooking({ bookings }, choice) {
    const { id, riderId } = pickItem(bookings, choice);
    return backend.callAs({ id: riderId }, 'cancelBooking', { bookingId: id });
  },
  cancelRide: ({ pilot, ride }) => backend.callAs(pilot, 'cancelRide', { rideId: ride.id }),
  advanceClock: (_state, choice) =>
    backend.clock.advanceTime(pickItem([1, 4, 11], choice) * MINUTE_MS),
  changeProcessor: (_state, choice) =>
    backend.payments.setBehavior(pickItem(PROCESSOR_BEHAVIORS, choice)),
  runJobs: () => backend.runJobs(),
};

const ACTION_WEIGHTS = {
  bookAndCheckOut: 18,
  finishPaymentWithWebhook: 20,
  cancelBooking: 14,
  cancelRide: 1,
};

const steps = fc.record({
  action: fc.oneof(
    ...Object.keys(ACTIONS).map((name) => ({
      arbitrary: fc.constant(name),
      weight: ACTION_WEIGHTS[name] ?? 7,
    })),
  ),
  choice: fc.nat(209),
  crashPoint: fc.option(fc.constantFrom('afterCommit', 'afterRefund', 'afterCheckout'), {
    freq: 2,
  }),
});

/** Makes the next call at `crashPoint` take effect and then throw, as if the process died there. */
function injectCrash(crashPoint) {
  const [target, method] = {
    afterCommit: [backend.db, 'runTransaction'],
    afterRefund: [backend.payments, 'refund'],
    afterCheckout: [backend.payments, 'createCheckout'],
  }[crashPoint];
  const callOriginal = target[method].bind(target);
  jest.spyOn(target, method).mockImplementationOnce(async (...args) => {
    await callOriginal(...args);
    throw new Error(CRASH_MESSAGE);
  });
}

async function runStep(state, { action, choice, crashPoint }) {
  if (crashPoint) injectCrash(crashPoint);
  try {
    await ACTIONS[action](state, choice);
  } catch (error) {
    if (!error.details?.reason && error.message !== CRASH_MESSAGE) throw error;
  } finally {
    jest.restoreAllMocks();
  }
}

async function createInitialState() {
  await backend.clearData();
  backend.clock.setTime(START_TIME);
  const pilot = await backend.createPilot();
  const riders = await Promise.all(Array.from({ length: 5 }, () => backend.createRider()));
  // An odd fare makes 50% a fraction of a rupee.
  const ride = await backend.publishRide(pilot, {
    seats: 4,
    farePerSeat: 4100,
    departAt: START_TIME + 62 * MINUTE_MS,
  });
  const state = { pilot, riders, ride, bookings: [], paymentIds: [] };
  await ACTIONS.bookAndCheckOut(state, 0);
  return state;
}

async function expectSeatsConserved({ ride }) {
  const seated = (await backend.listRecords('bookings')).filter(
    ({ status }) => !['cancelled', 'refunded'].includes(status),
  );
  const { seatsLeft } = await backend.readRide(ride);
  expect(seatsLeft).toBeGreaterThanOrEqual(0);
  expect(seatsLeft + sumValues(seated.map(({ seats }) => seats))).toBe(4);
}

/** Restores the processor and runs the jobs until every payment and refund is final. */
async function drainJobs() {
  await backend.payments.setBehavior({});
  for (let round = 0; round < 3; round += 1) {
    backend.clock.advanceTime(DAY_MS);
    await backend.runJobs();
  }
}

async function expectNoExcessRefund() {
  const refunds = (await backend.listRecords('fakeRefunds')).filter(
    ({ status }) => status !== 'failed',
  );
  for (const charge of await backend.listRecords('fakeCharges')) {
    const amounts = refunds
      .filter(({ paymentId }) => paymentId === charge.id)
      .map(({ amount }) => amount);
    expect(sumValues(amounts)).toBeLessThanOrEqual(
      charge.status === 'succeeded' ? charge.amount : 0,
    );
  }
}

async function readTotals() {
  const charges = (await backend.listRecords('fakeCharges')).filter(
    ({ status }) => status === 'succeeded',
  );
  return {
    charged: sumValues(charges.map(({ amount }) => amount)),
    refunded: sumValues(await backend.listRefundedAmounts()),
    earned: sumValues((await backend.listRecords('bookings')).map(getEarnedAmount)),
  };
}

test('seats and money are conserved under random actions, faults and crashes', async () => {
  const allTotals = [];
  const property = fc.asyncProperty(
    fc.noBias(fc.array(steps, { minLength: 25, maxLength: 35 })),
    async (sequence) => {
      const state = await createInitialState();
      for (const step of sequence) {
        await runStep(state, step);
        await expectSeatsConserved(state);
      }
      await drainJobs();
      await expectNoExcessRefund();
      const totals = await readTotals();
      expect(totals.earned + totals.refunded).toBe(totals.charged);
      allTotals.push(totals);
    },
  );
  await fc.assert(property, { numRuns: 20, endOnFailure: true });
  // Guards against sequences that never move money.
  expect(
    allTotals.filter(({ earned, refunded }) => earned > 0 && refunded > 0).length,
  ).toBeGreaterThan(2);
});
