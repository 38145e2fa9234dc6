import { formatDateTime } from '../../../functions/domain/time.js';
import { buildMapLink } from '../../../functions/domain/trips.js';
import { useServices } from '../../hooks/useServices';
import { useGetSosDetailsQuery } from '../../store/api/moderation';
import { formatContact } from '../../utils/labels';
import { VehicleSummary } from '../ride/VehicleSummary';
import { Button, Card, DetailRow, QueryState, Text } from '../ui';

export function SosCard({ event }) {
  const { openUrl } = useServices();
  return (
    <Card>
      <Text variant="strong" tone="danger">
        SOS, {formatDateTime(event.at)}
      </Text>
      <QueryState query={useGetSosDetailsQuery({ eventId: event.id })} skeletonRows={1}>
        {({ author, pilot, vehicle }) => (
          <>
            <DetailRow label="Raised by" value={formatContact(author)} />
            {pilot && <DetailRow label="Owner-pilot" value={formatContact(pilot)} />}
            {vehicle && <VehicleSummary vehicle={vehicle} plate={vehicle.plate} />}
          </>
        )}
      </QueryState>
      <Button
        label="Show position on a map"
        icon="map-marker"
        variant="outline"
        isCompact
        onPress={() => openUrl(buildMapLink(event))}
      />
    </Card>
  );
}
