import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import * as SplashScreen from 'expo-splash-screen';
import { createClock } from './clock';
import { createAccountRepository } from './firebase/accountRepository';
import { createAuthService } from './firebase/auth';
import { createFunctionCaller } from './firebase/callables';
import { reconnectWhenOnline } from './firebase/connection';
import { createRideRepository } from './firebase/rideRepository';
import { createTripRepository } from './firebase/tripRepository';
import { createVehicleRepository } from './firebase/vehicleRepository';
import { createVerificationRepository } from './firebase/verificationRepository';
import { keepScreenAwake } from './keepAwake';
import { network } from './network';
import { photos } from './photos';
import { createSosQueue } from './sosQueue';
import { createTripTracker } from './tripTracker';

/** The services that do not depend on a phone-only native module. */
export function createCoreServices(firebase, locationUpdates) {
  const { db, functions } = firebase;
  const storage = AsyncStorage;
  const clock = createClock(storage);
  const auth = createAuthService(firebase.auth);
  const trips = createTripRepository(db);
  reconnectWhenOnline(db, network);

  return {
    auth,
    callFunction: createFunctionCaller(functions, clock),
    accounts: createAccountRepository(db),
    rides: createRideRepository(db),
    vehicles: createVehicleRepository(db),
    verification: createVerificationRepository(db),
    trips,
    tripTracker: createTripTracker({ locationUpdates, auth, trips, storage, clock }),
    sosQueue: createSosQueue({ storage, trips }),
    keepScreenAwake,
    clock,
    createId: randomUUID,
    network,
    photos,
    splashScreen: SplashScreen,
    storage,
  };
}
