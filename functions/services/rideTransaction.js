import { randomUUID } from 'node:crypto';
import AsyncLock from 'async-lock';
import { warn as logWarning } from 'firebase-functions/logger';
import { encodeRecord } from '../domain/datetimeFields.js';
import { Refusal } from '../domain/refusals.js';
import { RideAggregate } from '../domain/rideAggregate.js';
import {
  isBookingPaidAndActive,
  isRideActive,
  SEATED_BOOKING_STATUSES,
} from '../domain/statuses.js';
import { notifyUser } from './notifications.js';
import { getPingReference } from './pings.js';
import { readRecord, readRecords } from './records.js';
import { createRefund, processRefund } from './refunds.js';
import { unlockVehicle } from './vehicleLocks.js';

// Queues one instance's requests for a ride, which would otherwise abort each other's transactions.
// Correctness across instances comes from the transaction alone.
const rideLock = new AsyncLock();

async function readRideState({ db }, transaction, { rideId, bookingId }) {
  const ride = await readRecord(db.doc(`rides/${rideId}`), transaction);
  if (!ride) throw new Refusal('not_found');
  const seatedQuery = db
    .collection('bookings')
    .where('rideId', '==', rideId)
    .where('status', 'in', SEATED_BOOKING_STATUSES);
  const bookings =
    ride.seatsLeft < ride.seatsTotal ? await readRecords(seatedQuery, transaction) : [];
  if (bookingId && !bookings.some(({ id }) => id === bookingId)) {
    bookings.push(await readRecord(db.doc(`bookings/${bookingId}`), transaction));
  }
  return { ride, bookings };
}

const listPaidRiderIds = ({ bookings }) =>
  bookings.filter(isBookingPaidAndActive).map(({ riderId }) => riderId);

// Security rules cannot query, so they check for a document per paid rider under the ride.
function writeRiderAccess({ db }, transaction, before, after) {
  const riders = db.collection(`rides/${after.ride.id}/riders`);
  const previousIds = listPaidRiderIds(before);
  const currentIds = listPaidRiderIds(after);
  for (const riderId of currentIds.filter((id) => !previousIds.includes(id))) {
    transaction.set(riders.doc(riderId), {});
  }
  for (const riderId of previousIds.filter((id) => !currentIds.includes(id))) {
    transaction.delete(riders.doc(riderId));
  }
}

function writeChanges(context, transaction, before, after) {
  const writeIfChanged = (collection, previous, current) => {
    if (JSON.stringify(previous) === JSON.stringify(current)) return;
    transaction.set(context.db.doc(`${collection}/${current.id}`), encodeRecord(current));
  };
  writeIfChanged('rides', before.ride, after.ride);
  after.bookings.forEach((booking, index) =>
    writeIfChanged('bookings', before.bookings[index], booking),
  );
  writeRiderAccess(context, transaction, before, after);
  for (const refund of after.newRefunds) createRefund(context, transaction, refund, after.now);
  if (isRideActive(before.ride) && !isRideActive(after.ride)) {
    unlockVehicle(context, transaction, after.ride.vehicleId, after.ride.id);
  }
  if (before.ride.status === 'in_progress' && !isRideActive(after.ride)) {
    transaction.delete(getPingReference(context.db, after.ride.id));
    transaction.update(context.db.doc(`users/${after.ride.pilotId}`), { activeTrip: null });
  }
}

function runSideEffects(context, { newRefunds, notifications }) {
  return Promise.all([
    ...notifications.map(({ userId, message }) => notifyUser(context, userId, message)),
    ...newRefunds.map(({ id }) =>
      processRefund(context, id).catch((error) =>
        logWarning(`refundId=${id} is deferred to the retry job: ${error.message}`),
      ),
    ),
  ]);
}

/**
 * Calls `mutate({ aggregate, booking, transaction })` in a transaction and stores what it changed.
 * `booking` is the one with `target.bookingId`, if any. Adapters are called only after the commit.
 */
export async function updateRide(context, target, mutate) {
  async function applyMutation(transaction) {
    const [before, now] = await Promise.all([
      readRideState(context, transaction, target),
      context.clock.now(),
    ]);
    const after = new RideAggregate({ ...structuredClone(before), now, createId: randomUUID });
    const booking = after.bookings.find(({ id }) => id === target.bookingId);
    await mutate({ aggregate: after, booking, transaction });
    writeChanges(context, transaction, before, after);
    return after;
  }

  const aggregate = await rideLock.acquire(target.rideId, () =>
    context.db.runTransaction(applyMutation),
  );
  await runSideEffects(context, aggregate);
}

export const updateBooking = (context, { id, rideId }, mutate) =>
  updateRide(context, { rideId, bookingId: id }, mutate);

export function updateOwnRide(context, pilotId, rideId, mutate) {
  return updateRide(context, { rideId }, (scope) => {
    if (scope.aggregate.ride.pilotId !== pilotId) throw new Refusal('not_found');
    return mutate(scope);
  });
}
