import type { ConnectionState } from '@messenger/client';
import type { Account } from '@messenger/protocol';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface SessionState {
  /** The account of the current or, during the transition to the sign-in screen, the previous session. */
  account: Account | null;
  connectionState: ConnectionState;
  hasSyncedChats: boolean;
}

const initialState: SessionState = { account: null, connectionState: 'connecting', hasSyncedChats: false };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    accountChanged(state, { payload }: PayloadAction<Account>) {
      state.account = payload;
    },
    connectionStateChanged(state, { payload }: PayloadAction<ConnectionState>) {
      state.connectionState = payload;
    },
    chatSyncStateChanged(state, { payload }: PayloadAction<boolean>) {
      state.hasSyncedChats = payload;
    },
  },
});

export const { accountChanged, connectionStateChanged, chatSyncStateChanged } = sessionSlice.actions;
