import { useNavigation } from '@react-navigation/native';
import { DELETED_USER_ID } from '../../../functions/domain/projections.js';
import { Icon, Touchable } from '../ui';
import { MemberSummary } from './MemberSummary';

export function MemberLink({ userId, member }) {
  const navigation = useNavigation();
  if (userId === DELETED_USER_ID) return <MemberSummary member={member} />;
  return (
    <Touchable onPress={() => navigation.navigate('Member', { userId })}>
      <MemberSummary member={member}>
        <Icon name="chevron-right" tone="hint" />
      </MemberSummary>
    </Touchable>
  );
}
