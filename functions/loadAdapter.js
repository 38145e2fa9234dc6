import { error as logError } from 'firebase-functions/logger';
import pTimeout from 'p-timeout';
import { Refusal } from './domain/refusals.js';

// Below the phone's 15-second request timeout, so that the user receives the refusal.
const ADAPTER_TIMEOUT_MS = 8000;

async function importAdapter({ setting, methods }) {
  const specifier = process.env[setting];
  if (!specifier) throw new Error('the setting is empty');
  const { default: adapter } = await import(specifier);
  const missingMethods = methods.filter((method) => typeof adapter?.[method] !== 'function');
  if (missingMethods.length > 0) {
    throw new Error(`the default export of ${specifier} lacks ${missingMethods.join(', ')}`);
  }
  return adapter;
}

/** Returns an implementation of `port` that delegates to the module named by `port.setting`. */
export function loadAdapter(port) {
  const createDelegate =
    (method) =>
    async (...args) => {
      // Imported on first use because secrets are not available during deployment analysis.
      const adapter = await importAdapter(port).catch((error) => {
        logError(`Cannot load the adapter named by ${port.setting}: ${error.message}`);
        throw new Refusal('not_configured');
      });
      return pTimeout(Promise.resolve(adapter[method](...args)), {
        milliseconds: ADAPTER_TIMEOUT_MS,
      });
    };
  return Object.fromEntries(port.methods.map((method) => [method, createDelegate(method)]));
}
