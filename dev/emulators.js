import firebaseConfig from '../firebase.dev.json' with { type: 'json' };
import { FUNCTIONS_REGION } from '../functions/domain/backend.js';

const { auth, firestore, functions, hub } = firebaseConfig.emulators;

export const PROJECT_ID = 'demo-veldam';
export const LOOPBACK_HOST = '127.0.0.1';
export const PORTS = {
  auth: auth.port,
  firestore: firestore.port,
  functions: functions.port,
  hub: hub.port,
  app: 8081,
};
export const APP_URL = `http://localhost:${PORTS.app}`;

export const buildFunctionsUrl = (host = LOOPBACK_HOST) =>
  `http://${host}:${PORTS.functions}/${PROJECT_ID}/${FUNCTIONS_REGION}`;

/** Points every tool at the emulators and disables its network probes. */
export const EMULATOR_ENVIRONMENT = {
  FIRESTORE_EMULATOR_HOST: `${LOOPBACK_HOST}:${PORTS.firestore}`,
  FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK_HOST}:${PORTS.auth}`,
  METADATA_SERVER_DETECTION: 'none',
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  NO_UPDATE_NOTIFIER: '1',
};
