import { assertTripInArea } from '../domain/area/index.js';
import { assertValidOffer, describeOverlap } from '../domain/offers.js';
import { Refusal } from '../domain/refusals.js';
import { listDepartures } from '../domain/schedules.js';
import { deriveId, readRecord } from './records.js';
import {
  buildRide,
  createRides,
  filterOverlappingRides,
  readVerifiedPilotAndVehicle,
} from './rideCreation.js';
import { buildSeriesRide, createSeries } from './series.js';

/** `offerId` is the id of the ride, or of the series if the offer repeats. */
async function findPublishedRideIds({ db }, transaction, offerId) {
  const [ride, series] = await Promise.all([
    readRecord(db.doc(`rides/${offerId}`), transaction),
    readRecord(db.doc(`series/${offerId}`), transaction),
  ]);
  return ride ? [ride.id] : series?.initialRideIds;
}

function buildOfferRides(offerId, { offer, pilot, vehicle, now }) {
  if (offer.repeatDays.length === 0) {
    return [buildRide({ id: offerId, offer, departAt: offer.departAt, pilot, vehicle, now })];
  }
  const departures = listDepartures(offer.departAt, offer.repeatDays, now);
  if (departures.length === 0) throw new Refusal('no_repeat_date', { field: 'repeatDays' });
  return departures.map((departAt) =>
    buildSeriesRide({ seriesId: offerId, offer, departAt, pilot, vehicle, now }),
  );
}

async function assertNoOverlap(context, transaction, rides) {
  const [overlappingRide] = await filterOverlappingRides(context, transaction, rides);
  if (overlappingRide) {
    const message = describeOverlap(overlappingRide);
    throw new Refusal('ride_overlaps', { field: 'departAt', message });
  }
}

export async function publishRide(context, { user, input: { requestId, ...offer } }) {
  assertTripInArea(offer);
  const now = await context.clock.now();
  const offerId = deriveId('offer', user.id, requestId);

  const rideIds = await context.db.runTransaction(async (transaction) => {
    const publishedRideIds = await findPublishedRideIds(context, transaction, offerId);
    if (publishedRideIds) return publishedRideIds;

    const { pilot, vehicle } = await readVerifiedPilotAndVehicle(context, transaction, {
      pilotId: user.id,
      vehicleId: offer.vehicleId,
    });
    assertValidOffer(offer, vehicle, now);
    const rides = buildOfferRides(offerId, { offer, pilot, vehicle, now });
    await assertNoOverlap(context, transaction, rides);

    // Followers are alerted once per offer, not once per date.
    rides[0].isAlertPending = true;
    createRides(context, transaction, rides);
    if (offer.repeatDays.length > 0) createSeries(context, transaction, { offer, rides });
    return rides.map(({ id }) => id);
  });
  return { rideIds };
}
