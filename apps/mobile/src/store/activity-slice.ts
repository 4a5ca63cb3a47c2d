import type { PresenceByUserId, ProgressByKey, Typist } from '@messenger/client';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** Short-lived state that is never stored. */
interface ActivityState {
  typists: Typist[];
  presences: PresenceByUserId;
  transferProgress: ProgressByKey;
}

const initialState: ActivityState = { typists: [], presences: {}, transferProgress: {} };

export const activitySlice = createSlice({
  name: 'activity',
  initialState,
  reducers: {
    presencesChanged(state, { payload }: PayloadAction<PresenceByUserId>) {
      state.presences = payload;
    },
    transferProgressChanged(state, { payload }: PayloadAction<ProgressByKey>) {
      state.transferProgress = payload;
    },
    typistsChanged(state, { payload }: PayloadAction<Typist[]>) {
      state.typists = payload;
    },
  },
});

export const { presencesChanged, transferProgressChanged, typistsChanged } = activitySlice.actions;
