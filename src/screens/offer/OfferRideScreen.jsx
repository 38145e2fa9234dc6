import { REFUSAL_MESSAGES } from '../../../functions/domain/refusals.js';
import { isVerifiedPilot } from '../../../functions/domain/statuses.js';
import { Screen } from '../../components/layout/Screen';
import { OfferForm } from '../../components/offer/OfferForm';
import { Button, QueryState, StatusMessage } from '../../components/ui';
import { useProfile } from '../../hooks/useSession';
import { useGetVehiclesQuery } from '../../store/api/vehicles';

export function OfferRideScreen({ navigation }) {
  const profile = useProfile();
  const query = useGetVehiclesQuery();
  const vehicles = query.data?.filter(({ verified }) => verified) ?? [];
  const screenProps = {
    title: 'Offer ride',
    kind: 'tab',
    headerAction: (
      <Button
        label="My offered rides"
        variant="link"
        isCompact
        onPress={() => navigation.navigate('OfferedRides')}
      />
    ),
  };

  if (isVerifiedPilot(profile) && vehicles.length > 0)
    return <OfferForm vehicles={vehicles} screenProps={screenProps} />;
  return (
    <Screen {...screenProps}>
      <QueryState query={query}>
        {() => <StatusMessage icon="steering" title={REFUSAL_MESSAGES.pilot_not_verified} />}
      </QueryState>
    </Screen>
  );
}
