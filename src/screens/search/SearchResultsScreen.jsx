import { useState } from 'react';
import { SEARCH } from '../../../functions/domain/limits.js';
import { formatDateTime } from '../../../functions/domain/time.js';
import { QueryList } from '../../components/layout/QueryList';
import { Screen } from '../../components/layout/Screen';
import { RideResultCard } from '../../components/ride/RideResultCard';
import { Button, ChoiceField, Column, Notice, StatusMessage, Text } from '../../components/ui';
import { useIsOnline } from '../../hooks/useSession';
import { useSearchRidesQuery } from '../../store/api/rides';

const SORT_OPTIONS = [
  { value: 'departAt', label: 'Time' },
  { value: 'farePerSeat', label: 'Fare' },
  { value: 'pickupKm', label: 'Distance' },
];

export function SearchResultsScreen({ navigation, route }) {
  const { search } = route.params;
  const isOnline = useIsOnline();
  const query = useSearchRidesQuery(search);
  const [sortField, setSortField] = useState('departAt');
  const { rides = [], hasMore } = query.currentData ?? {};
  const widenWindow = () =>
    navigation.setParams({ search: { ...search, windowMinutes: SEARCH.widenedWindowMinutes } });

  const header = (
    <Column gap="md">
      <Column gap="xxs">
        <Text variant="strong" numberOfLines={2}>
          {search.from.label} to {search.to.label}
        </Text>
        <Text variant="small" tone="secondary">
          {formatDateTime(search.departAt)} ±{search.windowMinutes} minutes
        </Text>
      </Column>
      {rides.length > 1 && (
        <ChoiceField
          label="Sort by"
          options={SORT_OPTIONS}
          value={sortField}
          onChange={setSortField}
        />
      )}
      {hasMore && (
        <Notice
          message={`More rides match. These are the ${SEARCH.maxResults} that leave first.`}
        />
      )}
    </Column>
  );

  const empty = (
    <StatusMessage icon="map-search" title="No rides match; try a wider time window">
      {search.windowMinutes < SEARCH.widenedWindowMinutes ? (
        <Button label="Widen by ±60 minutes" disabled={!isOnline} onPress={widenWindow} />
      ) : (
        <Button label="Choose another time" onPress={() => navigation.goBack()} />
      )}
    </StatusMessage>
  );

  return (
    <Screen title="Search results" isScrollable={false}>
      <QueryList
        query={query}
        items={[...rides].sort((first, second) => first[sortField] - second[sortField])}
        renderItem={(ride) => (
          <RideResultCard
            ride={ride}
            onPress={() => navigation.navigate('RideDetail', { ride, search })}
          />
        )}
        header={header}
        empty={empty}
        refreshing={query.isFetching && rides.length > 0}
        onRefresh={query.refetch}
      />
    </Screen>
  );
}
