import { useNavigation } from '@react-navigation/native';
import { formatDateTime } from '../../../functions/domain/time.js';
import { joinDetails, SUBJECT_LABELS } from '../../utils/labels';
import { Avatar, Card, Column, Icon, Row, Text } from '../ui';

export function ApplicationCard({ review }) {
  const navigation = useNavigation();
  return (
    <Card testID="application" onPress={() => navigation.navigate('Application', { review })}>
      <Row gap="md">
        <Avatar photoUrl={review.applicant.photoUrl} />
        <Column gap="xxs" fills>
          <Text variant="strong">{review.applicant.name}</Text>
          <Text variant="caption" tone="secondary">
            {joinDetails(SUBJECT_LABELS[review.subject], formatDateTime(review.createdAt))}
          </Text>
        </Column>
        <Icon name="chevron-right" tone="hint" />
      </Row>
    </Card>
  );
}
