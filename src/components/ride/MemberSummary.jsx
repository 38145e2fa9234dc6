import { formatGender, formatRating, joinDetails } from '../../utils/labels';
import { Avatar, Column, Icon, Row, Text } from '../ui';

/** A member's public projection. `children` are placed at the end of the row. */
export function MemberSummary({ member, avatarSize, children }) {
  return (
    <Row gap="md">
      <Avatar photoUrl={member.photoUrl} size={avatarSize} />
      <Column gap="xxs" fills>
        <Text variant="strong">{member.name}</Text>
        <Row gap="xs" wraps>
          <Text variant="caption" tone="secondary">
            {joinDetails(formatRating(member.rating), formatGender(member.gender))}
          </Text>
          {member.verified && (
            <Row gap="xxs">
              <Icon name="check-decagram" tone="success" size={14} />
              <Text variant="badge" tone="success">
                Verified
              </Text>
            </Row>
          )}
        </Row>
      </Column>
      {children}
    </Row>
  );
}
