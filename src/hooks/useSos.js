import { useRef, useState } from 'react';
import { TRIP } from '../../functions/domain/limits.js';
import { buildSosText } from '../../functions/domain/trips.js';
import { useGetContactsQuery } from '../store/api/account';
import { useForegroundEffect } from './useForegroundEffect';
import { useServices } from './useServices';
import { useProfile } from './useSession';

/** Uses only data that is already on the phone: nothing here waits for the network or for GPS. */
export function useSos(trip, position) {
  const { telephony, sosQueue, clock, createId } = useServices();
  const { id: userId, name } = useProfile();
  const { data: contacts = [] } = useGetContactsQuery();
  const [error, setError] = useState(null);
  const isSmsDue = useRef(false);

  async function composeSms() {
    isSmsDue.current = false;
    const text = buildSosText({ name, trip, position, now: clock.now() });
    await telephony
      .composeSms(
        contacts.map(({ phone }) => phone),
        text,
      )
      .catch(() => setError({ message: 'We could not open your SMS app.' }));
  }

  const openDialer = () =>
    telephony
      .openDialer(TRIP.emergencyNumber)
      .catch(() =>
        setError({
          message: `The call did not start. Try again, or dial ${TRIP.emergencyNumber} yourself.`,
        }),
      );

  function raiseSos() {
    const { lat, lng } = position ?? trip.from;
    sosQueue.enqueueEvent({
      id: createId(),
      userId,
      rideId: trip.rideId,
      bookingId: trip.bookingId,
      lat,
      lng,
      at: clock.now(),
    });
    setError(null);
    isSmsDue.current = contacts.length > 0;
    openDialer();
  }

  // A phone cannot show the dialer and the composer at once.
  useForegroundEffect(() => isSmsDue.current && composeSms());

  return { raiseSos, openDialer, composeSms, contacts, error };
}
