import AsyncStorage from '@react-native-async-storage/async-storage';
import DateTimePicker from '@react-native-community/datetimepicker';
import * as Linking from 'expo-linking';

import { getReactNativePersistence } from 'firebase/auth';
import { APP_LINK_PREFIX } from '../../functions/domain/backend.js';
import { contacts } from './contacts';
import { createCoreServices } from './coreServices';
import { createFirebase } from './firebase/app';
import { GoogleMap } from './GoogleMap';
import { location } from './location';
import { locationUpdates } from './locationUpdates';
import { telephony } from './telephony';

export const createPhoneFirebase = (options) =>
  createFirebase(options, getReactNativePersistence(AsyncStorage));

/** `notifier` is the operator's push adapter (see notifier.js). */
export function createPhoneServices({ firebase, notifier }) {
  return {
    ...createCoreServices(firebase, locationUpdates),
    notifier,
    contacts,
    location,
    telephony,
    openUrl: Linking.openURL,
    linkPrefixes: [APP_LINK_PREFIX],
    MapView: GoogleMap,
    DateTimePicker,
  };
}
