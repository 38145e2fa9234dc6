import { formatDistance } from '../../../functions/domain/geo.js';
import { formatDateTime } from '../../../functions/domain/time.js';
import { BookButton } from '../../components/booking/BookButton';
import { FareBreakdown } from '../../components/booking/FareBreakdown';
import { Screen } from '../../components/layout/Screen';
import { RouteMap } from '../../components/map/RouteMap';
import { MemberLink } from '../../components/ride/MemberLink';
import { RouteSummary } from '../../components/ride/RouteSummary';
import { VehicleSummary } from '../../components/ride/VehicleSummary';
import { Card, DetailRow, Divider, Notice, Text } from '../../components/ui';
import { formatGender } from '../../utils/labels';

export function RideDetailScreen({ route }) {
  const { ride, search } = route.params;
  const footer = (
    <>
      <FareBreakdown seats={search.seats} farePerSeat={ride.farePerSeat} />
      <BookButton ride={ride} search={search} />
    </>
  );

  return (
    <Screen title="Ride detail" footer={footer}>
      <RouteMap polyline={ride.polyline} from={ride.from} to={ride.to} />
      {ride.isApproximate && (
        <Notice message="Points and distances are approximate until your profile is verified." />
      )}
      <Card>
        <Text variant="strong">{formatDateTime(ride.departAt)}</Text>
        <RouteSummary
          from={ride.from}
          to={ride.to}
          fromNote={`Pickup. Meet here, ${formatDistance(ride.pickupKm)} from your start.`}
          toNote={`Drop, ${formatDistance(ride.dropKm)} from your destination.`}
        />
        <Divider />
        <DetailRow label="Route length" value={formatDistance(ride.routeKm)} />
        <DetailRow label="Seats left" value={ride.seatsLeft} />
        {ride.genderPref !== 'any' && (
          <DetailRow label="Riders" value={`${formatGender(ride.genderPref)} only`} />
        )}
      </Card>
      <Card>
        <MemberLink userId={ride.pilotId} member={ride.pilot} />
        <VehicleSummary vehicle={ride.vehicle} />
        <Text variant="caption" tone="secondary">
          You see the number plate once your booking is confirmed.
        </Text>
      </Card>
    </Screen>
  );
}
