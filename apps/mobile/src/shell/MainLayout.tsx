import { Stack } from 'expo-router';
import { type ReactNode, useEffect } from 'react';
import { PendingShareRedirect } from '../features/media/share/PendingShareRedirect';
import { NotificationNavigator } from '../features/notifications/NotificationNavigator';
import { PinGate } from '../features/settings/lock/PinGate';
import { ProfileSetupScreen } from '../features/users/ProfileSetupScreen';
import { useAccount } from '../features/users/use-account';
import { getErrorText } from '../i18n/error-text';
import { useSubjectValue } from '../store/use-observable';
import { OverlayProvider } from '../ui/OverlayProvider';
import { useTheme } from '../ui/theme';
import { SignedInClientContext, useClient, useServices } from './app-services';
import { getStackOptions } from './stack-options';

function MainStack(): ReactNode {
  const { showToast } = useServices();
  const { outbox } = useClient();
  const theme = useTheme();
  const needsProfile = useAccount().displayName === '';

  useEffect(() => {
    const subscription = outbox.actionRejected.subscribe((error) => showToast(getErrorText(error), 'error'));
    return () => subscription.unsubscribe();
  }, [outbox, showToast]);

  return needsProfile ? (
    <ProfileSetupScreen />
  ) : (
    <>
      <Stack screenOptions={getStackOptions(theme)} />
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
          <MainStack />
        </OverlayProvider>
      </PinGate>
    </SignedInClientContext>
  );
}
