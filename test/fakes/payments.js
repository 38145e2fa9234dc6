import { createHmac } from 'node:crypto';

const computeSignature = (rawBody) =>
  createHmac('sha256', 'fake-webhook-key').update(rawBody).digest('hex');

export function buildSignedWebhook(paymentId) {
  const body = JSON.stringify({ paymentId });
  return {
    method: 'POST',
    headers: { 'content-type': 'application/json', 'x-signature': computeSignature(body) },
    body,
  };
}

/**
 * Implements the Payments port, plus controls for tests and the local checkout page:
 * `finishCheckout(paymentId, { status, amount? })` and `setBehavior({ isDown?, refundStatus? })`.
 */
export function createFakePayments(db, checkoutPageUrl) {
  const charges = db.collection('fakeCharges');
  const refunds = db.collection('fakeRefunds');
  const behaviorReference = db.doc('fakeSettings/payments');

  async function readBehavior() {
    const { isDown, refundStatus = 'succeeded' } = (await behaviorReference.get()).data() ?? {};
    if (isDown) throw new Error('The fake payment processor is down');
    return { refundStatus };
  }

  async function createIfAbsent(reference, data) {
    const ALREADY_EXISTS = 6;
    await reference.create(data).catch((error) => {
      if (error.code !== ALREADY_EXISTS) throw error;
    });
  }

  async function getRefund(refundId) {
    await readBehavior();
    return { status: (await refunds.doc(refundId).get()).get('status') };
  }

  return {
    async createCheckout({ paymentId, amount, method }) {
      await readBehavior();
      const reference = `TEST-${paymentId.slice(0, 8).toUpperCase()}`;
      await createIfAbsent(charges.doc(paymentId), { status: 'unpaid', amount, method, reference });
      return { url: `${checkoutPageUrl}?paymentId=${paymentId}` };
    },
    async getPayment(paymentId) {
      await readBehavior();
      return (await charges.doc(paymentId).get()).data() ?? { status: 'unpaid' };
    },
    parseWebhook: ({ headers, rawBody }) =>
      rawBody && headers['x-signature'] === computeSignature(rawBody) ? JSON.parse(rawBody) : null,
    async refund({ refundId, paymentId, amount }) {
      const { refundStatus } = await readBehavior();
      await createIfAbsent(refunds.doc(refundId), { paymentId, amount, status: refundStatus });
      return getRefund(refundId);
    },
    getRefund,

    async finishCheckout(paymentId, outcome) {
      const charge = await charges.doc(paymentId).get();
      if (!charge.exists || charge.get('status') === 'succeeded') return;
      const failureReason = outcome.status === 'failed' ? 'Your bank declined the payment.' : null;
      await charge.ref.update({ ...outcome, failureReason });
    },
    setBehavior: (behavior) => behaviorReference.set(behavior),
  };
}
