import { useNavigation } from '@react-navigation/native';
import { useActiveTripIds } from '../../hooks/useActiveTrip';
import { Button } from '../ui';

/** Keeps Live trip, and with it SOS, one tap away while a trip is in progress. */
export function ReturnToTripButton() {
  const navigation = useNavigation();
  const { rideId, bookingId } = useActiveTripIds();
  if (!rideId && !bookingId) return null;
  const openTrip = () =>
    rideId ? navigation.navigate('PilotTrip') : navigation.navigate('RiderTrip', { bookingId });
  return <Button label="Open live trip" icon="navigation-variant" isCompact onPress={openTrip} />;
}
