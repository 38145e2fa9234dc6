import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';
import { createApp } from '../src/App';
import { addDevPanel } from './panel/DevPanel';

// Each module throws when it is evaluated on the other platform, so only one is required.
const { createDevServices } =
  Platform.OS === 'web' ? require('./browser/browserServices') : require('./phoneServices');

const services = createDevServices();

registerRootComponent(addDevPanel(createApp(services), services));
