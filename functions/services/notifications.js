import { warn as logWarning } from 'firebase-functions/logger';
import { readRecord } from './records.js';

const logFailure = (userId, error) =>
  logWarning(`Notification failed for userId=${userId}: ${error.message}`);

/** Sends `message` to a loaded `user`, unless they disabled its category. Never rejects. */
export async function sendNotification({ notifier }, user, message) {
  try {
    if (user?.status === 'active' && user.notifications[message.category]) {
      await notifier.send(user.id, message);
    }
  } catch (error) {
    logFailure(user.id, error);
  }
}

/** Reads the user, then calls `sendNotification`. Never rejects. */
export async function notifyUser(context, userId, message) {
  try {
    await sendNotification(context, await readRecord(context.db.doc(`users/${userId}`)), message);
  } catch (error) {
    logFailure(userId, error);
  }
}
