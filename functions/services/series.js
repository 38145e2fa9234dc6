import { checkTrip } from '../domain/area/index.js';
import { encodeRecord } from '../domain/datetimeFields.js';
import { DAY_MS } from '../domain/limits.js';
import { buildSeriesStoppedMessage, buildSkippedRideMessage } from '../domain/notifications.js';
import { Refusal } from '../domain/refusals.js';
import { findNextDeparture, listDepartures } from '../domain/schedules.js';
import { UNSTARTED_RIDE_STATUSES } from '../domain/statuses.js';
import { formatIsoDate } from '../domain/time.js';
import { cancelUnstartedRide } from './cancellations.js';
import { notifyUser } from './notifications.js';
import { deriveId, readRecord, readRecords } from './records.js';
import {
  buildRide,
  createRides,
  filterOverlappingRides,
  readVerifiedPilotAndVehicle,
} from './rideCreation.js';
import { lockVehicle, unlockVehicle } from './vehicleLocks.js';

export const buildSeriesRide = (fields) =>
  buildRide({ ...fields, id: deriveId('ride', fields.seriesId, formatIsoDate(fields.departAt)) });

export function createSeries(context, transaction, { offer, rides }) {
  const { seriesId, pilotId, departAt } = rides.at(-1);
  const series = {
    id: seriesId,
    pilotId,
    offer,
    status: 'active',
    initialRideIds: rides.map(({ id }) => id),
    // Only moves forward, so a cancelled date is never created again.
    nextDepartAt: findNextDeparture(departAt + DAY_MS, offer.repeatDays),
  };
  transaction.create(context.db.doc(`series/${seriesId}`), encodeRecord(series));
  lockVehicle(context, transaction, offer.vehicleId, [seriesId]);
}

function markStopped(context, transaction, series) {
  transaction.update(context.db.doc(`series/${series.id}`), { status: 'stopped' });
  unlockVehicle(context, transaction, series.offer.vehicleId, series.id);
}

/** Returns the rides that were skipped because they overlap another offer. */
async function createDueRides(context, transaction, series, now) {
  const { id: seriesId, pilotId, offer } = series;
  const departures = listDepartures(series.nextDepartAt, offer.repeatDays, now);
  if (departures.length === 0) return [];

  const { pilot, vehicle } = await readVerifiedPilotAndVehicle(context, transaction, {
    pilotId,
    vehicleId: offer.vehicleId,
  });
  const rides = departures.map((departAt) =>
    buildSeriesRide({ seriesId, offer, departAt, pilot, vehicle, now }),
  );
  const skippedRides = await filterOverlappingRides(context, transaction, rides);
  createRides(
    context,
    transaction,
    rides.filter((ride) => !skippedRides.includes(ride)),
  );
  const nextDepartAt = findNextDeparture(departures.at(-1) + DAY_MS, offer.repeatDays);
  transaction.update(context.db.doc(`series/${seriesId}`), encodeRecord({ nextDepartAt }));
  return skippedRides;
}

/** Creates the rides of a series that have entered the 14-day horizon. Idempotent. */
export async function topUpSeries(context, { id, pilotId }) {
  const now = await context.clock.now();
  const messages = await context.db.runTransaction(async (transaction) => {
    const series = await readRecord(context.db.doc(`series/${id}`), transaction);
    if (series.status !== 'active') return [];
    if (checkTrip(series.offer).status !== 'inside') {
      // Existing rides are left alone, so that their paid bookings are honoured.
      markStopped(context, transaction, series);
      return [buildSeriesStoppedMessage(series.offer)];
    }
    const skippedRides = await createDueRides(context, transaction, series, now);
    return skippedRides.map(buildSkippedRideMessage);
  });
  await Promise.all(messages.map((message) => notifyUser(context, pilotId, message)));
}

/** Stops a series and cancels its unstarted rides. A job resumes any series left in 'stopping'. */
export async function terminateSeries(context, seriesId, cause) {
  const { db } = context;
  const seriesReference = db.doc(`series/${seriesId}`);
  const runIfStatus = (status, write) =>
    db.runTransaction(async (transaction) => {
      const series = await readRecord(seriesReference, transaction);
      if (series.status === status) write(transaction, series);
    });

  await runIfStatus('active', (transaction) =>
    transaction.update(seriesReference, { status: 'stopping' }),
  );
  const rideQuery = db
    .collection('rides')
    .where('seriesId', '==', seriesId)
    .where('status', 'in', UNSTARTED_RIDE_STATUSES);
  for (const ride of await readRecords(rideQuery))
    await cancelUnstartedRide(context, ride.id, cause);
  await runIfStatus('stopping', (transaction, series) => markStopped(context, transaction, series));
}

export async function stopSeries(context, { user, input: { seriesId } }) {
  const series = await readRecord(context.db.doc(`series/${seriesId}`));
  if (series?.pilotId !== user.id) throw new Refusal('not_found');
  await terminateSeries(context, seriesId, { reason: 'pilot_cancelled', actorId: user.id });
}
