import { useEffect, useMemo } from 'react';
import { ScrollView } from 'react-native';
import { decodePolyline } from '../../../functions/domain/routes.js';
import { formatTime } from '../../../functions/domain/time.js';
import { estimateMinutesLeft } from '../../../functions/domain/trips.js';
import { useServices } from '../../hooks/useServices';
import { useTripPosition } from '../../hooks/useTripPosition';
import { createThemedStyles, SIZE, SPACE } from '../../theme';
import { fitCamera } from '../../utils/camera';
import { Screen } from '../layout/Screen';
import { AreaMap, listEndPins } from '../map/AreaMap';
import { Column, Text } from '../ui';
import { SosButton } from './SosButton';

// About 1 km, so that the camera follows the vehicle without moving on every ping.
const roundForCamera = (degrees) => Math.round(degrees * 100) / 100;

function describeProgress({ ping, isFresh, route, isBeforePickup }) {
  if (!ping) return 'Waiting for the first position';
  if (!isFresh) return `Last updated ${formatTime(ping.at)}`;
  const minutes = estimateMinutesLeft(ping, isBeforePickup ? [ping, route[0]] : route);
  return `About ${minutes} min to the ${isBeforePickup ? 'pickup' : 'drop'} point (estimate)`;
}

/**
 * The Live trip screen of rider and pilot. `trip` is a ride summary with `rideId`, `bookingId`,
 * `plate` and `tripLink`. `staleAction` is shown while no recent position has arrived.
 */
export function TripLayout({ trip, status, isBeforePickup, staleAction, footer, children }) {
  const styles = useStyles();
  const { keepScreenAwake } = useServices();
  const { ping, isFresh, latestPosition } = useTripPosition(trip.rideId);
  const route = useMemo(() => decodePolyline(trip.polyline), [trip.polyline]);
  const lat = roundForCamera((ping ?? trip.from).lat);
  const lng = roundForCamera((ping ?? trip.from).lng);
  const camera = useMemo(() => fitCamera([...route, { lat, lng }]), [route, lat, lng]);
  const vehiclePins = ping ? [{ ...ping, kind: 'vehicle', label: trip.plate }] : [];

  useEffect(() => keepScreenAwake(), [keepScreenAwake]);

  return (
    <Screen
      title="Live trip"
      isScrollable={false}
      headerAction={<SosButton trip={trip} position={latestPosition} />}
      footer={footer}
    >
      <AreaMap camera={camera} route={route} pins={[...listEndPins(trip), ...vehiclePins]} />
      <ScrollView tabIndex={0} style={styles.panel} contentContainerStyle={styles.panelContent}>
        <Column gap="xxs">
          <Text role="heading" variant="heading">
            {status}
          </Text>
          <Text variant="small" tone={isFresh ? 'secondary' : 'warning'}>
            {describeProgress({ ping, isFresh, route, isBeforePickup })}
          </Text>
        </Column>
        {!isFresh && staleAction}
        {children}
      </ScrollView>
    </Screen>
  );
}

const useStyles = createThemedStyles((palette) => ({
  panel: {
    flexGrow: 0,
    maxHeight: '42%',
    borderTopWidth: SIZE.panelEdge,
    borderTopColor: palette.accent,
  },
  panelContent: { gap: SPACE.md, paddingHorizontal: SPACE.gutter, paddingVertical: SPACE.md },
}));
