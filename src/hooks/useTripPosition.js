import { useEffect, useState } from 'react';
import { isValidPoint } from '../../functions/domain/geo.js';
import { TRIP } from '../../functions/domain/limits.js';
import { isPingFresh } from '../../functions/domain/trips.js';
import { useGetPingQuery } from '../store/api/trips';
import { readFix } from './useLocator';
import { useNow } from './useNow';
import { useServices } from './useServices';
import { useIsOnline } from './useSession';

/** Polls this phone's `{ lat, lng, at }` while `isEnabled`, so that SOS has a position ready. */
export function useOwnPosition(isEnabled) {
  const { location, clock } = useServices();
  const [position, setPosition] = useState(null);

  useEffect(() => {
    if (!isEnabled) return;
    async function refreshPosition() {
      const { fix } = await readFix(location, { canPrompt: false });
      if (isValidPoint(fix)) setPosition({ lat: fix.lat, lng: fix.lng, at: clock.now() });
    }
    refreshPosition();
    const timer = setInterval(refreshPosition, TRIP.stalePingAgeMs);
    return () => clearInterval(timer);
  }, [isEnabled, location, clock]);

  return position;
}

/**
 * Returns the pilot's `ping`, and for SOS the `latestPosition`: the newer of it and this phone's
 * own.
 */
export function useTripPosition(rideId) {
  const { data: ping } = useGetPingQuery(rideId);
  const now = useNow(TRIP.pingIntervalMs);
  const isFresh = useIsOnline() && isPingFresh(ping, now);
  const ownPosition = useOwnPosition(!isFresh);
  const isOwnNewer = !isFresh && ownPosition?.at > (ping?.at ?? 0);
  return { ping, isFresh, latestPosition: isOwnNewer ? ownPosition : ping };
}
