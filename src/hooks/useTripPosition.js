import { useEffect, useState } from 'react';
import { isValidPoint } from '../../functions/domain/geo.js';
import { TRIP } from '../../functions/domain/limits.js';
import { isPingFresh } from '../../functions/domain/trips.js';
import { useGetPingQuery } from '../store/api/trips';
import { readPosition } from './useLocator';
import { useNow } from './useNow';
import { useServices } from './useServices';
import { useIsOnline } from './useSession';

/** Returns the pilot's `ping`, and for SOS the `latestPosition`: the newer of it and this phone's own fix. */
export function useTripPosition(rideId) {
  const { location, clock } = useServices();
  const { data: ping } = useGetPingQuery(rideId);
  const now = useNow(TRIP.pingIntervalMs);
  const isFresh = useIsOnline() && isPingFresh(ping, now);
  const [ownPosition, setOwnPosition] = useState(null);

  useEffect(() => {
    if (isFresh) return;
    async function refreshOwnPosition() {
      const { point } = await readPosition(location, { canPrompt: false });
      if (isValidPoint(point)) setOwnPosition({ ...point, at: clock.now() });
    }
    refreshOwnPosition();
    const timer = setInterval(refreshOwnPosition, TRIP.stalePingAgeMs);
    return () => clearInterval(timer);
  }, [isFresh, location, clock]);

  const isOwnNewer = !isFresh && ownPosition?.at > (ping?.at ?? 0);
  return { ping, isFresh, latestPosition: isOwnNewer ? ownPosition : ping };
}
