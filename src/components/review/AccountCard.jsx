import { projectMember } from '../../../functions/domain/projections.js';
import { formatMobileNumber } from '../../../functions/domain/text.js';
import { useClearFlagMutation } from '../../store/api/moderation';
import { ConfirmedAction } from '../form/ConfirmedAction';
import { MemberSummary } from '../ride/MemberSummary';
import { Card, DetailRow, Row, Text } from '../ui';
import { SuspensionButton } from './SuspensionButton';

export function AccountCard({ user }) {
  const clearFlag = useClearFlagMutation();
  return (
    <Card>
      <MemberSummary member={projectMember(user)} />
      <DetailRow label="Mobile" value={formatMobileNumber(user.phone)} />
      {user.flaggedAt && (
        <Text variant="small" tone="danger">
          Three or more 1-star ratings in 30 days
        </Text>
      )}
      <Row wraps>
        <SuspensionButton user={user} />
        {user.flaggedAt && (
          <ConfirmedAction
            label="Clear flag"
            variant="outline"
            message={`${user.name} leaves this list.`}
            confirmLabel="Yes, clear"
            mutation={clearFlag}
            input={{ userId: user.id }}
          />
        )}
      </Row>
    </Card>
  );
}
