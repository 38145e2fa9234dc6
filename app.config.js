const REQUIRED_SETTINGS = [
  'APP_ID',
  'FIREBASE_API_KEY',
  'FIREBASE_PROJECT_ID',
  'FIREBASE_APP_ID',
  'GOOGLE_MAPS_ANDROID_KEY',
  'GOOGLE_MAPS_IOS_KEY',
  'EAS_PROJECT_ID',
];

const settings = Object.fromEntries(
  Object.entries(process.env).filter(([name]) => REQUIRED_SETTINGS.includes(name)),
);
const missingNames = REQUIRED_SETTINGS.filter((name) => !settings[name]);
if (missingNames.length > 0) {
  throw new Error(`Missing environment variables: ${missingNames.join(', ')}. See .env.example.`);
}

const LOCATION_PURPOSE =
  'Veldam uses your location to set your pickup point, for SOS, and to show riders where you are during a trip you drive.';

module.exports = {
  name: 'Veldam',
  slug: 'veldam',
  scheme: 'veldam',
  version: require('./package.json').version,
  platforms: ['android', 'ios'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: { bundleIdentifier: settings.APP_ID },
  android: {
    package: settings.APP_ID,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: '#000000' },
    // AsyncStorage holds the session and the user's places.
    allowBackup: false,
    // expo-task-manager schedules persisted jobs, which Android refuses without this permission.
    permissions: ['android.permission.RECEIVE_BOOT_COMPLETED'],
    blockedPermissions: [
      'android.permission.WRITE_CONTACTS',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    'expo-font',
    '@react-native-community/datetimepicker',
    [
      'expo-splash-screen',
      { image: './assets/mark.png', imageWidth: 140, backgroundColor: '#000000' },
    ],
    [
      'react-native-maps',
      {
        androidGoogleMapsApiKey: settings.GOOGLE_MAPS_ANDROID_KEY,
        iosGoogleMapsApiKey: settings.GOOGLE_MAPS_IOS_KEY,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: LOCATION_PURPOSE,
        // Never requested, but App Store validation requires a text for every API that is linked.
        locationAlwaysAndWhenInUsePermission: LOCATION_PURPOSE,
        locationAlwaysPermission: LOCATION_PURPOSE,
        motionUsagePermission: 'Veldam does not read your motion activity.',
        isIosBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: 'Veldam uses the photos you choose for your profile and verification.',
        cameraPermission: 'Veldam uses the camera for your selfie and documents.',
        microphonePermission: false,
      },
    ],
    [
      'expo-contacts',
      { contactsPermission: 'Veldam reads only the contact you pick as an emergency contact.' },
    ],
  ],
  extra: {
    firebase: {
      apiKey: settings.FIREBASE_API_KEY,
      projectId: settings.FIREBASE_PROJECT_ID,
      appId: settings.FIREBASE_APP_ID,
    },
    eas: { projectId: settings.EAS_PROJECT_ID },
  },
};
