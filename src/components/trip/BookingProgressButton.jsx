import { useCompleteBookingMutation, useMarkPickedUpMutation } from '../../store/api/trips';
import { ConfirmedAction } from '../form/ConfirmedAction';
import { SubmitButton } from '../form/SubmitButton';

export function BookingProgressButton({ booking, isCompact = false }) {
  const [markPickedUp, request] = useMarkPickedUpMutation();
  const completeBooking = useCompleteBookingMutation();
  const input = { bookingId: booking.id };

  if (booking.status === 'confirmed') {
    return (
      <SubmitButton
        label="Picked up"
        isCompact={isCompact}
        request={request}
        onPress={() => markPickedUp(input)}
      />
    );
  }
  // Confirmed first, because a double tap on "Picked up" would otherwise end tracking and SOS.
  return (
    <ConfirmedAction
      label="Complete"
      variant="primary"
      isCompact={isCompact}
      message="Do this at the drop point. It ends live tracking for this booking."
      confirmLabel="Yes, complete"
      mutation={completeBooking}
      input={input}
    />
  );
}
