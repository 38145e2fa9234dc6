import { encodeRecord } from '../domain/datetimeFields.js';
import { DAY_MS } from '../domain/limits.js';
import { findNextDeparture } from '../domain/schedules.js';
import { formatIsoDate } from '../domain/time.js';
import { deriveId } from './records.js';
import { buildRide } from './rideCreation.js';
import { lockVehicle } from './vehicleLocks.js';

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
