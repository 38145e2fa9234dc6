import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import * as SplashScreen from 'expo-splash-screen';
import { createClock } from './clock';
import { createAccountRepository } from './firebase/accountRepository';
import { createAuthService } from './firebase/auth';
import { createFunctionCaller } from './firebase/callables';
import { createRideRepository } from './firebase/rideRepository';
import { createVehicleRepository } from './firebase/vehicleRepository';
import { createVerificationRepository } from './firebase/verificationRepository';
import { network } from './network';
import { photos } from './photos';

/** The services that do not depend on a phone-only native module. */
export function createCoreServices({ auth, db, functions }) {
  const clock = createClock();
  return {
    auth: createAuthService(auth),
    callFunction: createFunctionCaller(functions, clock),
    accounts: createAccountRepository(db),
    rides: createRideRepository(db),
    vehicles: createVehicleRepository(db),
    verification: createVerificationRepository(db),
    clock,
    createId: randomUUID,
    network,
    photos,
    splashScreen: SplashScreen,
    storage: AsyncStorage,
  };
}
