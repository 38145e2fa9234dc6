import { disableNetwork, enableNetwork } from 'firebase/firestore';

/**
 * On React Native, Firestore cannot observe connectivity and backs off for up to a minute.
 * Restarting its streams sends a queued SOS or ping as soon as the connection returns.
 */
export function reconnectWhenOnline(db, network) {
  let wasOnline = true;
  network.watchConnection((isOnline) => {
    if (isOnline && !wasOnline) disableNetwork(db).then(() => enableNetwork(db));
    wasOnline = isOnline;
  });
}
