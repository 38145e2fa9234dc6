import { useNavigation } from '@react-navigation/native';
import { useDispatch } from 'react-redux';
import { checkTrip } from '../../../functions/domain/area/index.js';
import { REFUSAL_MESSAGES } from '../../../functions/domain/refusals.js';
import { isVerified } from '../../../functions/domain/statuses.js';
import { useRequestId } from '../../hooks/useRequestId';
import { useProfile } from '../../hooks/useSession';
import { useBookRideMutation } from '../../store/api/bookings';
import { searchEndsRefused } from '../../store/slices/search';
import { SubmitButton } from '../form/SubmitButton';
import { Button } from '../ui';
import { BookingRefusal } from './BookingRefusal';

const FINAL_REASONS = [
  'out_of_area',
  'ride_unavailable',
  'not_enough_seats',
  'gender_mismatch',
  'not_found',
];

export function BookButton({ ride, search }) {
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const profile = useProfile();
  const [bookRide, request] = useBookRideMutation();
  const { addRequestId, resetRequestId } = useRequestId();
  const { from, to, seats } = search;

  async function holdSeats() {
    const { data, error } = await bookRide(addRequestId({ rideId: ride.id, seats, from, to }));
    if (error?.reason === 'out_of_area' && error.subject === 'request')
      dispatch(searchEndsRefused(error.ends));
    if (!data) return;
    resetRequestId();
    navigation.navigate('Payment', data);
  }

  // Approximate ride ends are rounded and may fall across the border, so only exact ones are
  // checked.
  const trips = ride.isApproximate ? [search] : [search, ride];
  if (trips.some((trip) => checkTrip(trip).status !== 'inside'))
    return <BookingRefusal message={REFUSAL_MESSAGES.out_of_area} />;
  if (FINAL_REASONS.includes(request.error?.reason))
    return <BookingRefusal message={request.error.message} />;
  if (!isVerified(profile)) {
    return (
      <Button
        label={REFUSAL_MESSAGES.not_verified}
        icon="shield-account"
        onPress={() => navigation.navigate('Verification')}
      />
    );
  }
  if (request.error?.reason === 'already_booked') {
    const { bookingId } = request.error;
    return (
      <SubmitButton
        label="Open my booking"
        request={request}
        onPress={() => navigation.replace('Payment', { bookingId })}
      />
    );
  }
  return <SubmitButton label="Book" request={request} onPress={holdSeats} />;
}
