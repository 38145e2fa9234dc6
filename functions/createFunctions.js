import { createCallables } from './handlers/callables.js';
import { createPaymentWebhook } from './handlers/paymentWebhook.js';
import { createTripPage } from './handlers/tripPage.js';
import { createScheduledJobs } from './jobs/index.js';

/**
 * Builds every Cloud Function from its dependencies:
 * `{ db, auth, clock, smsSender, payments, notifier, getCodeHashKey, getFunctionsUrl }`.
 */
export function createFunctions(context) {
  return {
    ...createCallables(context),
    ...createScheduledJobs(context),
    paymentWebhook: createPaymentWebhook(context),
    tripPage: createTripPage(context),
  };
}
