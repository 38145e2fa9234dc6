import { useCancelRideMutation, useStopSeriesMutation } from '../../store/api/rides';
import { ConfirmedAction } from '../form/ConfirmedAction';
import { Row } from '../ui';

export function CancelRideButton({ ride }) {
  return (
    <ConfirmedAction
      label={ride.seriesId ? 'Cancel this day' : 'Cancel ride'}
      message="Everyone who booked is told and refunded in full. This cannot be undone."
      confirmLabel="Yes, cancel"
      mutation={useCancelRideMutation()}
      input={{ rideId: ride.id }}
    />
  );
}

export function RideActions({ ride }) {
  const stopSeries = useStopSeriesMutation();
  return (
    <Row wraps>
      <CancelRideButton ride={ride} />
      {ride.seriesId && (
        <ConfirmedAction
          label="Stop repeating"
          message="Every upcoming day of this ride is cancelled, and everyone who booked is refunded in full."
          confirmLabel="Yes, stop"
          mutation={stopSeries}
          input={{ seriesId: ride.seriesId }}
        />
      )}
    </Row>
  );
}
