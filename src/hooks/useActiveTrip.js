import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { isBookingOnTrip } from '../../functions/domain/statuses.js';
import { useGetContactsQuery } from '../store/api/account';
import { useGetUpcomingBookingsQuery } from '../store/api/bookings';
import { useForegroundCount } from './useForegroundCount';
import { useServices } from './useServices';
import { useProfile } from './useSession';

/** `rideId` is the trip that the user is driving; `bookingId` the one they are riding. */
export function useActiveTripIds() {
  const { activeTrip } = useProfile();
  const { data: bookings } = useGetUpcomingBookingsQuery();
  return { rideId: activeTrip?.rideId, bookingId: bookings?.find(isBookingOnTrip)?.id };
}

/**
 * Opens Live trip when a trip starts or the app reopens during one, and runs the pilot's tracking.
 */
export function useActiveTrip() {
  const navigation = useNavigation();
  const { tripTracker } = useServices();
  const { rideId, bookingId } = useActiveTripIds();
  // Android refuses to start tracking from the background, so each return tries again.
  const foregroundCount = useForegroundCount();
  // Keeps the stored contacts current, so that SOS needs no network.
  useGetContactsQuery();

  useEffect(() => {
    const tracking = rideId ? tripTracker.startTracking(rideId) : tripTracker.stopTracking();
    // Live trip tells the pilot when no ping arrives, and offers to resume.
    tracking.catch((error) =>
      console.warn(`Tracking failed for rideId=${rideId}: ${error.message}`),
    );
  }, [rideId, tripTracker, foregroundCount]);

  useEffect(() => {
    if (rideId) navigation.navigate('PilotTrip');
  }, [rideId, navigation]);

  useEffect(() => {
    if (bookingId) navigation.navigate('RiderTrip', { bookingId });
  }, [bookingId, navigation]);
}
