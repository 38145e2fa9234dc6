/**
 * Notifier, phone half. The server's half, `send`, is in functions/ports/notifier.js.
 *
 * register(userId) → Promise<void>
 *   Binds this device to `userId`, replacing any earlier binding. `null` removes the binding.
 */
export function registerForPush(notifier, userId) {
  notifier
    ?.register(userId)
    .catch((error) => console.warn(`Push registration failed: ${error.message}`));
}
