import { OUTLINE_CREDIT, OUTLINE_VERSION } from '../../../functions/domain/area/index.js';
import { Screen } from '../../components/layout/Screen';
import { DeleteAccountButton } from '../../components/profile/DeleteAccountButton';
import { Button, Card, ErrorNotice, LinkRow, SwitchRow, Text } from '../../components/ui';
import { useServices } from '../../hooks/useServices';
import { useProfile } from '../../hooks/useSession';
import { useUpdateProfileMutation } from '../../store/api/account';

const NOTIFICATION_ROWS = [
  { category: 'bookings', label: 'Bookings and refunds', icon: 'ticket-confirmation' },
  { category: 'trips', label: 'Trip updates', icon: 'navigation-variant' },
  { category: 'network', label: 'Rides from people I follow', icon: 'account-group' },
  { category: 'account', label: 'Verification results', icon: 'shield-account' },
];

export function SettingsScreen({ navigation }) {
  const { auth } = useServices();
  const { notifications } = useProfile();
  const [updateProfile, request] = useUpdateProfileMutation();

  return (
    <Screen title="Settings">
      <Card>
        <Text role="heading" variant="label" tone="secondary">
          Notifications
        </Text>
        {NOTIFICATION_ROWS.map(({ category, ...rowProps }) => (
          <SwitchRow
            key={category}
            {...rowProps}
            value={notifications[category]}
            disabled={request.isLoading}
            onChange={(isEnabled) => updateProfile({ [`notifications.${category}`]: isEnabled })}
          />
        ))}
        <ErrorNotice error={request.error} />
      </Card>
      <Card>
        <LinkRow
          label="Emergency contacts"
          icon="phone-alert"
          onPress={() => navigation.navigate('EmergencyContacts')}
        />
      </Card>
      <Button label="Sign out" variant="outline" isCompact onPress={auth.signOut} />
      <DeleteAccountButton />
      <Text variant="caption" tone="secondary">
        The service area (version {OUTLINE_VERSION}) is approximate and not an official map.{' '}
        {OUTLINE_CREDIT}
      </Text>
    </Screen>
  );
}
