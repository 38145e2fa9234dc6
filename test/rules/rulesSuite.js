import { readFileSync } from 'node:fs';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { setLogLevel } from 'firebase/firestore';
import { LOOPBACK_HOST, PORTS, PROJECT_ID } from '../../dev/emulators.js';

export const ACTIVE_USER = {
  name: 'Sai',
  status: 'active',
  roles: ['rider'],
  verification: 'none',
};

export const DOCUMENT_ID = '11111111-1111-4111-8111-111111111111';
export const UNVERIFIED_VEHICLE = {
  ownerId: 'owner',
  type: 'car',
  model: 'Swift',
  colour: 'White',
  plate: 'TS 09 EA 1234',
  seats: 4,
  verified: false,
  review: null,
  lockedBy: [],
};

const USERS = {
  'users/owner': ACTIVE_USER,
  'users/member': ACTIVE_USER,
  'users/verifier': { ...ACTIVE_USER, roles: ['rider', 'verifier'] },
  'users/suspended': { ...ACTIVE_USER, status: 'suspended' },
};

/** Resolves to whether the rules allow the request. */
export async function isAllowed(request) {
  try {
    await request;
    return true;
  } catch (error) {
    if (error.code !== 'permission-denied') throw error;
    return false;
  }
}

export function setUpRules() {
  let environment;
  const clients = {};

  const suite = {
    getClient(userId) {
      const createContext = () =>
        userId === 'signedOut'
          ? environment.unauthenticatedContext()
          : environment.authenticatedContext(userId);
      clients[userId] ??= createContext().firestore();
      return clients[userId];
    },
    /** Writes documents by path, bypassing the rules. A null value deletes the document. */
    seedDocuments: (documents) =>
      environment.withSecurityRulesDisabled(async (context) => {
        const db = context.firestore();
        await Promise.all(
          Object.entries(documents).map(([path, data]) =>
            data ? db.doc(path).set(data) : db.doc(path).delete(),
          ),
        );
      }),
  };

  beforeAll(async () => {
    setLogLevel('silent');
    environment = await initializeTestEnvironment({
      projectId: `${PROJECT_ID}-rules-${process.env.JEST_WORKER_ID}`,
      firestore: {
        host: LOOPBACK_HOST,
        port: PORTS.firestore,
        rules: readFileSync('firestore.rules', 'utf8'),
      },
    });
  });
  beforeEach(async () => {
    await environment.clearFirestore();
    await suite.seedDocuments(USERS);
  });
  afterAll(() => environment.cleanup());
  return suite;
}
