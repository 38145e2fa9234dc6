import { formatDateTime } from '../../../functions/domain/time.js';
import { RouteSummary } from '../ride/RouteSummary';
import { VehicleSummary } from '../ride/VehicleSummary';
import { Card, Divider, Row, Text } from '../ui';
import { BookingStatusBadge } from './BookingStatusBadge';

export function BookingCard({ booking, children, ...cardProps }) {
  return (
    <Card {...cardProps}>
      <Row isSpread wraps>
        <Text variant="smallStrong">{formatDateTime(booking.departAt)}</Text>
        <BookingStatusBadge booking={booking} />
      </Row>
      <RouteSummary from={booking.ride.from} to={booking.ride.to} />
      <VehicleSummary vehicle={booking.ride.vehicle} plate={booking.plate} />
      <Divider />
      {children}
    </Card>
  );
}
