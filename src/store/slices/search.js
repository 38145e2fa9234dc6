import { createSlice } from '@reduxjs/toolkit';
import { MAX_SEATS } from '../../../functions/domain/limits.js';

export const searchSlice = createSlice({
  name: 'search',
  // A null `departAt` means "now".
  initialState: {
    from: null,
    to: null,
    departAt: null,
    vehicleType: 'car',
    seats: 1,
    genderPref: 'any',
  },
  reducers: {
    searchChanged(state, { payload }) {
      Object.assign(state, payload);
      state.seats = Math.min(state.seats, MAX_SEATS[state.vehicleType]);
    },
    /**
     * Marks the ends that the server refused. Moving a pin replaces the place and clears the mark.
     */
    searchEndsRefused(state, { payload: ends }) {
      for (const end of ends) state[end].isRefused = true;
    },
  },
});

export const { searchChanged, searchEndsRefused } = searchSlice.actions;
export const selectSearch = searchSlice.selectSlice;
