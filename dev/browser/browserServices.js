import { browserLocalPersistence } from 'firebase/auth';
import { createCoreServices } from '../../src/services/coreServices';
import { createFirebase } from '../../src/services/firebase/app';
import { connectEmulators, DEV_FIREBASE_OPTIONS } from '../connectEmulators';
import { DateTimeInput } from './DateTimeInput';
import { LeafletMap } from './LeafletMap';
import { createSimulatedDrive } from './simulatedDrive';
import { simulatedLocation } from './simulatedLocation';
import { simulatedTelephony } from './simulatedTelephony';

export function createDevServices() {
  const emulatorHost = window.location.hostname;
  const firebase = createFirebase(DEV_FIREBASE_OPTIONS, browserLocalPersistence);
  connectEmulators(firebase, emulatorHost);

  return {
    ...createCoreServices(firebase, createSimulatedDrive(firebase)),
    emulatorHost,
    contacts: {
      pickContact: async () => ({ name: 'Amma', phones: ['040 2345 6789', '098480 12345'] }),
    },
    location: simulatedLocation,
    telephony: simulatedTelephony,
    openUrl: (url) => window.open(url, '_blank', 'noopener'),
    linkPrefixes: [],
    MapView: LeafletMap,
    DateTimePicker: DateTimeInput,
  };
}
