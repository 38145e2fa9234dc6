import { createProfileSchema } from '../../../functions/domain/schemas/account.js';
import { SubmitButton } from '../../components/form/SubmitButton';
import { Screen } from '../../components/layout/Screen';
import { ContactFields } from '../../components/profile/ContactFields';
import { DeleteAccountButton } from '../../components/profile/DeleteAccountButton';
import { ProfileFields } from '../../components/profile/ProfileFields';
import { Button, Text } from '../../components/ui';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useServices } from '../../hooks/useServices';
import { useSetUpProfileMutation } from '../../store/api/account';

const EMPTY_PROFILE = { name: '', gender: null, dob: null, photoUrl: null, contacts: [] };

export function ProfileSetupScreen() {
  const { auth, clock } = useServices();
  const { control, handleSubmit, hasFieldErrors } = useSchemaForm(
    createProfileSchema(clock.now()),
    EMPTY_PROFILE,
  );
  const [setUpProfile, request] = useSetUpProfileMutation();

  return (
    <Screen
      title="Profile setup"
      kind="root"
      headerAction={<Button label="Sign out" variant="link" isCompact onPress={auth.signOut} />}
      footer={
        <SubmitButton
          label="Save profile"
          request={request}
          hasFieldErrors={hasFieldErrors}
          onPress={handleSubmit((values) => setUpProfile(values))}
        />
      }
    >
      <ProfileFields control={control} />
      <Text role="heading" variant="heading">
        Emergency contacts
      </Text>
      <ContactFields control={control} />
      <DeleteAccountButton />
    </Screen>
  );
}
