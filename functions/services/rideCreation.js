import { encodeRecord } from '../domain/datetimeFields.js';
import { getOfferRoute } from '../domain/offers.js';
import { projectMember } from '../domain/projections.js';
import { Refusal } from '../domain/refusals.js';
import { encodePolyline, estimateDurationMs, measureRouteKm } from '../domain/routes.js';
import { buildSearchFields } from '../domain/searchIndex.js';
import { ACTIVE_RIDE_STATUSES, isVerifiedPilot } from '../domain/statuses.js';
import { hasRecords, readRecord } from './records.js';
import { readActiveUser } from './users.js';
import { lockVehicle } from './vehicleLocks.js';

export async function readVerifiedPilotAndVehicle(context, transaction, { pilotId, vehicleId }) {
  const pilot = await readActiveUser(context, pilotId, transaction);
  if (!isVerifiedPilot(pilot)) throw new Refusal('pilot_not_verified');
  const vehicle = await readRecord(context.db.doc(`vehicles/${vehicleId}`), transaction);
  if (vehicle?.ownerId !== pilotId) throw new Refusal('not_found', { field: 'vehicleId' });
  if (!vehicle.verified) throw new Refusal('vehicle_not_verified', { field: 'vehicleId' });
  return { pilot, vehicle };
}

export function buildRide({ id, seriesId = null, offer, departAt, pilot, vehicle, now }) {
  const route = getOfferRoute(offer);
  const routeKm = measureRouteKm(route);
  return {
    id,
    seriesId,
    pilotId: pilot.id,
    // Denormalized so that a search reads no user document.
    pilot: projectMember(pilot),
    vehicleId: vehicle.id,
    vehicleType: vehicle.type,
    vehicleModel: vehicle.model,
    vehicleColour: vehicle.colour,
    plate: vehicle.plate,
    ...buildSearchFields(offer),
    fromLabel: offer.from.label,
    toLabel: offer.to.label,
    polyline: encodePolyline(route),
    routeKm,
    departAt,
    arriveAt: departAt + estimateDurationMs(routeKm),
    seatsTotal: offer.seats,
    seatsLeft: offer.seats,
    farePerSeat: offer.farePerSeat,
    genderPref: offer.genderPref,
    repeatDays: seriesId ? offer.repeatDays : null,
    status: 'open',
    hasPaidBookings: false,
    createdAt: now,
  };
}

function hasOverlappingRide({ db }, transaction, ride) {
  const query = db
    .collection('rides')
    .where('pilotId', '==', ride.pilotId)
    .where('status', 'in', ACTIVE_RIDE_STATUSES)
    .where('arriveAt', '>', new Date(ride.departAt))
    .where('departAt', '<', new Date(ride.arriveAt));
  return hasRecords(query, transaction);
}

/** Returns those of the unsaved `rides` that overlap a stored ride of the same pilot. */
export async function filterOverlappingRides(context, transaction, rides) {
  const overlaps = await Promise.all(
    rides.map((ride) => hasOverlappingRide(context, transaction, ride)),
  );
  return rides.filter((_ride, index) => overlaps[index]);
}

export function createRides(context, transaction, rides) {
  if (rides.length === 0) return;
  for (const ride of rides)
    transaction.create(context.db.doc(`rides/${ride.id}`), encodeRecord(ride));
  lockVehicle(
    context,
    transaction,
    rides[0].vehicleId,
    rides.map(({ id }) => id),
  );
}
