import { spawnSync } from 'node:child_process';
import { createFunctions } from '../../functions/createFunctions.js';
import { setUpBackend } from '../support/functionsSuite.js';

const backend = setUpBackend();

/** Evaluates `expression` in plain Node, with `functions` bound to the production entry. */
function evaluateInProduction(expression, settings = {}) {
  const script = `import * as functions from './functions/index.js'; console.log(JSON.stringify(await ${expression}));`;
  const env = {
    ...process.env,
    GCLOUD_PROJECT: backend.auth.app.options.projectId,
    CODE_HASH_KEY: 'test-key',
    ...settings,
  };
  return spawnSync('node', ['--input-type=module', '--eval', script], { env, encoding: 'utf8' });
}

function callInProduction(name, { data, user, settings }) {
  const request = {
    data,
    auth: user && { uid: user.id },
    rawRequest: { headers: { 'x-forwarded-for': '127.0.0.1' } },
  };
  return evaluateInProduction(
    `functions.${name}.run(${JSON.stringify(request)}).catch((error) => error.details)`,
    settings,
  );
}

const requestCode = (settings) =>
  callInProduction('requestCode', { data: { phone: '9876543210' }, settings });

test('exports every function', () => {
  expect(JSON.parse(evaluateInProduction('Object.keys(functions)').stdout)).toEqual(
    Object.keys(createFunctions({})).sort(),
  );
});

test('uses the adapter that the setting names', () => {
  expect(requestCode({ SMS_SENDER_MODULE: '../test/fakes/consoleSmsAdapter.js' }).stdout).toMatch(
    /SMS to \+919876543210: \d{6} is/,
  );
});

test.each(['', './missing.js', './domain/limits.js'])(
  'refuses sign-in and logs the name when SMS_SENDER_MODULE=%j',
  (specifier) => {
    const { stdout, stderr } = requestCode({ SMS_SENDER_MODULE: specifier });
    expect(JSON.parse(stdout).reason).toBe('not_configured');
    expect(stderr).toContain('SMS_SENDER_MODULE');
  },
);

describe('without payment and push adapters', () => {
  const holdSeats = async (user) =>
    backend.holdSeats(user, await backend.publishRide(await backend.createPilot()));

  // The production entry uses the system clock.
  beforeEach(() => backend.clock.setTime(Date.now()));

  test('checkout is refused', async () => {
    const user = await backend.createRider();
    const { id: bookingId } = await holdSeats(user);
    const { stdout, stderr } = callInProduction('startCheckout', {
      user,
      data: { bookingId, method: 'upi' },
    });
    expect(JSON.parse(stdout).reason).toBe('not_configured');
    expect(stderr).toContain('PAYMENTS_MODULE');
  });

  test('a cancellation succeeds, and its refund stays due', async () => {
    const user = await backend.createRider();
    const booking = await backend.payBooking(await holdSeats(user));
    expect(
      callInProduction('cancelBooking', { user, data: { bookingId: booking.id } }).stderr,
    ).toContain('NOTIFIER_MODULE');
    expect(await backend.readBooking(booking)).toMatchObject({
      status: 'cancelled',
      refunds: [{ state: 'due' }],
    });
  });
});
