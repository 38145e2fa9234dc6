import { cancelUpcomingTrips } from '../services/accountCancellations.js';
import { applySuspension } from '../services/moderation.js';
import { purgeUser } from '../services/purge.js';
import { processRecords } from './processRecords.js';

export function resumeAccountCancellations(context) {
  const query = context.db.collection('users').where('hasPendingCancellations', '==', true);
  return processRecords(query, ({ id }) => cancelUpcomingTrips(context, id));
}

export function purgeDeletedUsers(context, now) {
  const query = context.db.collection('users').where('purgeAt', '<=', new Date(now));
  return processRecords(query, (user) => purgeUser(context, user));
}

export function applyPendingSuspensions(context) {
  const query = context.db.collection('users').where('isSuspensionPending', '==', true);
  return processRecords(query, ({ id }) => applySuspension(context, id));
}
