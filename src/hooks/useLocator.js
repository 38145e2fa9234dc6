import pTimeout from 'p-timeout';
import { useState } from 'react';
import { classifyFix } from '../../functions/domain/area/fixes.js';
import { POSITION_TIMEOUT_MS } from '../config/timeouts';
import { useServices } from './useServices';

const PROBLEM_MESSAGES = {
  outside: 'Veldam runs in Andhra Pradesh and Telangana. You can plan a trip there from anywhere.',
  denied: 'Location is off. Place your pins by hand, anywhere in Andhra Pradesh and Telangana.',
  invalid:
    'We could not read your position. Place your pins by hand, anywhere in Andhra Pradesh and Telangana.',
  imprecise: 'You are near the border and your position is not exact. Place the pin by hand.',
};

/** Resolves to `{ fix }`, or to `{ failure }`: 'denied' or 'invalid'. Never rejects. */
export async function readFix(location, options) {
  try {
    if (!(await location.requestPermission(options))) return { failure: 'denied' };
    return { fix: await pTimeout(location.getFix(options), { milliseconds: POSITION_TIMEOUT_MS }) };
  } catch {
    // A timeout and disabled location services have the same remedy.
    return { failure: 'invalid' };
  }
}

/**
 * `locateUser` resolves to the phone's point if it is served; otherwise to null, and sets
 * `problem`.
 */
export function useLocator() {
  const { location } = useServices();
  const [status, setStatus] = useState('idle');

  async function locateUser({ canPrompt = true } = {}) {
    setStatus('locating');
    const { fix, failure } = await readFix(location, { canPrompt });
    const fixStatus = failure ?? classifyFix(fix);
    setStatus(fixStatus);
    return fixStatus === 'inside' ? { lat: fix.lat, lng: fix.lng } : null;
  }

  return { locateUser, isLocating: status === 'locating', problem: PROBLEM_MESSAGES[status] };
}
