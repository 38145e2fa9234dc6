import { onSchedule } from 'firebase-functions/scheduler';
import { FUNCTIONS_REGION } from '../domain/backend.js';
import {
  applyPendingSuspensions,
  purgeDeletedUsers,
  resumeAccountCancellations,
} from './accounts.js';
import { pollPayments, retryRefunds, sweepHolds } from './payments.js';
import {
  cancelOverdueRides,
  closeTimedOutTrips,
  refreshStaleRides,
  resumeStoppingSeries,
  sendFollowerAlerts,
  topUpDueSeries,
} from './rides.js';

const FREQUENT_JOBS = {
  sweepHolds,
  cancelOverdueRides,
  closeTimedOutTrips,
  resumeStoppingSeries,
  applyPendingSuspensions,
  resumeAccountCancellations,
  refreshStaleRides,
  sendFollowerAlerts,
};
// Scheduled separately, so that polling a slow processor delays no other job.
const PAYMENT_JOBS = { pollPayments, retryRefunds };
const HOURLY_JOBS = { topUpDueSeries, purgeDeletedUsers };

export const ALL_JOBS = { ...FREQUENT_JOBS, ...PAYMENT_JOBS, ...HOURLY_JOBS };

/** Runs each job as `job(context, now)`. A failed job does not prevent the following ones. */
export async function runJobs(context, jobs = ALL_JOBS) {
  const errors = [];
  for (const job of Object.values(jobs)) {
    await job(context, await context.clock.now()).catch((error) => errors.push(error));
  }
  if (errors.length > 0)
    throw new AggregateError(errors, errors.map(({ message }) => message).join('; '));
}

export function createScheduledJobs(context) {
  const scheduleJobs = (schedule, jobs) =>
    onSchedule({ region: FUNCTIONS_REGION, schedule, timeoutSeconds: 540 }, () =>
      runJobs(context, jobs),
    );
  return {
    frequentJobs: scheduleJobs('every 1 minutes', FREQUENT_JOBS),
    paymentJobs: scheduleJobs('every 1 minutes', PAYMENT_JOBS),
    hourlyJobs: scheduleJobs('every 60 minutes', HOURLY_JOBS),
  };
}
