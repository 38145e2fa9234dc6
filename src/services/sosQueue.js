import { STORAGE_PREFIX } from '../config/storage';

/** Keeps each SOS event on the device until Firestore acknowledges it. Resending one is a no-op. */
export function createSosQueue({ storage, trips }) {
  const getKeyPrefix = (userId) => `${STORAGE_PREFIX}sos/${userId}/`;
  const getKey = (event) => getKeyPrefix(event.userId) + event.id;
  const logFailure = (error) => console.warn(`SOS queue operation failed: ${error.message}`);

  async function sendEvent(event) {
    await trips.saveSosEvent(event);
    await storage.removeItem(getKey(event));
  }

  return {
    async enqueueEvent(event) {
      // A full disk must not prevent the send.
      await storage.setItem(getKey(event), JSON.stringify(event)).catch(logFailure);
      await sendEvent(event).catch(logFailure);
    },
    async flushEvents(userId) {
      const keys = (await storage.getAllKeys()).filter((key) =>
        key.startsWith(getKeyPrefix(userId)),
      );
      const events = await Promise.all(
        keys.map(async (key) => JSON.parse(await storage.getItem(key))),
      );
      await Promise.all(events.filter(Boolean).map((event) => sendEvent(event).catch(logFailure)));
    },
  };
}
