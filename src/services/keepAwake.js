import { randomUUID } from 'expo-crypto';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

const logFailure = (error) => console.warn(`Keep-awake failed: ${error.message}`);

/** Keeps the screen on until the returned function is called. */
export function keepScreenAwake() {
  const tag = randomUUID();
  activateKeepAwakeAsync(tag).catch(logFailure);
  return () => {
    deactivateKeepAwake(tag).catch(logFailure);
  };
}
