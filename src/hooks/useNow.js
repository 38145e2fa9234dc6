import { useEffect, useState } from 'react';
import { useServices } from './useServices';

/** Returns the server-corrected time, refreshed every `intervalMs`. */
export function useNow(intervalMs = 1000) {
  const { clock } = useServices();
  const [now, setNow] = useState(clock.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(clock.now()), intervalMs);
    return () => clearInterval(timer);
  }, [clock, intervalMs]);
  return now;
}
