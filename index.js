import { registerRootComponent } from 'expo';
import { createApp } from './src/App';
import { getFirebaseOptions } from './src/config/settings';
import { createPhoneFirebase, createPhoneServices } from './src/services/phoneServices';

const services = createPhoneServices({ firebase: createPhoneFirebase(getFirebaseOptions()) });

registerRootComponent(createApp(services));
