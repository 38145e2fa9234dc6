import { DELETED_MEMBER, DELETED_USER_ID } from '../domain/projections.js';
import { cancelUpcomingTrips } from './accountCancellations.js';
import { iterateSnapshots } from './records.js';
import { getCodeReference } from './signIn.js';

/** Documents are deleted if any of the listed fields holds the user's id. */
const USER_FIELDS_BY_COLLECTION = {
  emergencyContacts: ['userId'],
  verificationImages: ['userId'],
  verificationDocs: ['userId'],
  reviews: ['userId'],
  series: ['pilotId'],
  vehicles: ['ownerId'],
  reports: ['reporterId', 'subjectId'],
  ratings: ['fromId', 'toId'],
  follows: ['followerId', 'followeeId'],
  sosEvents: ['userId'],
};

const REMOVED_PLACE = { label: 'Place removed' };

// A payment that settles late still needs its ride, so the ride is reduced instead of deleted.
const anonymizeRide = ({ id, status, departAt, seatsTotal, seatsLeft }) => ({
  id,
  pilotId: DELETED_USER_ID,
  status,
  departAt,
  seatsTotal,
  seatsLeft,
});

const anonymizePilotOfBooking = ({ ride }) => ({
  pilotId: DELETED_USER_ID,
  pilot: DELETED_MEMBER,
  plate: null,
  ride: {
    from: REMOVED_PLACE,
    to: REMOVED_PLACE,
    vehicle: { type: ride.vehicle.type, colour: '', model: 'Vehicle removed' },
  },
});

async function deleteAuthUser(auth, userId) {
  await auth.deleteUser(userId).catch((error) => {
    if (error.code !== 'auth/user-not-found') throw error;
  });
}

/**
 * Removes a user's personal data. The user document goes last, so an interrupted purge is resumed.
 */
export async function purgeUser(context, user) {
  const { db, auth } = context;
  async function visitDocuments(collection, field, visit) {
    for await (const snapshot of iterateSnapshots(
      db.collection(collection).where(field, '==', user.id),
      { pageSize: 20 },
    )) {
      await visit(snapshot.ref, snapshot.data());
    }
  }

  if (user.hasPendingCancellations) await cancelUpcomingTrips(context, user.id);
  await visitDocuments('bookings', 'riderId', (reference) =>
    reference.update({ riderId: DELETED_USER_ID, rider: DELETED_MEMBER }),
  );
  await visitDocuments('bookings', 'pilotId', (reference, booking) =>
    reference.update(anonymizePilotOfBooking(booking)),
  );
  await visitDocuments('rides', 'pilotId', (reference, ride) => reference.set(anonymizeRide(ride)));
  for (const [collection, fields] of Object.entries(USER_FIELDS_BY_COLLECTION)) {
    for (const field of fields)
      await visitDocuments(collection, field, (reference) => reference.delete());
  }
  await getCodeReference(context, user.phone).delete();
  await deleteAuthUser(auth, user.id);
  await db.doc(`users/${user.id}`).delete();
}
