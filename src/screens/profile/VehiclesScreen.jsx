import { QueryList } from '../../components/layout/QueryList';
import { Screen } from '../../components/layout/Screen';
import { VehicleListItem } from '../../components/profile/VehicleListItem';
import { Button, StatusMessage } from '../../components/ui';
import { useGetVehiclesQuery } from '../../store/api/vehicles';

export function VehiclesScreen({ navigation }) {
  return (
    <Screen
      title="Vehicles"
      isScrollable={false}
      footer={
        <Button
          label="Add a vehicle"
          icon="plus"
          onPress={() => navigation.navigate('VehicleForm')}
        />
      }
    >
      <QueryList
        query={useGetVehiclesQuery()}
        renderItem={(vehicle) => <VehicleListItem vehicle={vehicle} />}
        empty={
          <StatusMessage
            icon="motorbike"
            title="No vehicles yet"
            message="Add your own bike or car to offer rides with it."
          />
        }
      />
    </Screen>
  );
}
