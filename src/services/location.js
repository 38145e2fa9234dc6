import * as Location from 'expo-location';

export const toFix = ({ coords }) => ({
  lat: coords.latitude,
  lng: coords.longitude,
  accuracyM: coords.accuracy,
});

export const location = {
  async requestPermission({ canPrompt }) {
    const { granted } = canPrompt
      ? await Location.requestForegroundPermissionsAsync()
      : await Location.getForegroundPermissionsAsync();
    return granted;
  },
  async isPrecise() {
    const { android, ios } = await Location.getForegroundPermissionsAsync();
    const isApproximate = android?.accuracy === 'coarse' || ios?.accuracy === 'reduced';
    return !isApproximate && Location.hasServicesEnabledAsync();
  },
  async getFix({ canPrompt }) {
    const options = { accuracy: Location.Accuracy.High, mayShowUserSettingsDialog: canPrompt };
    return toFix(await Location.getCurrentPositionAsync(options));
  },
};
