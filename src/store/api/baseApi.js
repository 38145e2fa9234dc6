import { createApi } from '@reduxjs/toolkit/query/react';
import pTimeout from 'p-timeout';
import { Refusal } from '../../../functions/domain/refusals.js';
import { REQUEST_TIMEOUT_MS } from '../../config/timeouts';
import { describeError } from '../../services/errors';
import { selectIsOnline } from '../slices/device';
import { selectUserId } from '../slices/session';

/**
 * Each endpoint's `query` returns a `request(services, userId)` function. Nothing is retried
 * automatically.
 */
async function runRequest(
  request,
  { extra: services, getState },
  { timeoutMs = REQUEST_TIMEOUT_MS } = {},
) {
  try {
    if (!selectIsOnline(getState())) throw new Refusal('no_network');
    const data = await pTimeout(request(services, selectUserId(getState())), {
      milliseconds: timeoutMs,
    });
    return { data: data ?? null };
  } catch (error) {
    return { error: describeError(error) };
  }
}

export const baseApi = createApi({
  baseQuery: runRequest,
  tagTypes: ['SearchResults', 'Reports', 'Follows'],
  endpoints: () => ({}),
});

export const createCallableQuery = (name) => (input) => (services) =>
  services.callFunction(name, input);
