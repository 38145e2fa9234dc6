import { STORAGE_PREFIX } from '../config/storage';

const OFFSET_KEY = `${STORAGE_PREFIX}clockOffsetMs`;

// Smaller differences are indistinguishable from network latency.
const MIN_OFFSET_MS = 5000;

/** The phone's clock, corrected by the server time that each callable returns. */
export function createClock(storage) {
  let offsetMs = null;
  // Stored, because reopening into Live trip calls no callable.
  storage.getItem(OFFSET_KEY).then((storedOffsetMs) => {
    offsetMs ??= Number(storedOffsetMs);
  });

  return {
    now: () => Date.now() + (offsetMs ?? 0),
    /** `serverNow` was read between `requestedAt`, on the phone's clock, and now. */
    syncWithServer(serverNow, requestedAt) {
      // Android delays a response until the app returns to the foreground.
      if (Date.now() - requestedAt > MIN_OFFSET_MS) return;
      const measuredOffsetMs = serverNow - Date.now();
      offsetMs = Math.abs(measuredOffsetMs) < MIN_OFFSET_MS ? 0 : measuredOffsetMs;
      storage.setItem(OFFSET_KEY, String(offsetMs));
    },
  };
}
