import { useEffect, useEffectEvent, useState } from 'react';
import { isBookingSeated } from '../../../functions/domain/statuses.js';
import { ConfirmedAction } from '../../components/form/ConfirmedAction';
import { SubmitButton } from '../../components/form/SubmitButton';
import { CancelRideButton } from '../../components/offer/RideActions';
import { PassengerRow } from '../../components/trip/PassengerRow';
import { TripLayout } from '../../components/trip/TripLayout';
import { QueryState, Text } from '../../components/ui';
import { useProfile } from '../../hooks/useSession';
import { useGetRideBookingsQuery } from '../../store/api/rides';
import { useEndTripMutation, useResumeTrackingMutation } from '../../store/api/trips';
import { openAboveTabs, returnToTab } from '../../utils/navigation';

export function PilotTripScreen({ navigation }) {
  const { activeTrip } = useProfile();
  // Retained, because the server clears `activeTrip` while this screen is still mounted.
  const [trip] = useState(activeTrip);
  const { rideId } = trip;
  const bookingsQuery = useGetRideBookingsQuery(rideId);
  const endTrip = useEndTripMutation();
  const [resumeTracking, trackingRequest] = useResumeTrackingMutation();
  const bookings = bookingsQuery.data?.filter(isBookingSeated) ?? [];
  const carriedBookings = bookings.filter(({ pickedUpAt }) => pickedUpAt);
  const hasEnded = activeTrip?.rideId !== rideId;

  const leaveTrip = useEffectEvent(() => {
    if (carriedBookings.length > 0)
      openAboveTabs(navigation, 'RateTrip', { bookings: carriedBookings });
    else returnToTab(navigation, 'Home');
  });
  useEffect(() => {
    if (hasEnded) leaveTrip();
  }, [hasEnded]);

  return (
    <TripLayout
      trip={trip}
      status="Trip in progress"
      staleAction={
        <SubmitButton
          label="Share my location"
          icon="crosshairs-gps"
          variant="outline"
          isCompact
          request={trackingRequest}
          onPress={() => resumeTracking(rideId)}
        />
      }
      footer={
        <ConfirmedAction
          label="End trip"
          variant="outline"
          isCompact={false}
          message="Everyone on board is marked complete, and your position is no longer shared."
          confirmLabel="Yes, end trip"
          mutation={endTrip}
          input={{ rideId }}
        />
      }
    >
      <QueryState query={bookingsQuery} skeletonRows={1}>
        {() => (
          <>
            {bookings.length === 0 && <Text tone="secondary">Nobody is booked on this ride.</Text>}
            {bookings.map((booking) => (
              <PassengerRow key={booking.id} booking={booking} />
            ))}
            {carriedBookings.length === 0 && <CancelRideButton rideId={rideId} />}
          </>
        )}
      </QueryState>
    </TripLayout>
  );
}
