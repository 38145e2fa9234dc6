import Constants from 'expo-constants';
import { createPhoneFirebase, createPhoneServices } from '../src/services/phoneServices';
import { connectEmulators, DEV_FIREBASE_OPTIONS } from './connectEmulators';

export function createDevServices() {
  const [emulatorHost] = Constants.expoConfig.hostUri.split(':');
  const firebase = createPhoneFirebase(DEV_FIREBASE_OPTIONS);
  connectEmulators(firebase, emulatorHost);
  return { ...createPhoneServices({ firebase }), emulatorHost };
}
