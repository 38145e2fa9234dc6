import { StyleSheet } from 'react-native';
import { projectMember } from '../../../functions/domain/projections.js';
import { isVerifier } from '../../../functions/domain/statuses.js';
import { formatMobileNumber } from '../../../functions/domain/text.js';
import { Screen } from '../../components/layout/Screen';
import { Avatar, Card, Column, LinkRow, Text } from '../../components/ui';
import { VerificationBadge } from '../../components/verification/VerificationBadge';
import { useProfile } from '../../hooks/useSession';
import { formatRating, joinDetails } from '../../utils/labels';

export function ProfileScreen({ navigation }) {
  const profile = useProfile();
  return (
    <Screen title="Profile" kind="tab">
      <Column gap="xs" style={styles.identity}>
        <Avatar photoUrl={profile.photoUrl} size={100} />
        <Text variant="heading" isCentered>
          {profile.name}
        </Text>
        <Text variant="small" tone="secondary">
          {joinDetails(
            formatMobileNumber(profile.phone),
            formatRating(projectMember(profile).rating),
          )}
        </Text>
      </Column>
      <Card>
        <LinkRow
          label="Verification"
          icon="shield-account"
          onPress={() => navigation.navigate('Verification')}
        >
          <VerificationBadge state={profile.verification} />
        </LinkRow>
        <LinkRow
          label="Edit profile"
          icon="account-edit"
          onPress={() => navigation.navigate('EditProfile')}
        />
        <LinkRow label="Vehicles" icon="car" onPress={() => navigation.navigate('Vehicles')} />
        <LinkRow label="Settings" icon="cog" onPress={() => navigation.navigate('Settings')} />
        {isVerifier(profile) && (
          <LinkRow
            label="Verifier desk"
            icon="clipboard-check"
            onPress={() => navigation.navigate('VerifierDesk')}
          />
        )}
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center' },
});
