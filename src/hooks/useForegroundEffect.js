import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

/** Calls `onForeground` each time the user returns from another app. */
export function useForegroundEffect(onForeground) {
  const handleStateChange = useEffectEvent((state) => {
    if (state === 'active') onForeground();
  });
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => handleStateChange(state));
    return () => subscription.remove();
  }, []);
}
