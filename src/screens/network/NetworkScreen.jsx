import { QueryList } from '../../components/layout/QueryList';
import { Screen } from '../../components/layout/Screen';
import { MemberLink } from '../../components/ride/MemberLink';
import { Button, Card, StatusMessage } from '../../components/ui';
import { useListFollowedInfiniteQuery } from '../../store/api/network';

export function NetworkScreen() {
  const query = useListFollowedInfiniteQuery();
  return (
    <Screen title="Network" kind="tab" isScrollable={false}>
      <QueryList
        query={query}
        items={query.currentData?.pages.flatMap(({ members }) => members)}
        renderItem={(member) => (
          <Card>
            <MemberLink userId={member.id} member={member} />
          </Card>
        )}
        empty={
          <StatusMessage
            icon="account-group"
            title="You follow nobody yet"
            message="Tap a commuter’s name on a ride or receipt, then Follow."
          />
        }
        footer={
          query.hasNextPage ? (
            <Button
              label="Show more"
              variant="outline"
              isCompact
              isLoading={query.isFetching}
              onPress={() => query.fetchNextPage()}
            />
          ) : null
        }
        refreshing={false}
        onRefresh={query.refetch}
      />
    </Screen>
  );
}
