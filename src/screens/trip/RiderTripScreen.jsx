import { useEffect } from 'react';
import { isBookingActive } from '../../../functions/domain/statuses.js';
import { describeRiderTrip } from '../../../functions/domain/trips.js';
import { CancelBookingButton } from '../../components/booking/CancelBookingButton';
import { ReportButton } from '../../components/booking/ReportButton';
import { Screen } from '../../components/layout/Screen';
import { MemberSummary } from '../../components/ride/MemberSummary';
import { VehicleSummary } from '../../components/ride/VehicleSummary';
import { BookingProgressButton } from '../../components/trip/BookingProgressButton';
import { TripLayout } from '../../components/trip/TripLayout';
import { QueryState, Row } from '../../components/ui';
import { useBookingQuery } from '../../hooks/useBookingQuery';
import { openAboveTabs } from '../../utils/navigation';

export function RiderTripScreen({ navigation, route }) {
  const { bookingId } = route.params;
  const query = useBookingQuery(bookingId);
  const booking = query.currentData;

  useEffect(() => {
    if (!booking || isBookingActive(booking)) return;
    if (booking.status === 'completed')
      openAboveTabs(navigation, 'RateTrip', { bookings: [booking] });
    else openAboveTabs(navigation, 'Receipt', { bookingId: booking.id });
  }, [booking, navigation]);

  if (!booking)
    return (
      <Screen title="Live trip">
        <QueryState query={query} />
      </Screen>
    );

  const isBeforePickup = booking.status === 'confirmed';
  const trip = describeRiderTrip(booking);
  return (
    <TripLayout
      trip={trip}
      status={isBeforePickup ? 'Your owner-pilot has started' : 'On your way'}
      isBeforePickup={isBeforePickup}
      footer={<BookingProgressButton booking={booking} />}
    >
      <MemberSummary member={booking.pilot} />
      <VehicleSummary vehicle={trip.vehicle} plate={trip.plate} />
      <Row isSpread wraps>
        <ReportButton booking={booking} />
        {isBeforePickup && <CancelBookingButton bookingId={bookingId} />}
      </Row>
    </TripLayout>
  );
}
