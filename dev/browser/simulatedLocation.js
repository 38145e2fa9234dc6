import { PLACES } from '../seed/places.js';

export const POSITION_STORAGE_KEY = 'veldam-dev/position';

const PRESETS = [
  PLACES.ameerpet,
  PLACES.kukatpally,
  PLACES.benzCircle,
  PLACES.mvpColony,
  PLACES.bengaluru,
  { ...PLACES.yanam, label: 'Inexact fix at the border', accuracyM: 3000 },
  { label: 'Permission denied', isDenied: true },
  { label: 'No fix', isUnresponsive: true },
];

const readPosition = () => JSON.parse(localStorage.getItem(POSITION_STORAGE_KEY)) ?? PRESETS[0];

export const simulatedLocation = {
  requestPermission: async () => !readPosition().isDenied,
  isPrecise: async () => true,
  getFix() {
    const { lat, lng, accuracyM = 15, isUnresponsive } = readPosition();
    return isUnresponsive ? new Promise(() => {}) : Promise.resolve({ lat, lng, accuracyM });
  },

  presets: PRESETS,
  setPosition(position) {
    localStorage.setItem(POSITION_STORAGE_KEY, JSON.stringify(position));
    window.location.reload();
  },
};
