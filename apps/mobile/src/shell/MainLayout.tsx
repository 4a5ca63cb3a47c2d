import { Stack } from 'expo-router';
import { type ReactNode, useEffect } from 'react';
import { PendingShareRedirect } from '../features/media/share/PendingShareRedirect';
import { VoiceBarHost } from '../features/media/voice/VoiceBar';
import { NotificationNavigator } from '../features/notifications/NotificationNavigator';
import { PinGate } from '../features/settings/lock/PinGate';
import { ProfileSetupScreen } from '../features/users/ProfileSetupScreen';
import { useAccount } from '../features/users/use-account';
import { getErrorText } from '../i18n/error-text';
import { useSubjectValue } from '../store/use-observable';
import { OverlayProvider } from '../ui/OverlayProvider';
import { SignedInClientContext, useClient, useServices } from './app-services';

function MainStack(): ReactNode {
  const { showToast } = useServices();
  const { outbox } = useClient();
  const needsProfile = useAccount().displayName === '';

  useEffect(() => {
    const subscription = outbox.actionRejected.subscribe((error) => showToast(getErrorText(error), 'error'));
    return () => subscription.unsubscribe();
  }, [outbox, showToast]);

  return needsProfile ? (
    <ProfileSetupScreen />
  ) : (
    <>
      <Stack screenOptions={{ headerShown: false }} />
      <PendingShareRedirect />
      <NotificationNavigator />
    </>
  );
}

/** The layout of every screen that requires a session. */
export function MainLayout(): ReactNode {
  const client = useSubjectValue(useServices().sessionManager.client);
  if (!client) return null;
  return (
    <SignedInClientContext value={client}>
      <PinGate>
        <OverlayProvider>
          <VoiceBarHost>
            <MainStack />
          </VoiceBarHost>
        </OverlayProvider>
      </PinGate>
    </SignedInClientContext>
  );
}
