import { useState } from 'react';
import { formatRupees } from '../../../functions/domain/fares.js';
import { useCancelBookingMutation, useQuoteCancellationQuery } from '../../store/api/bookings';
import { SubmitButton } from '../form/SubmitButton';
import { Button, ConfirmDialog, QueryState, Text } from '../ui';

function describeQuote({ paidAmount, refundAmount }) {
  if (paidAmount === 0)
    return 'Your seats are released. Any payment that still arrives is refunded in full.';
  const percent = Math.round((100 * refundAmount) / paidAmount);
  const explanation = percent < 100 ? ' Departure is within 60 minutes.' : '';
  return `You get back ${formatRupees(refundAmount)} of ${formatRupees(paidAmount)} (${percent}%).${explanation}`;
}

function CancellationDialog({ bookingId, onDismiss }) {
  const quoteQuery = useQuoteCancellationQuery({ bookingId });
  const [cancelBooking, request] = useCancelBookingMutation();

  async function confirmCancellation(quote) {
    const { error } = await cancelBooking({ bookingId, expectedRefund: quote.refundAmount });
    if (!error) onDismiss();
    else if (error.reason === 'refund_changed') quoteQuery.refetch();
  }

  return (
    <ConfirmDialog title="Cancel booking?" dismissLabel="Keep booking" onDismiss={onDismiss}>
      <QueryState query={quoteQuery} skeletonRows={1}>
        {(quote) => (
          <>
            <Text>{describeQuote(quote)}</Text>
            <SubmitButton
              label="Yes, cancel"
              variant="danger"
              request={request}
              onPress={() => confirmCancellation(quote)}
            />
          </>
        )}
      </QueryState>
    </ConfirmDialog>
  );
}

export function CancelBookingButton({ bookingId }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        label="Cancel booking"
        variant="dangerOutline"
        isCompact
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <CancellationDialog bookingId={bookingId} onDismiss={() => setIsOpen(false)} />}
    </>
  );
}
