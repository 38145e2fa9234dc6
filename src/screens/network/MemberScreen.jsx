import { SubmitButton } from '../../components/form/SubmitButton';
import { Screen } from '../../components/layout/Screen';
import { MemberSummary } from '../../components/ride/MemberSummary';
import { Card, QueryState, Text } from '../../components/ui';
import { useGetMemberQuery, useSetFollowMutation } from '../../store/api/network';

export function MemberScreen({ route }) {
  const { userId } = route.params;
  const query = useGetMemberQuery({ userId });
  const [setFollow, request] = useSetFollowMutation();

  return (
    <Screen title="Commuter">
      <QueryState query={query} skeletonRows={1}>
        {({ member, isFollowed }) => (
          <>
            <Card>
              <MemberSummary member={member} avatarSize={96} />
            </Card>
            <SubmitButton
              label={isFollowed ? 'Unfollow' : 'Follow'}
              variant={isFollowed ? 'outline' : 'primary'}
              request={{ ...request, isLoading: request.isLoading || query.isFetching }}
              onPress={() => setFollow({ followeeId: userId, isFollowed: !isFollowed })}
            />
            <Text variant="small" tone="secondary">
              Verified followers are notified when this commuter posts a ride on the route they last
              searched.
            </Text>
          </>
        )}
      </QueryState>
    </Screen>
  );
}
