import { Screen } from '../../components/layout/Screen';
import { OfferForm } from '../../components/offer/OfferForm';
import { Button, QueryState } from '../../components/ui';
import { PilotChecklist } from '../../components/verification/PilotChecklist';
import { useOfferableVehicles } from '../../hooks/useOfferableVehicles';

export function OfferRideScreen({ navigation }) {
  const { query, offerableVehicles } = useOfferableVehicles();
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

  if (offerableVehicles.length > 0)
    return <OfferForm vehicles={offerableVehicles} screenProps={screenProps} />;
  return (
    <Screen {...screenProps}>
      <QueryState query={query}>{(vehicles) => <PilotChecklist vehicles={vehicles} />}</QueryState>
    </Screen>
  );
}
