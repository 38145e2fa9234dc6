import { useCallback, useState } from 'react';
import { useSelector } from 'react-redux';
import {
  getIdentityStatus,
  getLicenceStatus,
  getVehicleStatus,
} from '../../../functions/domain/verification.js';
import { DiscardGuard } from '../../components/form/DiscardGuard';
import { Screen } from '../../components/layout/Screen';
import { Button, QueryState, Text } from '../../components/ui';
import { VerificationCard } from '../../components/verification/VerificationCard';
import { useProfile } from '../../hooks/useSession';
import { useGetVehiclesQuery } from '../../store/api/vehicles';
import { selectRoleView } from '../../store/slices/session';

export function VerificationScreen({ navigation }) {
  const profile = useProfile();
  const vehiclesQuery = useGetVehiclesQuery();
  const isPilot = useSelector(selectRoleView) === 'pilot' || vehiclesQuery.data?.length > 0;

  const [dirtyFormCount, setDirtyFormCount] = useState(0);
  const trackDirtyForm = useCallback(() => {
    setDirtyFormCount((count) => count + 1);
    return () => setDirtyFormCount((count) => count - 1);
  }, []);

  const photoPrompt = !profile.photoUrl && (
    <>
      <Text variant="small" tone="secondary">
        Add a profile photo first. We compare it with your ID, and others recognise you by it.
      </Text>
      <Button
        label="Add a profile photo"
        isCompact
        onPress={() => navigation.navigate('EditProfile')}
      />
    </>
  );

  const renderVehicles = (vehicles) =>
    vehicles.length === 0 ? (
      <Button
        label="Add a vehicle"
        icon="plus"
        variant="outline"
        onPress={() => navigation.navigate('VehicleForm')}
      />
    ) : (
      vehicles.map((vehicle) => (
        <VerificationCard
          onDirty={trackDirtyForm}
          key={vehicle.id}
          title={vehicle.plate}
          subject="vehicle"
          vehicleId={vehicle.id}
          status={getVehicleStatus(vehicle)}
        />
      ))
    );

  return (
    <Screen title="Verification">
      <Text variant="small" tone="secondary">
        Everyone who rides is verified. Only you and Veldam staff can see your documents.
      </Text>
      <VerificationCard
        onDirty={trackDirtyForm}
        title="Identity"
        subject="identity"
        status={getIdentityStatus(profile)}
        blocker={photoPrompt}
      />
      {isPilot && (
        <>
          <VerificationCard
            onDirty={trackDirtyForm}
            title="Driving licence"
            subject="licence"
            status={getLicenceStatus(profile)}
          />
          <QueryState query={vehiclesQuery} skeletonRows={1}>
            {renderVehicles}
          </QueryState>
        </>
      )}
      <DiscardGuard isDirty={dirtyFormCount > 0} />
    </Screen>
  );
}
