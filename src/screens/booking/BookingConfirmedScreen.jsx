import { formatRupees } from '../../../functions/domain/fares.js';
import { BookingCard } from '../../components/booking/BookingCard';
import { Screen } from '../../components/layout/Screen';
import { MemberSummary } from '../../components/ride/MemberSummary';
import { Button, QueryState, StatusMessage } from '../../components/ui';
import { useBookingQuery } from '../../hooks/useBookingQuery';
import { returnToTab } from '../../utils/navigation';

export function BookingConfirmedScreen({ navigation, route }) {
  return (
    <Screen
      title="Booking confirmed"
      kind="root"
      footer={<Button label="Done" onPress={() => returnToTab(navigation, 'Upcoming')} />}
    >
      <QueryState query={useBookingQuery(route.params.bookingId)}>
        {(booking) => (
          <>
            <StatusMessage
              icon="check-bold"
              title={`${formatRupees(booking.paidAmount)} paid`}
              message="Be at the pickup point on time, and check the number plate before you get on."
            />
            <BookingCard booking={booking}>
              <MemberSummary member={booking.pilot} />
            </BookingCard>
          </>
        )}
      </QueryState>
    </Screen>
  );
}
