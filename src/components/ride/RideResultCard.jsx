import { StyleSheet } from 'react-native';
import { formatRupees } from '../../../functions/domain/fares.js';
import { formatDistance } from '../../../functions/domain/geo.js';
import { formatCount } from '../../../functions/domain/text.js';
import { formatDateTime } from '../../../functions/domain/time.js';
import { Badge, Card, Column, Divider, Icon, Row, Text } from '../ui';
import { MemberSummary } from './MemberSummary';
import { VehicleSummary } from './VehicleSummary';

export function RideResultCard({ ride, onPress }) {
  return (
    <Card testID="ride-result" onPress={onPress}>
      <MemberSummary member={ride.pilot}>
        <Column gap="xxs" style={styles.fare}>
          <Text variant="price" tone="gold">
            {formatRupees(ride.farePerSeat)}
          </Text>
          <Text variant="caption" tone="secondary">
            per seat
          </Text>
        </Column>
      </MemberSummary>
      <Divider />
      <Row isSpread wraps>
        <Text variant="strong">{formatDateTime(ride.departAt)}</Text>
        <Badge label={`${formatCount(ride.seatsLeft, 'seat')} left`} tone="gold" />
      </Row>
      <Column gap="xs">
        <VehicleSummary vehicle={ride.vehicle} />
        <Row gap="md">
          <Icon name="walk" tone="gold" size={18} />
          <Text variant="small">
            Pickup {ride.isApproximate && 'about '}
            {formatDistance(ride.pickupKm)} away
          </Text>
        </Row>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  fare: { alignItems: 'flex-end' },
});
