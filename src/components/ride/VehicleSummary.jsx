import { formatVehicle } from '../../../functions/domain/text.js';
import { VEHICLE_ICONS } from '../../utils/labels';
import { Badge, Column, Icon, Row, Text } from '../ui';

export function VehicleSummary({ vehicle, plate }) {
  return (
    <Row gap="md">
      <Icon name={VEHICLE_ICONS[vehicle.type]} tone="gold" size={18} />
      <Column fills>
        <Text variant="small">{formatVehicle(vehicle)}</Text>
      </Column>
      {plate && <Badge label={plate} tone="text" />}
    </Row>
  );
}
