import { useEffect } from 'react';
import { BookingCard } from '../../components/booking/BookingCard';
import { CancelBookingButton } from '../../components/booking/CancelBookingButton';
import { FareBreakdown } from '../../components/booking/FareBreakdown';
import { HoldCountdown } from '../../components/booking/HoldCountdown';
import { PaymentActions } from '../../components/booking/PaymentActions';
import { Screen } from '../../components/layout/Screen';
import { QueryState, Text } from '../../components/ui';
import { useBookingQuery } from '../../hooks/useBookingQuery';
import { openAboveTabs } from '../../utils/navigation';

export function PaymentScreen({ navigation, route }) {
  const { bookingId } = route.params;
  const query = useBookingQuery(bookingId);
  const booking = query.currentData;
  const isConfirmed = booking?.paidAmount > 0 && !booking.cancelReason;

  useEffect(() => {
    if (isConfirmed) openAboveTabs(navigation, 'BookingConfirmed', { bookingId });
  }, [isConfirmed, bookingId, navigation]);

  return (
    <Screen
      title="Payment"
      footer={booking && !isConfirmed && <PaymentActions booking={booking} />}
    >
      <QueryState query={query}>
        {() => (
          <>
            {booking.status === 'pending_payment' && <HoldCountdown booking={booking} />}
            <BookingCard booking={booking}>
              <FareBreakdown seats={booking.seats} farePerSeat={booking.farePerSeat} />
            </BookingCard>
            <Text variant="caption" tone="secondary">
              Cancel more than 60 minutes before departure for a full refund, or later for 50%. You
              pay on the payment service’s own page.
            </Text>
            {booking.status === 'pending_payment' && <CancelBookingButton bookingId={bookingId} />}
          </>
        )}
      </QueryState>
    </Screen>
  );
}
