import { warn as logWarning } from 'firebase-functions/logger';
import { readRecord } from './records.js';

/** Sends `message` unless the user disabled its category. Never rejects. */
export async function notifyUser({ db, notifier }, userId, message) {
  try {
    const user = await readRecord(db.doc(`users/${userId}`));
    if (user?.status === 'active' && user.notifications[message.category]) {
      await notifier.send(userId, message);
    }
  } catch (error) {
    logWarning(`Notification failed for userId=${userId}: ${error.message}`);
  }
}
