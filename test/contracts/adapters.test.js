// Runs against the fakes by default. docs/deploying.md shows how to run it against an adapter.
import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { PROJECT_ID } from '../../dev/emulators.js';
import { createDevContext } from '../../dev/serverContext.js';
import { buildPaymentReturnUrl } from '../../functions/domain/backend.js';
import { MINUTE_MS } from '../../functions/domain/limits.js';
import { NOTIFIER_PORT } from '../../functions/ports/notifier.js';
import { PAYMENTS_PORT } from '../../functions/ports/payments.js';
import { SMS_SENDER_PORT } from '../../functions/ports/smsSender.js';

const fakes = createDevContext(`${PROJECT_ID}-contracts`);

function loadSubject({ setting }, fake) {
  const specifier = process.env[setting];
  if (!specifier) return fake;
  // As in production, a relative specifier starts at functions/.
  return jest.requireActual(specifier.startsWith('.') ? `../../functions/${specifier}` : specifier)
    .default;
}

describe('SmsSender', () => {
  const smsSender = loadSubject(SMS_SENDER_PORT, fakes.smsSender);

  test('accepts a sign-in message', async () => {
    const text = '000000 is your Veldam code. It is valid for 5 minutes. Do not share it.';
    await expect(
      smsSender.send(process.env.CONTRACT_PHONE ?? '+910000000000', text),
    ).resolves.toBeUndefined();
  });
});

describe('Notifier', () => {
  const notifier = loadSubject(NOTIFIER_PORT, fakes.notifier);

  test('resolves for a user who has no device', async () => {
    await expect(
      notifier.send(randomUUID(), { category: 'account', title: 'వెళ్దాం', body: 'Contract test' }),
    ).resolves.toBeUndefined();
  });
});

describe('Payments', () => {
  const payments = loadSubject(PAYMENTS_PORT, fakes.payments);
  const CHECKOUT_TIMEOUT_MS = 10 * MINUTE_MS;
  const buildCheckout = (method) => ({
    paymentId: randomUUID(),
    amount: 4100,
    method,
    returnUrl: buildPaymentReturnUrl(randomUUID()),
    expiresAt: Date.now() + CHECKOUT_TIMEOUT_MS,
  });

  test.each(['card', 'upi'])('createCheckout for %s is idempotent', async (method) => {
    const checkout = buildCheckout(method);
    const { url } = await payments.createCheckout(checkout);
    expect(url).toMatch(/^https?:\/\//);
    expect(await payments.createCheckout(checkout)).toEqual({ url });
  });

  test('an unknown payment is unpaid', async () => {
    expect(await payments.getPayment(randomUUID())).toMatchObject({ status: 'unpaid' });
  });

  test('an unsigned webhook parses to null', async () => {
    expect(await payments.parseWebhook({ headers: {}, rawBody: Buffer.from('{}') })).toBeNull();
  });

  describe('a paid checkout', () => {
    const checkout = buildCheckout('card');
    const { paymentId } = checkout;

    beforeAll(async () => {
      const { url } = await payments.createCheckout(checkout);
      if (payments === fakes.payments)
        await payments.finishCheckout(paymentId, { status: 'succeeded' });
      else process.stderr.write(`Pay this sandbox checkout to continue: ${url}\n`);
      while (
        (await payments.getPayment(paymentId)).status !== 'succeeded' &&
        Date.now() < checkout.expiresAt
      )
        await sleep(3000);
    }, CHECKOUT_TIMEOUT_MS);

    test('reports its amount and reference', async () => {
      expect(await payments.getPayment(paymentId)).toMatchObject({
        amount: 4100,
        reference: expect.any(String),
      });
    });

    test('accepts a repeated refund as the same refund', async () => {
      // Over half of the charge, so a processor that treated the repeat as new would refuse it.
      const refund = { refundId: randomUUID(), paymentId, amount: 3050 };
      const results = [
        await payments.refund(refund),
        await payments.refund(refund),
        await payments.getRefund(refund.refundId),
      ];
      expect(results).toEqual(
        Array(3).fill({ status: expect.stringMatching(/^(pending|succeeded)$/) }),
      );
    });
  });
});
