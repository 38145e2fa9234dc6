import { createSlice } from '@reduxjs/toolkit';

export const deviceSlice = createSlice({
  name: 'device',
  initialState: { isSessionRestored: false, isOnline: true, toast: null },
  reducers: {
    sessionRestored(state) {
      state.isSessionRestored = true;
    },
    connectionChanged(state, { payload }) {
      state.isOnline = payload;
    },
    toastChanged(state, { payload }) {
      state.toast = payload;
    },
  },
  selectors: {
    selectIsSessionRestored: (state) => state.isSessionRestored,
    selectIsOnline: (state) => state.isOnline,
    selectToast: (state) => state.toast,
  },
});

export const { sessionRestored, connectionChanged, toastChanged } = deviceSlice.actions;
export const { selectIsSessionRestored, selectIsOnline, selectToast } = deviceSlice.selectors;
