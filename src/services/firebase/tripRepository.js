import { doc, setDoc } from 'firebase/firestore';
import { encodeRecord } from '../../../functions/domain/datetimeFields.js';
import { watchDocument } from './listeners';

export function createTripRepository(db) {
  const getPingReference = (rideId) => doc(db, 'rides', rideId, 'pings', 'latest');
  return {
    watchPing: (rideId, observer) => watchDocument(getPingReference(rideId), observer),
    savePing: (ping) => setDoc(getPingReference(ping.rideId), encodeRecord(ping)),
    saveSosEvent: ({ id, ...event }) => setDoc(doc(db, 'sosEvents', id), encodeRecord(event)),
  };
}
