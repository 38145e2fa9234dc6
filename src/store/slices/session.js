import { createSlice } from '@reduxjs/toolkit';
import { SERVED_CITIES } from '../../../functions/domain/area/places.js';

export const sessionSlice = createSlice({
  name: 'session',
  initialState: { userId: null, roleView: 'rider', mapCenter: SERVED_CITIES[0] },
  reducers: {
    /** The root reducer also resets all user data on this action. */
    userChanged(state, { payload }) {
      state.userId = payload;
    },
    roleViewChanged(state, { payload }) {
      state.roleView = payload;
    },
    mapCenterChanged(state, { payload }) {
      state.mapCenter = payload;
    },
  },
  selectors: {
    selectUserId: (state) => state.userId,
    selectRoleView: (state) => state.roleView,
    selectMapCenter: (state) => state.mapCenter,
  },
});

export const { userChanged, roleViewChanged, mapCenterChanged } = sessionSlice.actions;
export const { selectUserId, selectRoleView, selectMapCenter } = sessionSlice.selectors;
