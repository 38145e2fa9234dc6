import { createSlice } from '@reduxjs/toolkit';

/**
 * The `{ trip, position }` of the open emergency, or null. It outlives the screen that raised it.
 */
export const sosSlice = createSlice({
  name: 'sos',
  initialState: null,
  reducers: {
    sosOpened: (_state, { payload }) => payload,
    sosPositionChanged: (state, { payload: position }) => state && { ...state, position },
    sosClosed: () => null,
  },
});

export const { sosOpened, sosPositionChanged, sosClosed } = sosSlice.actions;
export const selectSos = sosSlice.selectSlice;
