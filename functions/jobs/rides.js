import { SCHEDULE, TRIP } from '../domain/limits.js';
import { UNSTARTED_RIDE_STATUSES } from '../domain/statuses.js';
import { cancelUnstartedRide } from '../services/cancellations.js';
import { alertFollowers } from '../services/network.js';
import { refreshPilotRides } from '../services/ratings.js';
import { terminateSeries, topUpSeries } from '../services/series.js';
import { closeTripIfTimedOut } from '../services/trips.js';
import { processRecords } from './processRecords.js';

export function cancelOverdueRides(context, now) {
  const query = context.db
    .collection('rides')
    .where('status', 'in', UNSTARTED_RIDE_STATUSES)
    .where('departAt', '<=', new Date(now - TRIP.startTimeoutMs));
  return processRecords(query, ({ id }) =>
    cancelUnstartedRide(context, id, { reason: 'not_started' }),
  );
}

export function topUpDueSeries(context, now) {
  const query = context.db
    .collection('series')
    .where('status', '==', 'active')
    .where('nextDepartAt', '<=', new Date(now + SCHEDULE.horizonMs));
  return processRecords(query, (series) => topUpSeries(context, series));
}

export function resumeStoppingSeries(context) {
  const query = context.db.collection('series').where('status', '==', 'stopping');
  return processRecords(query, ({ id, pilotId }) =>
    terminateSeries(context, id, { reason: 'pilot_cancelled', actorId: pilotId }),
  );
}

export function closeTimedOutTrips(context, now) {
  const query = context.db
    .collection('rides')
    .where('status', '==', 'in_progress')
    .where('pingDeadlineAt', '<=', new Date(now));
  return processRecords(query, ({ id }) => closeTripIfTimedOut(context, id));
}

export function sendFollowerAlerts(context) {
  const query = context.db.collection('rides').where('isAlertPending', '==', true);
  return processRecords(query, ({ id }) => alertFollowers(context, id));
}

export function refreshStaleRides(context) {
  const query = context.db.collection('users').where('hasStaleRides', '==', true);
  return processRecords(query, ({ id }) => refreshPilotRides(context, id));
}
