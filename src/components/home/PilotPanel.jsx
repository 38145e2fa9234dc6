import { useNavigation } from '@react-navigation/native';
import { useOfferableVehicles } from '../../hooks/useOfferableVehicles';
import { LinkRow, QueryState, Text } from '../ui';
import { PilotChecklist } from '../verification/PilotChecklist';

export function PilotPanel() {
  const navigation = useNavigation();
  const { query, offerableVehicles } = useOfferableVehicles();

  if (offerableVehicles.length === 0) {
    return (
      <QueryState query={query} skeletonRows={2}>
        {(vehicles) => <PilotChecklist vehicles={vehicles} />}
      </QueryState>
    );
  }
  return (
    <>
      <Text role="heading" variant="heading">
        Share your commute
      </Text>
      <Text variant="small" tone="secondary">
        Verified riders book and pay in the app, then meet you at your start point.
      </Text>
      <LinkRow
        label="My offered rides"
        icon="format-list-bulleted"
        onPress={() => navigation.navigate('OfferedRides')}
      />
      <LinkRow label="Vehicles" icon="car" onPress={() => navigation.navigate('Vehicles')} />
    </>
  );
}
