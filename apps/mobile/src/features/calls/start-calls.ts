import { CallManager, type CallSession, type SessionManager } from '@messenger/client';
import type { User } from '@messenger/protocol';
import { BehaviorSubject, filter, of, switchMap } from 'rxjs';
import type { AppDependencies } from '../../platform/app-dependencies';
import { interruptPlayback } from '../media/exclusive-playback';

export interface Calls {
  currentCall: BehaviorSubject<CallSession | null>;
  /** Returns false during another call. */
  startCall: (peer: User) => boolean;
}

/** Runs a CallManager for each session. It needs no screen, because a push can launch the app in the background. */
export function startCalls(sessionManager: SessionManager, dependencies: AppDependencies): Calls {
  const { callTransport, systemCallUi, reportError } = dependencies;
  const currentCall = new BehaviorSubject<CallSession | null>(null);
  let manager: CallManager | null = null;

  sessionManager.client
    .pipe(
      switchMap((client) => {
        manager = client && new CallManager({ ...client, callTransport, systemCallUi });
        return manager?.currentCall ?? of(null);
      }),
    )
    .subscribe(currentCall);
  currentCall.pipe(filter(Boolean)).subscribe(interruptPlayback);
  // After a sign-out without a network, the server still sends pushes to this device.
  systemCallUi.events.subscribe((event) => {
    if (!manager && event.type === 'reported') {
      systemCallUi.reportEnded(event.callId, 'failed').catch(reportError);
    }
  });

  return { currentCall, startCall: (peer) => manager?.startCall(peer) ?? false };
}
