import { projectMember } from '../../../functions/domain/projections.js';
import { createProfileSchema } from '../../../functions/domain/schemas/account.js';
import { isSubmitted } from '../../../functions/domain/statuses.js';
import { formatDate, parseIsoDate } from '../../../functions/domain/time.js';
import { FormScreen } from '../../components/form/FormScreen';
import { Screen } from '../../components/layout/Screen';
import { ProfileFields } from '../../components/profile/ProfileFields';
import { MemberSummary } from '../../components/ride/MemberSummary';
import { Card, DetailRow, Notice } from '../../components/ui';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useServices } from '../../hooks/useServices';
import { useProfile } from '../../hooks/useSession';
import { useUpdateProfileMutation } from '../../store/api/account';

export function EditProfileScreen() {
  const { clock } = useServices();
  const profile = useProfile();
  const { name, gender, dob, photoUrl } = profile;
  const form = useSchemaForm(createProfileSchema(clock.now()), { name, gender, dob, photoUrl });
  const [updateProfile, request] = useUpdateProfileMutation();

  if (isSubmitted(profile.verification)) {
    return (
      <Screen title="Edit profile">
        <Notice
          message={`Your name, photo, gender and date of birth are locked because your verification is ${profile.verification}.`}
        />
        <Card>
          <MemberSummary member={projectMember(profile)} />
          <DetailRow label="Date of birth" value={formatDate(parseIsoDate(dob))} />
        </Card>
      </Screen>
    );
  }
  return (
    <FormScreen
      title="Edit profile"
      submitLabel="Save profile"
      form={form}
      request={request}
      onSubmit={updateProfile}
    >
      <ProfileFields control={form.control} />
    </FormScreen>
  );
}
