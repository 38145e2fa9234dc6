/**
 * Notifier, server half. The phone's half, `register`, is in src/services/notifier.js.
 *
 * send(userId, { category, title, body }) → void
 *   Delivers to every device registered for `userId`. Resolves if there is none.
 */
export const NOTIFIER_PORT = { setting: 'NOTIFIER_MODULE', methods: ['send'] };
