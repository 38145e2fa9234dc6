import { onRequest } from 'firebase-functions/https';
import { FUNCTIONS_REGION } from '../../functions/domain/backend.js';
import { formatRupees } from '../../functions/domain/fares.js';
import { listOutbox } from '../../test/fakes/outbox.js';
import { buildSignedWebhook } from '../../test/fakes/payments.js';
import { buildFunctionsUrl } from '../emulators.js';

const BUTTON_LABELS = { succeeded: 'Succeed', failed: 'Fail', pending: 'Stay pending' };

function renderCheckoutPage({ amount, method, status }) {
  const buttons = Object.entries(BUTTON_LABELS).map(
    ([value, label]) => `<button name="status" value="${value}">${label}</button>`,
  );
  return `<!doctype html><html lang="en"><meta charset="utf-8"><title>Test checkout</title>
<meta name="viewport" content="width=device-width, initial-scale=1">
<style>
  body { font: 16px system-ui; max-width: 22rem; margin: 3rem auto; padding: 0 1rem }
  button { display: block; width: 100%; margin: 0.75rem 0; padding: 1rem; font: inherit }
</style>
<h1>Test checkout</h1>
<p>${formatRupees(amount)} by ${method}. Status: <b>${status}</b></p>
${status === 'succeeded' ? '' : `<form method="post">${buttons.join('')}</form>`}
<p>No money moves. Close this page to return to Veldam.</p>`;
}

export function createDevEndpoints({ db, payments }) {
  const options = { region: FUNCTIONS_REGION, cors: true };
  return {
    devOutbox: onRequest(options, async (_request, response) =>
      response.json(await listOutbox(db)),
    ),
    devCheckout: onRequest(options, async ({ query: { paymentId }, body }, response) => {
      if (BUTTON_LABELS[body?.status]) {
        await payments.finishCheckout(paymentId, { status: body.status });
        await fetch(`${buildFunctionsUrl()}/paymentWebhook`, buildSignedWebhook(paymentId));
      }
      const charge = await db.doc(`fakeCharges/${paymentId}`).get();
      return charge.exists
        ? response.send(renderCheckoutPage(charge.data()))
        : response.sendStatus(404);
    }),
  };
}
