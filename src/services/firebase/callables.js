import { httpsCallable } from 'firebase/functions';
import { parseDatetimes, serializeDatetimes } from '../../../functions/domain/datetimeFields.js';
import { REQUEST_TIMEOUT_MS } from '../../config/timeouts';

export function createFunctionCaller(functions, clock) {
  return async function callFunction(name, input = {}) {
    const callable = httpsCallable(functions, name, { timeout: REQUEST_TIMEOUT_MS });
    const requestedAt = Date.now();
    const response = await callable(serializeDatetimes(input));
    const { respondedAt, ...result } = parseDatetimes(response.data);
    clock.syncWithServer(respondedAt, requestedAt);
    return result;
  };
}
