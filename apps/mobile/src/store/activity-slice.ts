import type { PresenceByUserId, Typist } from '@messenger/client';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** Short-lived state that is never stored. */
interface ActivityState {
  typists: Typist[];
  presences: PresenceByUserId;
}

const initialState: ActivityState = { typists: [], presences: {} };

export const activitySlice = createSlice({
  name: 'activity',
  initialState,
  reducers: {
    presencesChanged(state, { payload }: PayloadAction<PresenceByUserId>) {
      state.presences = payload;
    },
    typistsChanged(state, { payload }: PayloadAction<Typist[]>) {
      state.typists = payload;
    },
  },
});

export const { presencesChanged, typistsChanged } = activitySlice.actions;
