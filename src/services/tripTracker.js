import { isValidPoint } from '../../functions/domain/geo.js';
import { TRIP } from '../../functions/domain/limits.js';
import { STORAGE_PREFIX } from '../config/storage';

const RIDE_ID_KEY = `${STORAGE_PREFIX}trackedRideId`;

// Android delivers a fix about every 5 s, sometimes early; iOS delivers one about every second.
const MIN_PING_GAP_MS = TRIP.pingIntervalMs - 500;

/** Turns location fixes into pings. Works with no screen mounted, so its state is in storage. */
export function createTripTracker({ locationUpdates, auth, trips, storage, clock }) {
  let lastPingTime = -Infinity;
  let isPingInFlight = false;

  async function stopTracking() {
    await storage.removeItem(RIDE_ID_KEY);
    await locationUpdates.stop();
  }

  async function sendPing({ lat, lng }) {
    const rideId = await storage.getItem(RIDE_ID_KEY);
    if (!rideId) return stopTracking();
    await auth.waitUntilRestored();
    await trips.savePing({ rideId, lat, lng, at: clock.now() });
  }

  async function handleFix(fix) {
    if (!isValidPoint(fix) || fix.accuracyM > TRIP.maxPingInaccuracyM) return;
    // Offline, a write stays pending; further pings would queue up and replay on reconnection.
    if (isPingInFlight || performance.now() - lastPingTime < MIN_PING_GAP_MS) return;
    lastPingTime = performance.now();
    isPingInFlight = true;
    try {
      await sendPing(fix);
    } catch (error) {
      if (error.code !== 'permission-denied') throw error;
      // The rules refuse pings once the trip has ended.
      await stopTracking();
    } finally {
      isPingInFlight = false;
    }
  }

  locationUpdates.setHandler(handleFix);

  return {
    async startTracking(rideId) {
      await storage.setItem(RIDE_ID_KEY, rideId);
      await locationUpdates.start();
    },
    stopTracking,
  };
}
