import { useNavigation } from '@react-navigation/native';
import { getVehicleStatus } from '../../../functions/domain/verification.js';
import { useProfile } from '../../hooks/useSession';
import { LinkRow, Text } from '../ui';
import { VerificationBadge } from './VerificationBadge';

export function PilotChecklist({ vehicles }) {
  const navigation = useNavigation();
  const profile = useProfile();
  const vehicleStates = vehicles.map((vehicle) => getVehicleStatus(vehicle).state);
  const bestVehicleState = ['approved', 'pending', 'rejected'].find((state) =>
    vehicleStates.includes(state),
  );
  const steps = [
    {
      label: 'Identity',
      icon: 'shield-account',
      state: profile.verification,
      routeName: 'Verification',
    },
    {
      label: 'Driving licence',
      icon: 'card-account-details',
      state: profile.licenceVerification,
      routeName: 'Verification',
    },
    {
      label: 'A verified vehicle',
      icon: 'car',
      state: bestVehicleState ?? 'none',
      routeName: 'Vehicles',
    },
  ];

  return (
    <>
      <Text role="heading" variant="heading">
        To offer rides, you need
      </Text>
      {steps.map(({ label, icon, state, routeName }) => (
        <LinkRow
          key={label}
          label={label}
          icon={icon}
          onPress={() => navigation.navigate(routeName)}
        >
          <VerificationBadge state={state} />
        </LinkRow>
      ))}
    </>
  );
}
