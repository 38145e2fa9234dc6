import {
  collection,
  doc,
  documentId,
  limit,
  orderBy,
  query,
  startAfter,
  where,
} from 'firebase/firestore';
import {
  ACTIVE_BOOKING_STATUSES,
  ACTIVE_RIDE_STATUSES,
} from '../../../functions/domain/statuses.js';
import { watchDocument, watchQuery } from './listeners';

/** Limits `baseQuery` to the `size` latest departures before `cursor`. */
function queryPage(baseQuery, { cursor, size }) {
  const page = query(
    baseQuery,
    orderBy('departAt', 'desc'),
    orderBy(documentId(), 'desc'),
    limit(size),
  );
  return cursor ? query(page, startAfter(new Date(cursor.departAt), cursor.id)) : page;
}

export function createRideRepository(db) {
  const queryRiderBookings = (userId, statuses) =>
    query(
      collection(db, 'bookings'),
      where('riderId', '==', userId),
      where('status', 'in', statuses),
    );
  const queryPilotRides = (userId, statuses) =>
    query(collection(db, 'rides'), where('pilotId', '==', userId), where('status', 'in', statuses));

  return {
    watchBooking: (bookingId, observer) => watchDocument(doc(db, 'bookings', bookingId), observer),
    watchUpcomingBookings: (userId, observer) =>
      watchQuery(
        query(queryRiderBookings(userId, ACTIVE_BOOKING_STATUSES), orderBy('departAt')),
        observer,
      ),
    watchBookingPage: (userId, page, observer) =>
      watchQuery(
        queryPage(query(collection(db, 'bookings'), where('riderId', '==', userId)), page),
        observer,
      ),
    watchPastRidePage: (userId, page, observer) =>
      watchQuery(queryPage(queryPilotRides(userId, ['completed', 'cancelled']), page), observer),
    watchOfferedRides: (userId, observer) =>
      watchQuery(
        query(queryPilotRides(userId, ACTIVE_RIDE_STATUSES), orderBy('departAt')),
        observer,
      ),
    watchRideBookings: (userId, rideId, observer) =>
      watchQuery(
        query(
          collection(db, 'bookings'),
          where('pilotId', '==', userId),
          where('rideId', '==', rideId),
        ),
        observer,
      ),
  };
}
