import { isVerifiedPilot } from '../../functions/domain/statuses.js';
import { useGetVehiclesQuery } from '../store/api/vehicles';
import { useProfile } from './useSession';

/** `offerableVehicles` is empty until the pilot and at least one vehicle are verified. */
export function useOfferableVehicles() {
  const isPilot = isVerifiedPilot(useProfile());
  const query = useGetVehiclesQuery();
  return {
    query,
    offerableVehicles: (query.data ?? []).filter(({ verified }) => isPilot && verified),
  };
}
