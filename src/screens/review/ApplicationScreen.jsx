import { formatMobileNumber } from '../../../functions/domain/text.js';
import { formatDate, parseIsoDate } from '../../../functions/domain/time.js';
import { ReasonAction } from '../../components/form/ReasonAction';
import { Screen } from '../../components/layout/Screen';
import { DocumentImage } from '../../components/review/DocumentImage';
import { VehicleSummary } from '../../components/ride/VehicleSummary';
import {
  Avatar,
  Button,
  Card,
  Column,
  DetailRow,
  ErrorNotice,
  Row,
  Text,
} from '../../components/ui';
import { useDecideReviewMutation } from '../../store/api/verification';
import { formatGender, SUBJECT_LABELS } from '../../utils/labels';

export function ApplicationScreen({ navigation, route }) {
  const { id: reviewId, subject, applicant, vehicle, documents } = route.params.review;
  const [decideReview, approval] = useDecideReviewMutation();
  const rejection = useDecideReviewMutation();

  async function approveApplication() {
    const { error } = await decideReview({ reviewId, decision: 'approved' });
    if (!error) navigation.goBack();
  }

  const footer = (
    <>
      <ErrorNotice error={approval.error} />
      <Row>
        <Column fills>
          <ReasonAction
            label="Reject"
            hint="The applicant sees this."
            submitLabel="Reject with this reason"
            variant="dangerOutline"
            mutation={rejection}
            input={{ reviewId, decision: 'rejected' }}
            onSuccess={navigation.goBack}
          />
        </Column>
        <Column fills>
          <Button label="Approve" isLoading={approval.isLoading} onPress={approveApplication} />
        </Column>
      </Row>
    </>
  );

  return (
    <Screen title={SUBJECT_LABELS[subject]} footer={footer}>
      <Card>
        <Row gap="md">
          <Avatar photoUrl={applicant.photoUrl} size={96} />
          <Text variant="heading">{applicant.name}</Text>
        </Row>
        <DetailRow label="Gender" value={formatGender(applicant.gender)} />
        <DetailRow label="Date of birth" value={formatDate(parseIsoDate(applicant.dob))} />
        <DetailRow label="Mobile" value={formatMobileNumber(applicant.phone)} />
        {vehicle && <VehicleSummary vehicle={vehicle} plate={vehicle.plate} />}
        {vehicle && <DetailRow label="Passenger seats" value={vehicle.seats} />}
      </Card>
      {documents.map((document) => (
        <DocumentImage key={document.id} document={document} />
      ))}
    </Screen>
  );
}
