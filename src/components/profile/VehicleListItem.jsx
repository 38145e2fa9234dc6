import { useNavigation } from '@react-navigation/native';
import { isSubmitted } from '../../../functions/domain/statuses.js';
import { formatCount } from '../../../functions/domain/text.js';
import { getVehicleStatus } from '../../../functions/domain/verification.js';
import { useDeleteVehicleMutation } from '../../store/api/vehicles';
import { ConfirmedAction } from '../form/ConfirmedAction';
import { VehicleSummary } from '../ride/VehicleSummary';
import { Button, Card, Row, Text } from '../ui';
import { VerificationBadge } from '../verification/VerificationBadge';

export function VehicleListItem({ vehicle }) {
  const navigation = useNavigation();
  const deleteVehicle = useDeleteVehicleMutation();
  const { state } = getVehicleStatus(vehicle);

  return (
    <Card testID="vehicle">
      <VehicleSummary vehicle={vehicle} plate={vehicle.plate} />
      <Row isSpread>
        <Text variant="small" tone="secondary">
          {formatCount(vehicle.seats, 'passenger seat')}
        </Text>
        <VerificationBadge state={state} />
      </Row>
      {!isSubmitted(state) && (
        <Button
          label="Add registration photo"
          isCompact
          onPress={() => navigation.navigate('Verification')}
        />
      )}
      {vehicle.lockedBy.length > 0 ? (
        <Text variant="caption" tone="secondary">
          This vehicle has upcoming rides, so it cannot be edited or deleted.
        </Text>
      ) : (
        <Row>
          <Button
            label="Edit"
            icon="pencil"
            variant="outline"
            isCompact
            onPress={() => navigation.navigate('VehicleForm', { vehicle })}
          />
          <ConfirmedAction
            label="Delete vehicle"
            message={`${vehicle.plate} is removed from your account.`}
            confirmLabel="Yes, delete"
            mutation={deleteVehicle}
            input={vehicle.id}
          />
        </Row>
      )}
    </Card>
  );
}
