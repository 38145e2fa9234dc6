import { useReinstateMemberMutation, useSuspendMemberMutation } from '../../store/api/moderation';
import { ConfirmedAction } from '../form/ConfirmedAction';

export function SuspensionButton({ user }) {
  const suspendMember = useSuspendMemberMutation();
  const reinstateMember = useReinstateMemberMutation();
  const input = { userId: user.id };

  if (user.status === 'suspended') {
    return (
      <ConfirmedAction
        label="Reinstate"
        variant="outline"
        message={`${user.name} can book and offer rides again.`}
        confirmLabel="Yes, reinstate"
        mutation={reinstateMember}
        input={input}
      />
    );
  }
  return (
    <ConfirmedAction
      label="Suspend"
      message={`${user.name} is locked out, as soon as no rider is on board. Their upcoming rides and bookings are cancelled and refunded.`}
      confirmLabel="Yes, suspend"
      mutation={suspendMember}
      input={input}
    />
  );
}
