import { useEffect } from 'react';
import { useDispatch } from 'react-redux';
import { MINUTE_MS } from '../../../functions/domain/limits.js';
import { canRaiseSos, describeRiderTrip } from '../../../functions/domain/trips.js';
import { useNow } from '../../hooks/useNow';
import { useOwnPosition } from '../../hooks/useTripPosition';
import { sosOpened, sosPositionChanged } from '../../store/slices/sos';
import { Button } from '../ui';

export function SosButton({ trip, position = null }) {
  const dispatch = useDispatch();
  useEffect(() => {
    if (position) dispatch(sosPositionChanged(position));
  }, [position, dispatch]);

  return (
    <Button
      label="SOS"
      icon="alarm-light"
      variant="danger"
      onPress={() => dispatch(sosOpened({ trip, position }))}
    />
  );
}

/**
 * SOS outside Live trip: for a rider who was offline at the start, or whose booking the pilot
 * ended.
 */
export function BookingSosButton({ booking }) {
  const isAvailable = canRaiseSos(booking, useNow(MINUTE_MS));
  const position = useOwnPosition(isAvailable);
  return isAvailable ? <SosButton trip={describeRiderTrip(booking)} position={position} /> : null;
}
