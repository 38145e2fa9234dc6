import { combineSlices, configureStore, createListenerMiddleware } from '@reduxjs/toolkit';
import { rememberEnhancer, rememberReducer } from 'redux-remember';
import { STORAGE_PREFIX } from '../config/storage';
import { baseApi } from './api/baseApi';
import { SESSION_LISTENERS } from './sessionListeners';
import { deviceSlice } from './slices/device';
import { offlineCacheSlice } from './slices/offlineCache';
import { searchSlice } from './slices/search';
import { sessionSlice, userChanged } from './slices/session';
import { sosSlice } from './slices/sos';

const PERSISTED_SLICES = [sessionSlice, searchSlice, offlineCacheSlice];

const reduceSlices = combineSlices(baseApi, deviceSlice, sosSlice, ...PERSISTED_SLICES);

function reduceRoot(state, action) {
  // `api` is cleared by its own action, which also closes its listeners.
  const retainedState = userChanged.match(action)
    ? { device: state.device, api: state.api }
    : state;
  return reduceSlices(retainedState, action);
}

export function createStore(services) {
  const listeners = createListenerMiddleware({ extra: services });
  for (const listener of SESSION_LISTENERS) listeners.startListening(listener);
  const persistence = rememberEnhancer(
    services.storage,
    PERSISTED_SLICES.map(({ name }) => name),
    { prefix: STORAGE_PREFIX },
  );

  return configureStore({
    reducer: rememberReducer(reduceRoot),
    middleware: (getDefaults) =>
      getDefaults({ thunk: { extraArgument: services } })
        .prepend(listeners.middleware)
        .concat(baseApi.middleware),
    enhancers: (getDefaults) => getDefaults().prepend(persistence),
  });
}
