import type { CallSession } from '@messenger/client';
import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SignedInClientContext, useServices } from '../../shell/app-services';
import { useSubjectValue } from '../../store/use-observable';
import { IsCoveredContext } from '../../ui/covered-context';
import { useAutoplaySuspension } from '../media/recording/autoplay-suspension';
import { CallBar } from './CallBar';
import { CallScreen, isMicrophoneDenied } from './CallScreen';

export const ENDED_CALL_DISPLAY_MS = 2000;

interface CurrentCallProps {
  session: CallSession;
  isScreenOpen: boolean;
  onScreenOpenChange: (isOpen: boolean) => void;
}

function CurrentCall({ session, isScreenOpen, onScreenOpenChange }: CurrentCallProps): ReactNode {
  const { clock } = useServices();
  const view = useSubjectValue(session.view);
  const isAutoDismissed =
    view.status.phase === 'ended' && !view.status.errorCode && !isMicrophoneDenied(view);

  useEffect(() => {
    if (!isAutoDismissed) return;
    return clock.startTimer(ENDED_CALL_DISPLAY_MS, () => session.dismissCall());
  }, [clock, isAutoDismissed, session]);

  function closeScreen(): void {
    if (session.isEnded) session.dismissCall();
    else onScreenOpenChange(false);
  }

  if (!isScreenOpen) return <CallBar view={view} onPress={() => onScreenOpenChange(true)} />;
  return <CallScreen session={session} view={view} onMinimize={closeScreen} />;
}

/** Shows the current call over children, or as a bar above them. children include the PIN lock. */
export function CallHost({ children }: { children: ReactNode }): ReactNode {
  const { calls, sessionManager } = useServices();
  const client = useSubjectValue(sessionManager.client);
  const session = useSubjectValue(calls.currentCall);
  const [minimizedSession, setMinimizedSession] = useState<CallSession | null>(null);
  const isScreenOpen = session !== null && session !== minimizedSession;
  useAutoplaySuspension(session !== null);
  return (
    <View style={styles.host}>
      <View aria-hidden={isScreenOpen} collapsable={false} style={styles.screens}>
        <IsCoveredContext value={isScreenOpen}>{children}</IsCoveredContext>
      </View>
      {session && client && (
        <SignedInClientContext value={client}>
          <CurrentCall
            key={session.id}
            session={session}
            isScreenOpen={isScreenOpen}
            onScreenOpenChange={(isOpen) => setMinimizedSession(isOpen ? null : session)}
          />
        </SignedInClientContext>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // The last child is drawn in front, and the reversed direction puts the bar at the top.
  host: { flex: 1, flexDirection: 'column-reverse' },
  screens: { flex: 1 },
});
