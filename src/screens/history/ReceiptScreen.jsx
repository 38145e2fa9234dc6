import { formatRupees } from '../../../functions/domain/fares.js';
import { CANCEL_REASON_MESSAGES } from '../../../functions/domain/notifications.js';
import { canRiderCancel } from '../../../functions/domain/refunds.js';
import { isBookingActive } from '../../../functions/domain/statuses.js';
import { BookingCard } from '../../components/booking/BookingCard';
import { CancelBookingButton } from '../../components/booking/CancelBookingButton';
import { FareBreakdown } from '../../components/booking/FareBreakdown';
import { ReportButton } from '../../components/booking/ReportButton';
import { Screen } from '../../components/layout/Screen';
import { RouteMap } from '../../components/map/RouteMap';
import { MemberLink } from '../../components/ride/MemberLink';
import { RateButton } from '../../components/trip/RateButton';
import { BookingSosButton } from '../../components/trip/SosButton';
import { Card, DetailRow, Notice, QueryState } from '../../components/ui';
import { useBookingQuery } from '../../hooks/useBookingQuery';
import { joinDetails } from '../../utils/labels';

const REFUND_KIND_LABELS = { fare: 'Refund', surplus: 'Unused payment' };
const REFUND_STATE_LABELS = {
  due: 'being arranged',
  accepted: 'on its way back',
  completed: 'returned',
};

function Receipt({ booking }) {
  const { ride, payment, refunds, cancelReason } = booking;
  const isPaymentUnresolved = cancelReason && payment?.state === 'pending';
  return (
    <>
      {cancelReason && <Notice message={CANCEL_REASON_MESSAGES[cancelReason]} />}
      {isPaymentUnresolved && (
        <Notice
          tone="warning"
          message="Your bank has not answered yet. If the payment goes through, we refund it in full."
        />
      )}
      <BookingCard booking={booking}>
        <FareBreakdown seats={booking.seats} farePerSeat={booking.farePerSeat} />
        <DetailRow label="Payment reference" value={booking.paymentRef ?? 'Nothing charged'} />
        {refunds.map(({ id, kind, amount, state }) => (
          <DetailRow
            key={id}
            label={REFUND_KIND_LABELS[kind]}
            value={joinDetails(formatRupees(amount), REFUND_STATE_LABELS[state])}
          />
        ))}
      </BookingCard>
      <Card>
        <MemberLink userId={booking.pilotId} member={booking.pilot} />
        <RateButton booking={booking} />
      </Card>
      {isBookingActive(booking) && (
        <RouteMap polyline={ride.polyline} from={ride.from} to={ride.to} />
      )}
      {canRiderCancel(booking) && <CancelBookingButton bookingId={booking.id} />}
      <ReportButton booking={booking} />
    </>
  );
}

export function ReceiptScreen({ route }) {
  const query = useBookingQuery(route.params.bookingId);
  return (
    <Screen
      title="Receipt"
      headerAction={query.currentData && <BookingSosButton booking={query.currentData} />}
    >
      <QueryState query={query}>{(booking) => <Receipt booking={booking} />}</QueryState>
    </Screen>
  );
}
