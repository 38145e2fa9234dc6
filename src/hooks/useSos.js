import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { TRIP } from '../../functions/domain/limits.js';
import { buildSosText } from '../../functions/domain/trips.js';
import { useGetContactsQuery } from '../store/api/account';
import { useForegroundEffect } from './useForegroundEffect';
import { useServices } from './useServices';
import { useProfile } from './useSession';

/**
 * Raises an SOS on mount. It uses only data that is on the phone, and never waits for network or
 * GPS.
 */
export function useSos({ trip, position }) {
  const { telephony, sosQueue, clock, createId } = useServices();
  const { id: userId, name } = useProfile();
  const { data: contacts = [] } = useGetContactsQuery();
  const [error, setError] = useState(null);
  const hasComposedSms = useRef(false);

  function composeSms() {
    hasComposedSms.current = true;
    const phones = contacts.map(({ phone }) => phone);
    telephony
      .composeSms(phones, buildSosText({ name, trip, position, now: clock.now() }))
      .catch(() => setError({ message: 'We could not open your SMS app.' }));
  }

  function openDialer() {
    const message = `The call did not start. Try again, or dial ${TRIP.emergencyNumber} yourself.`;
    telephony.openDialer(TRIP.emergencyNumber).catch(() => setError({ message }));
  }

  const raiseSos = useEffectEvent(() => {
    const { rideId, bookingId } = trip;
    const { lat, lng } = position ?? trip.from;
    sosQueue.enqueueEvent({ id: createId(), userId, rideId, bookingId, lat, lng, at: clock.now() });
    openDialer();
  });
  useEffect(() => {
    raiseSos();
  }, []);

  // A phone cannot show the dialer and the composer at once.
  useForegroundEffect(() => {
    if (contacts.length > 0 && !hasComposedSms.current) composeSms();
  });

  return { openDialer, composeSms, contacts, error };
}
