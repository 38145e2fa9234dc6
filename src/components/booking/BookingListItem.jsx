import { useNavigation } from '@react-navigation/native';
import { formatRupees } from '../../../functions/domain/fares.js';
import { isBookingOnTrip } from '../../../functions/domain/statuses.js';
import { MemberSummary } from '../ride/MemberSummary';
import { Text } from '../ui';
import { BookingCard } from './BookingCard';
import { HoldCountdown } from './HoldCountdown';

function getRouteName(booking) {
  if (booking.status === 'pending_payment') return 'Payment';
  return isBookingOnTrip(booking) ? 'RiderTrip' : 'Receipt';
}

export function BookingListItem({ booking }) {
  const navigation = useNavigation();
  const isUnpaid = booking.status === 'pending_payment';
  const openBooking = () => navigation.navigate(getRouteName(booking), { bookingId: booking.id });

  return (
    <BookingCard testID="booking" booking={booking} onPress={openBooking}>
      <MemberSummary member={booking.pilot}>
        <Text variant="price" tone="gold">
          {formatRupees(booking.amount)}
        </Text>
      </MemberSummary>
      {isUnpaid && <HoldCountdown booking={booking} detail="Tap to finish paying." />}
    </BookingCard>
  );
}
