import type { Typist } from '@messenger/client';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** Short-lived state that is never stored. */
interface ActivityState {
  typists: Typist[];
}

const initialState: ActivityState = { typists: [] };

export const activitySlice = createSlice({
  name: 'activity',
  initialState,
  reducers: {
    typistsChanged(state, { payload }: PayloadAction<Typist[]>) {
      state.typists = payload;
    },
  },
});

export const { typistsChanged } = activitySlice.actions;
