import { releaseExpiredHolds } from '../services/bookings.js';
import { processRefund } from '../services/refunds.js';
import { pollPayment } from '../services/settlement.js';
import { processRecords } from './processRecords.js';

export function sweepHolds(context, now) {
  const query = context.db
    .collection('bookings')
    .where('status', '==', 'pending_payment')
    .where('holdExpiresAt', '<=', new Date(now));
  return processRecords(query, ({ rideId }) => releaseExpiredHolds(context, rideId));
}

export function pollPayments(context, now) {
  const query = context.db.collection('payments').where('nextCheckAt', '<', new Date(now));
  return processRecords(query, (payment) => pollPayment(context, payment, now));
}

export function retryRefunds(context, now) {
  const query = context.db.collection('refunds').where('nextCheckAt', '<=', new Date(now));
  return processRecords(query, ({ id }) => processRefund(context, id));
}
