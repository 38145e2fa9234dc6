import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';
import { PORTS, PROJECT_ID } from './emulators';

export const DEV_FIREBASE_OPTIONS = { projectId: PROJECT_ID, apiKey: 'dev-api-key' };

export function connectEmulators({ auth, db, functions }, host) {
  connectAuthEmulator(auth, `http://${host}:${PORTS.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(db, host, PORTS.firestore);
  connectFunctionsEmulator(functions, host, PORTS.functions);
}
