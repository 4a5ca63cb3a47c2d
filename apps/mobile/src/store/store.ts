import type { Client, SessionManager } from '@messenger/client';
import { type Action, combineSlices, configureStore, type Store } from '@reduxjs/toolkit';
import { useSelector } from 'react-redux';
import { EMPTY, map, merge, type Observable, switchMap } from 'rxjs';
import { activitySlice, presencesChanged, transferProgressChanged, typistsChanged } from './activity-slice';
import { accountChanged, chatSyncStateChanged, connectionStateChanged, sessionSlice } from './session-slice';

const reducer = combineSlices(sessionSlice, activitySlice);
export type RootState = ReturnType<typeof reducer>;

export const useAppSelector = useSelector.withTypes<RootState>();

function observeClientActions(client: Client): Observable<Action> {
  return merge(
    client.session.pipe(map((session) => accountChanged(session.user))),
    client.gateway.connectionStateChanged.pipe(map(connectionStateChanged)),
    client.hasSyncedChats.pipe(map(chatSyncStateChanged)),
    client.presence.presences.pipe(map(presencesChanged)),
    client.media.progressByKey.pipe(map(transferProgressChanged)),
    client.typing.typists.pipe(map(typistsChanged)),
  );
}

/** Creates a store that follows the client of each session. */
export function createAppStore(sessionManager: SessionManager): Store<RootState> {
  const store = configureStore({ reducer });
  sessionManager.client
    .pipe(switchMap((client) => (client ? observeClientActions(client) : EMPTY)))
    .subscribe(store.dispatch);
  return store;
}
