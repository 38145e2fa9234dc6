import { resultCached, resultEvicted, selectCachedResult } from '../slices/offlineCache';
import { selectUserId } from '../slices/session';
import { baseApi } from './baseApi';

/**
 * Defines a query endpoint fed by one listener: `subscribe(services, { userId, arg }, observer)`.
 * The listener outlives a timeout, so the query recovers by itself when the connection returns.
 * With `isPersisted`, the last result is stored on the device and served until a new one arrives.
 */
export function defineLiveQuery(subscribe, { isPersisted = false } = {}) {
  const unsubscribeByKey = new Map();
  const getListenerKey = (state, arg) => `${selectUserId(state)}/${JSON.stringify(arg)}`;

  function closeListener(key) {
    unsubscribeByKey.get(key)?.();
    unsubscribeByKey.delete(key);
  }

  async function queryFn(
    arg,
    { dispatch, getState, extra, endpoint: endpointName },
    _options,
    runRequest,
  ) {
    const key = getListenerKey(getState(), arg);
    const userId = selectUserId(getState());
    const cachedResult = selectCachedResult(getState(), endpointName, arg);
    let pendingRequest = null;

    function onData(data) {
      if (selectUserId(getState()) !== userId) return;
      if (isPersisted) dispatch(resultCached({ endpointName, arg, data }));
      if (pendingRequest) pendingRequest.resolve(data);
      else dispatch(baseApi.util.upsertQueryEntries([{ endpointName, arg, value: data }]));
    }

    function onError(error) {
      if (selectUserId(getState()) !== userId) return;
      if (selectCachedResult(getState(), endpointName, arg)) dispatch(resultEvicted(endpointName));
      if (pendingRequest) pendingRequest.reject(error);
      // A failed listener is closed. Refetching either reopens it or surfaces the error.
      else
        dispatch(
          baseApi.endpoints[endpointName].initiate(arg, { subscribe: false, forceRefetch: true }),
        );
    }

    closeListener(key);
    unsubscribeByKey.set(key, subscribe(extra, { userId, arg }, { onData, onError }));
    if (cachedResult) return { data: cachedResult.data };

    const result = await runRequest(
      () =>
        new Promise((resolve, reject) => {
          pendingRequest = { resolve, reject };
        }),
    );
    pendingRequest = null;
    return result;
  }

  async function onCacheEntryAdded(arg, { getState, cacheEntryRemoved }) {
    const key = getListenerKey(getState(), arg);
    await cacheEntryRemoved;
    closeListener(key);
  }

  return { queryFn, onCacheEntryAdded };
}
