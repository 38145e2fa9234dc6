import { useDeleteAccountMutation } from '../../store/api/account';
import { ConfirmedAction } from '../form/ConfirmedAction';

export function DeleteAccountButton() {
  return (
    <ConfirmedAction
      label="Delete my account and data"
      message="You are signed out, and your upcoming rides and bookings are cancelled under the usual refund rules. We remove your personal data within 30 days and keep only anonymous payment records. This cannot be undone."
      confirmLabel="Yes, delete"
      mutation={useDeleteAccountMutation()}
    />
  );
}
