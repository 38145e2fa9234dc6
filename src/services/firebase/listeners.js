import { onSnapshot } from 'firebase/firestore';
import { decodeSnapshot } from '../../../functions/domain/datetimeFields.js';

// Only server-confirmed snapshots are reported: offline, Firestore's empty memory cache would
// otherwise look like an empty result, and a rejected write would look saved.
function watchSnapshots(source, decode, { onData, onError }) {
  const handleSnapshot = (snapshot) => {
    const { fromCache, hasPendingWrites } = snapshot.metadata;
    if (!fromCache && !hasPendingWrites) onData(decode(snapshot));
  };
  return onSnapshot(source, { includeMetadataChanges: true }, handleSnapshot, onError);
}

export const watchDocument = (reference, observer) =>
  watchSnapshots(reference, decodeSnapshot, observer);

export const watchQuery = (query, observer) =>
  watchSnapshots(query, (snapshot) => snapshot.docs.map(decodeSnapshot), observer);
