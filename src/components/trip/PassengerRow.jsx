import { formatRupees } from '../../../functions/domain/fares.js';
import { getNoShowRefundAmount } from '../../../functions/domain/refunds.js';
import { isBookingPaidAndActive } from '../../../functions/domain/statuses.js';
import { useMarkNoShowMutation } from '../../store/api/trips';
import { BookingStatusBadge } from '../booking/BookingStatusBadge';
import { ConfirmedAction } from '../form/ConfirmedAction';
import { MemberSummary } from '../ride/MemberSummary';
import { Column, Row } from '../ui';
import { BookingProgressButton } from './BookingProgressButton';

export function PassengerRow({ booking }) {
  const markNoShow = useMarkNoShowMutation();
  return (
    <Column>
      <MemberSummary member={booking.rider}>
        <BookingStatusBadge booking={booking} />
      </MemberSummary>
      {isBookingPaidAndActive(booking) && (
        <Row>
          <Column fills>
            <BookingProgressButton booking={booking} isCompact />
          </Column>
          {booking.status === 'confirmed' && (
            <ConfirmedAction
              label="Did not come"
              message={`The booking of ${booking.rider.name} is cancelled and they get back ${formatRupees(getNoShowRefundAmount(booking))}.`}
              confirmLabel="Yes, mark no-show"
              mutation={markNoShow}
              input={{ bookingId: booking.id }}
            />
          )}
        </Row>
      )}
    </Column>
  );
}
