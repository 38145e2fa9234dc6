import { SECOND_MS } from '../../../functions/domain/limits.js';
import { getStartRefusal } from '../../../functions/domain/trips.js';
import { useNow } from '../../hooks/useNow';
import { useCancelRideMutation, useStopSeriesMutation } from '../../store/api/rides';
import { useStartTripMutation } from '../../store/api/trips';
import { ConfirmedAction } from '../form/ConfirmedAction';
import { SubmitButton } from '../form/SubmitButton';
import { Row } from '../ui';

export function CancelRideButton({ rideId, isRepeating }) {
  return (
    <ConfirmedAction
      label={isRepeating ? 'Cancel this day' : 'Cancel ride'}
      message="Everyone who booked is told and refunded in full. This cannot be undone."
      confirmLabel="Yes, cancel"
      mutation={useCancelRideMutation()}
      input={{ rideId }}
    />
  );
}

export function RideActions({ ride }) {
  const stopSeries = useStopSeriesMutation();
  const [startTrip, startRequest] = useStartTripMutation();
  const isTooEarly = getStartRefusal(ride, useNow(10 * SECOND_MS)) === 'start_too_early';
  return (
    <>
      <SubmitButton
        label="Start trip"
        icon="play"
        variant={isTooEarly ? 'outline' : 'primary'}
        isCompact
        request={startRequest}
        onPress={() => startTrip({ rideId: ride.id })}
      />
      <Row wraps>
        <CancelRideButton rideId={ride.id} isRepeating={Boolean(ride.seriesId)} />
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
    </>
  );
}
