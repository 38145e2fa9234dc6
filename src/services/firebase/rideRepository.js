import { collection, doc, orderBy, query, where } from 'firebase/firestore';
import {
  ACTIVE_BOOKING_STATUSES,
  ACTIVE_RIDE_STATUSES,
} from '../../../functions/domain/statuses.js';
import { watchDocument, watchQuery } from './listeners';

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
