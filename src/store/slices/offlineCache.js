import { createSlice } from '@reduxjs/toolkit';

/**
 * The latest `{ arg, data }` of each live query that must be available offline, by endpoint name.
 */
export const offlineCacheSlice = createSlice({
  name: 'offlineCache',
  initialState: {},
  reducers: {
    resultCached(state, { payload: { endpointName, arg, data } }) {
      state[endpointName] = { arg, data };
    },
    resultEvicted(state, { payload: endpointName }) {
      delete state[endpointName];
    },
  },
  selectors: {
    selectCachedResult: (state, endpointName, arg) =>
      state[endpointName]?.arg === arg ? state[endpointName] : undefined,
  },
});

export const { resultCached, resultEvicted } = offlineCacheSlice.actions;
export const { selectCachedResult } = offlineCacheSlice.selectors;
