import { canReportBooking } from '../../../functions/domain/reports.js';
import { useToast } from '../../hooks/useSession';
import { useReportBookingMutation } from '../../store/api/moderation';
import { ReasonAction } from '../form/ReasonAction';

export function ReportButton({ booking }) {
  const showToast = useToast();
  const mutation = useReportBookingMutation();
  if (!canReportBooking(booking)) return null;
  return (
    <ReasonAction
      label="Report a problem"
      hint="Only Veldam staff see your report."
      submitLabel="Send report"
      variant="link"
      isCompact
      mutation={mutation}
      input={{ bookingId: booking.id }}
      onSuccess={() => showToast('Thank you. Our staff will review your report.')}
    />
  );
}
