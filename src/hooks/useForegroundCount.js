import { useState } from 'react';
import { useForegroundEffect } from './useForegroundEffect';

/** Returns how many times the app has returned to the foreground since this hook mounted. */
export function useForegroundCount() {
  const [foregroundCount, setForegroundCount] = useState(0);
  useForegroundEffect(() => setForegroundCount(foregroundCount + 1));
  return foregroundCount;
}
