import { type ReactNode, use, useEffect } from 'react';
import { Keyboard, View } from 'react-native';
import { useServices } from '../../../shell/app-services';
import { useSubjectValue } from '../../../store/use-observable';
import { IsCoveredContext } from '../../../ui/covered-context';
import { createThemedStyles } from '../../../ui/theme';
import { isLockScreenRequired } from './app-lock';
import { AppLockScreen, HiddenChatsLockScreen } from './LockScreens';

/** An effect, because Android's flag belongs to the activity, which can be recreated while the process lives. */
function useAppSwitcherPrivacy(isEnabled: boolean): void {
  const { security, reportError } = useServices();
  useEffect(() => {
    if (!isEnabled) return;
    security.setAppSwitcherPrivacy(true).catch(reportError);
    return () => void security.setAppSwitcherPrivacy(false).catch(reportError);
  }, [isEnabled, security, reportError]);
}

/**
 * Covers children while the app, or a hidden chat that is open, is locked. They stay mounted, so they keep
 * their state, and a link, a notification or a share can navigate underneath.
 */
export function PinGate({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const services = useServices();
  const state = useSubjectValue(services.appLock.state);
  const hasPin = useSubjectValue(services.appLock.pinRecord) !== null;
  const isForeground = useSubjectValue(services.isForeground);
  const isLocked = isLockScreenRequired(state);
  const isProtected = hasPin || state.hiddenScreenCount > 0;
  // On a return to the foreground, the system shows the previous frame until JavaScript has run.
  const isConcealed = isLocked || (isProtected && !isForeground);

  useAppSwitcherPrivacy(isProtected);
  useEffect(() => {
    if (isLocked) Keyboard.dismiss();
  }, [isLocked]);

  return (
    <View style={styles.container}>
      <View
        aria-hidden={isConcealed}
        collapsable={false}
        onFocus={isLocked ? () => Keyboard.dismiss() : undefined}
        style={[styles.content, isConcealed && styles.concealed]}
      >
        <IsCoveredContext value={isLocked || use(IsCoveredContext)}>{children}</IsCoveredContext>
      </View>
      {isLocked && (
        <View style={styles.lockScreen}>
          {state.isAppLocked ? <AppLockScreen /> : <HiddenChatsLockScreen />}
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { flex: 1, backgroundColor: colors.background },
  content: { flex: 1 },
  concealed: { opacity: 0, pointerEvents: 'none' },
  lockScreen: { position: 'absolute', inset: 0 },
}));
