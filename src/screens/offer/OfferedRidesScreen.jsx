import { QueryList } from '../../components/layout/QueryList';
import { Screen } from '../../components/layout/Screen';
import { OfferedRideCard } from '../../components/offer/OfferedRideCard';
import { StatusMessage } from '../../components/ui';
import { useGetOfferedRidesQuery } from '../../store/api/rides';

export function OfferedRidesScreen() {
  return (
    <Screen title="My offered rides" isScrollable={false}>
      <QueryList
        query={useGetOfferedRidesQuery()}
        renderItem={(ride) => <OfferedRideCard ride={ride} />}
        empty={
          <StatusMessage
            icon="steering"
            title="No upcoming rides"
            message="Rides you publish from Offer ride appear here."
          />
        }
      />
    </Screen>
  );
}
