import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { createSharedClock } from '../test/fakes/clock.js';
import { createFakeNotifier, createFakeSmsSender } from '../test/fakes/outbox.js';
import { createFakePayments } from '../test/fakes/payments.js';
import { buildFunctionsUrl, EMULATOR_ENVIRONMENT, PROJECT_ID } from './emulators.js';

/** The server's dependencies: the emulators and the fakes. */
export function createDevContext(projectId = PROJECT_ID) {
  Object.assign(process.env, EMULATOR_ENVIRONMENT);
  const app = initializeApp({ projectId }, projectId);
  // A separate client, so that the benchmark can exclude the fakes' reads and writes.
  const fakeDb = getFirestore(initializeApp({ projectId }, `${projectId}-fakes`));
  const functionsUrl = buildFunctionsUrl(process.env.DEV_LAN_HOST);
  return {
    db: getFirestore(app),
    auth: getAuth(app),
    clock: createSharedClock(fakeDb),
    smsSender: createFakeSmsSender(fakeDb),
    notifier: createFakeNotifier(fakeDb),
    payments: createFakePayments(fakeDb, `${functionsUrl}/devCheckout`),
    getCodeHashKey: () => 'dev-code-hash-key',
    getFunctionsUrl: () => functionsUrl,
  };
}
