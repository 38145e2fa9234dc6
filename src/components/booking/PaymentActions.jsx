import { useEffect, useState } from 'react';
import { formatRupees } from '../../../functions/domain/fares.js';
import { CANCEL_REASON_MESSAGES } from '../../../functions/domain/notifications.js';
import { isHoldExpired } from '../../../functions/domain/statuses.js';
import { useForegroundEffect } from '../../hooks/useForegroundEffect';
import { useNow } from '../../hooks/useNow';
import { useOpenCheckoutMutation, useSyncPaymentMutation } from '../../store/api/bookings';
import { SubmitButton } from '../form/SubmitButton';
import { ChoiceField, Notice } from '../ui';
import { BookingRefusal } from './BookingRefusal';

const METHOD_OPTIONS = [
  { value: 'upi', label: 'UPI', icon: 'cellphone' },
  { value: 'card', label: 'Card', icon: 'credit-card-outline' },
];

function describeCharges({ payment, refunds }) {
  if (refunds.length > 0)
    return 'Your payment is being refunded. The receipt in History shows its progress.';
  if (payment) return 'If money left your account, it is refunded in full automatically.';
  return 'Nothing was charged.';
}

/** The footer of Payment for a booking that is not confirmed. */
export function PaymentActions({ booking }) {
  const { id: bookingId, payment } = booking;
  const now = useNow();
  const [method, setMethod] = useState(payment?.method ?? 'upi');
  const [isResumed] = useState(payment !== null);
  const [openCheckout, checkoutRequest] = useOpenCheckoutMutation();
  const [syncPayment, syncRequest] = useSyncPaymentMutation();

  // The webhook may be late, and the app may have been closed during the checkout.
  useForegroundEffect(() => syncPayment({ bookingId }));
  useEffect(() => {
    if (isResumed) syncPayment({ bookingId });
  }, [bookingId, isResumed, syncPayment]);

  if (booking.status !== 'pending_payment' || isHoldExpired(booking, now)) {
    return (
      <BookingRefusal
        message={CANCEL_REASON_MESSAGES[booking.cancelReason ?? 'hold_expired']}
        detail={describeCharges(booking)}
      />
    );
  }
  if (checkoutRequest.error?.reason === 'out_of_area') {
    return (
      <BookingRefusal message={checkoutRequest.error.message} detail={describeCharges(booking)} />
    );
  }

  const payButtonProps = {
    request: checkoutRequest,
    onPress: () => openCheckout({ bookingId, method }),
  };
  if (payment?.state === 'pending') {
    return (
      <>
        <Notice
          message="Waiting for your bank"
          detail="This can take a few minutes. If you pay twice, one payment is refunded."
        />
        <SubmitButton
          label="Check payment"
          request={syncRequest}
          onPress={() => syncPayment({ bookingId })}
        />
        <SubmitButton label="Pay again" variant="link" isCompact {...payButtonProps} />
      </>
    );
  }

  const hasFailed = payment?.state === 'failed';
  return (
    <>
      {hasFailed && (
        <Notice tone="danger" message="Payment failed" detail={payment.failureReason} />
      )}
      <ChoiceField label="Pay with" options={METHOD_OPTIONS} value={method} onChange={setMethod} />
      <SubmitButton
        label={hasFailed ? 'Retry' : `Pay ${formatRupees(booking.amount)}`}
        icon="lock"
        {...payButtonProps}
      />
    </>
  );
}
