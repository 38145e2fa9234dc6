import { encodeRecord } from '../domain/datetimeFields.js';
import { RATING } from '../domain/limits.js';
import { projectMember } from '../domain/projections.js';
import { getBookingRole, getRatingRefusal } from '../domain/ratings.js';
import { throwIfRefused } from '../domain/refusals.js';
import { getOtherPartyId, UNSTARTED_RIDE_STATUSES } from '../domain/statuses.js';
import { readOwnBooking } from './bookings.js';
import { deriveId, readRecord, readRecords } from './records.js';

async function reachesFlagThreshold({ db }, transaction, { toId, stars, createdAt }) {
  if (stars !== 1) return false;
  const requiredCount = RATING.flagOneStarCount - 1;
  const query = db
    .collection('ratings')
    .where('toId', '==', toId)
    .where('stars', '==', 1)
    .where('createdAt', '>=', new Date(createdAt - RATING.flagWindowMs))
    .limit(requiredCount);
  return (await readRecords(query, transaction)).length === requiredCount;
}

function computeRatingFields(user, stars) {
  const ratingCount = user.ratingCount + 1;
  const fields = {
    ratingCount,
    ratingAvg: (user.ratingAvg * user.ratingCount + stars) / ratingCount,
  };
  const isVisibleChange =
    projectMember({ ...user, ...fields }).rating !== projectMember(user).rating;
  return isVisibleChange && user.roles.includes('pilot')
    ? { ...fields, hasStaleRides: true }
    : fields;
}

export async function rateBooking(context, { user, input }) {
  const { db, clock } = context;
  const toId = getOtherPartyId(await readOwnBooking(context, user.id, input.bookingId), user.id);
  const now = await clock.now();
  const rating = {
    ...input,
    id: deriveId('rating', input.bookingId, user.id),
    fromId: user.id,
    toId,
    createdAt: now,
  };
  const bookingReference = db.doc(`bookings/${input.bookingId}`);
  const userReference = db.doc(`users/${toId}`);

  await db.runTransaction(async (transaction) => {
    const booking = await readRecord(bookingReference, transaction);
    throwIfRefused(getRatingRefusal(booking, user.id, now));
    const userChanges = computeRatingFields(
      await readRecord(userReference, transaction),
      rating.stars,
    );
    if (await reachesFlagThreshold(context, transaction, rating)) userChanges.flaggedAt = now;

    transaction.create(db.doc(`ratings/${rating.id}`), encodeRecord(rating));
    transaction.update(bookingReference, {
      ratedBy: [...booking.ratedBy, getBookingRole(booking, user.id)],
    });
    transaction.update(userReference, encodeRecord(userChanges));
  });
}

/** Copies a pilot's current projection to their unstarted rides, where search reads it. */
export function refreshPilotRides({ db }, pilotId) {
  const userReference = db.doc(`users/${pilotId}`);
  const rideQuery = db
    .collection('rides')
    .where('pilotId', '==', pilotId)
    .where('status', 'in', UNSTARTED_RIDE_STATUSES);
  return db.runTransaction(async (transaction) => {
    const pilot = projectMember(await readRecord(userReference, transaction));
    for (const { ref } of (await transaction.get(rideQuery)).docs)
      transaction.update(ref, { pilot });
    transaction.update(userReference, { hasStaleRides: false });
  });
}
