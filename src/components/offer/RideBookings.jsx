import { formatRupees } from '../../../functions/domain/fares.js';
import { CANCEL_REASON_MESSAGES } from '../../../functions/domain/notifications.js';
import { getEarnedAmount } from '../../../functions/domain/refunds.js';
import { formatCount } from '../../../functions/domain/text.js';
import { useGetRideBookingsQuery } from '../../store/api/rides';
import { joinDetails } from '../../utils/labels';
import { BookingStatusBadge } from '../booking/BookingStatusBadge';
import { ReportButton } from '../booking/ReportButton';
import { MemberLink } from '../ride/MemberLink';
import { RateButton } from '../trip/RateButton';
import { Column, DetailRow, QueryState, Row, Text } from '../ui';

function RiderRow({ booking }) {
  return (
    <Column>
      <MemberLink userId={booking.riderId} member={booking.rider} />
      <Row>
        <BookingStatusBadge booking={booking} />
        <Text variant="caption" tone="secondary">
          {joinDetails(
            formatCount(booking.seats, 'seat'),
            CANCEL_REASON_MESSAGES[booking.cancelReason],
          )}
        </Text>
      </Row>
      <Row gap="lg" wraps>
        <RateButton booking={booking} />
        <ReportButton booking={booking} />
      </Row>
    </Column>
  );
}

const sumEarnings = (bookings) =>
  bookings.reduce((total, booking) => total + getEarnedAmount(booking), 0);

export function RideBookings({ ride }) {
  return (
    <QueryState query={useGetRideBookingsQuery(ride.id)} skeletonRows={1}>
      {(bookings) => (
        <>
          {bookings
            .filter(({ paidAmount }) => paidAmount > 0)
            .map((booking) => (
              <RiderRow key={booking.id} booking={booking} />
            ))}
          <DetailRow
            label="Earned"
            value={formatRupees(sumEarnings(bookings))}
            valueVariant="price"
          />
        </>
      )}
    </QueryState>
  );
}
