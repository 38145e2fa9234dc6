import { formatRupees } from '../../../functions/domain/fares.js';
import { summarizeRide } from '../../../functions/domain/projections.js';
import { isRideUnstarted } from '../../../functions/domain/statuses.js';
import { formatCount } from '../../../functions/domain/text.js';
import { formatDateTime } from '../../../functions/domain/time.js';
import { formatWeekdays } from '../../utils/labels';
import { RouteSummary } from '../ride/RouteSummary';
import { VehicleSummary } from '../ride/VehicleSummary';
import { ReturnToTripButton } from '../trip/ReturnToTripButton';
import { Badge, Card, DetailRow, Divider, Row, Text } from '../ui';
import { RideActions } from './RideActions';
import { RideBookings } from './RideBookings';

const BADGE_BY_STATUS = {
  open: { label: 'Open', tone: 'success' },
  full: { label: 'Full', tone: 'gold' },
  in_progress: { label: 'In progress', tone: 'info' },
  completed: { label: 'Completed', tone: 'success' },
  cancelled: { label: 'Cancelled', tone: 'danger' },
};

export function OfferedRideCard({ ride }) {
  const { from, to, vehicle } = summarizeRide(ride);
  return (
    <Card testID="offered-ride">
      <Row isSpread wraps>
        <Text variant="smallStrong">{formatDateTime(ride.departAt)}</Text>
        <Badge {...BADGE_BY_STATUS[ride.status]} />
      </Row>
      <RouteSummary from={from} to={to} />
      <VehicleSummary vehicle={vehicle} plate={ride.plate} />
      <DetailRow
        label={`${ride.seatsLeft} of ${formatCount(ride.seatsTotal, 'seat')} left`}
        value={`${formatRupees(ride.farePerSeat)} per seat`}
      />
      {ride.repeatDays && <DetailRow label="Repeats" value={formatWeekdays(ride.repeatDays)} />}
      <Divider />
      {ride.hasPaidBookings ? (
        <RideBookings ride={ride} />
      ) : (
        <Text variant="small" tone="secondary">
          No paid bookings
        </Text>
      )}
      {isRideUnstarted(ride) && <RideActions ride={ride} />}
      {ride.status === 'in_progress' && <ReturnToTripButton />}
    </Card>
  );
}
