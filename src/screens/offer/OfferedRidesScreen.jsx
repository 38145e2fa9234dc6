import { useState } from 'react';
import { PagedList } from '../../components/layout/PagedList';
import { QueryList } from '../../components/layout/QueryList';
import { Screen } from '../../components/layout/Screen';
import { OfferedRideCard } from '../../components/offer/OfferedRideCard';
import { ChoiceField, StatusMessage } from '../../components/ui';
import { useGetOfferedRidesQuery, useGetPastRidePageQuery } from '../../store/api/rides';

const PERIOD_OPTIONS = [
  { value: 'upcoming', label: 'Upcoming' },
  { value: 'past', label: 'Past' },
];

const renderRide = (ride) => <OfferedRideCard ride={ride} />;

export function OfferedRidesScreen() {
  const [period, setPeriod] = useState('upcoming');
  const upcomingQuery = useGetOfferedRidesQuery();
  const empty = (
    <StatusMessage
      icon="steering"
      title={`No ${period} rides`}
      message="Rides you publish from Offer ride appear here."
    />
  );

  return (
    <Screen
      title="My offered rides"
      isScrollable={false}
      toolbar={
        <ChoiceField
          label="Period"
          hidesLabel
          options={PERIOD_OPTIONS}
          value={period}
          onChange={setPeriod}
        />
      }
    >
      {period === 'upcoming' ? (
        <QueryList query={upcomingQuery} renderItem={renderRide} empty={empty} />
      ) : (
        <PagedList useQuery={useGetPastRidePageQuery} renderItem={renderRide} empty={empty} />
      )}
    </Screen>
  );
}
