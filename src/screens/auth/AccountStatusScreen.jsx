import { Screen } from '../../components/layout/Screen';
import { Button, QueryState, StatusMessage } from '../../components/ui';
import { useServices } from '../../hooks/useServices';
import { useGetProfileQuery } from '../../store/api/account';

const MESSAGE_BY_STATUS = {
  suspended: {
    icon: 'account-lock',
    title: 'Account suspended',
    message:
      'This account cannot book or offer rides. Upcoming rides were cancelled, and refunds go back to the original payment method.',
  },
  deletion_requested: {
    icon: 'delete-clock',
    title: 'Deletion requested',
    message:
      'We remove your personal data within 30 days of your request. After that, this number can start a new account.',
  },
  deleted: {
    icon: 'account-off',
    title: 'Account deleted',
    message: 'Sign out to start a new account.',
  },
};

/** Shown to a signed-in user whose profile failed to load or whose account is not active. */
export function AccountStatusScreen() {
  const { auth } = useServices();
  return (
    <Screen
      title="Veldam"
      kind="root"
      footer={<Button label="Sign out" variant="outline" onPress={auth.signOut} />}
    >
      <QueryState query={useGetProfileQuery()}>
        {(profile) => <StatusMessage {...MESSAGE_BY_STATUS[profile?.status ?? 'deleted']} />}
      </QueryState>
    </Screen>
  );
}
