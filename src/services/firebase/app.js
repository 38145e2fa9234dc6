import { initializeApp } from 'firebase/app';
import { initializeAuth } from 'firebase/auth';
import { getFirestore } from 'firebase/firestore';
import { getFunctions } from 'firebase/functions';
import { FUNCTIONS_REGION } from '../../../functions/domain/backend.js';

export function createFirebase(options, authPersistence) {
  const app = initializeApp(options);
  return {
    auth: initializeAuth(app, { persistence: authPersistence }),
    db: getFirestore(app),
    functions: getFunctions(app, FUNCTIONS_REGION),
  };
}
