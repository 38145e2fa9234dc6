import { onRequest } from 'firebase-functions/https';
import { error as logError } from 'firebase-functions/logger';
import { validate as isUuid } from 'uuid';
import { FUNCTIONS_REGION } from '../domain/backend.js';
import { settlePayment } from '../services/settlement.js';

export function createPaymentWebhook(context) {
  return onRequest({ region: FUNCTIONS_REGION }, async ({ method, headers, rawBody }, response) => {
    if (method !== 'POST') return response.sendStatus(405);
    try {
      const event = await context.payments.parseWebhook({ headers, rawBody });
      if (!event) return response.sendStatus(401);
      // Authentic events about other payments are acknowledged so that they are not redelivered.
      if (isUuid(event.paymentId)) await settlePayment(context, event.paymentId);
      return response.sendStatus(200);
    } catch (error) {
      logError('Payment webhook failed', error);
      return response.sendStatus(503);
    }
  });
}
