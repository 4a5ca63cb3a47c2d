import { router } from 'expo-router';
import ScanFace from 'lucide-react-native/icons/scan-face';
import { type ReactNode, useDeferredValue, useEffect } from 'react';
import { BackHandler } from 'react-native';
import { t } from '../../../i18n/translate';
import { useServices } from '../../../shell/app-services';
import { useRunAction } from '../../../shell/use-run-action';
import { useSubjectValue } from '../../../store/use-observable';
import { Header } from '../../../ui/Header';
import { Screen } from '../../../ui/Screen';
import { useBackButton } from '../../../ui/use-back-button';
import { IdentityPrompt } from './IdentityPrompt';
import { PinPrompt } from './PinPrompt';

function ExitOnBackButton(): ReactNode {
  useBackButton(() => BackHandler.exitApp());
  return null;
}

export function AppLockScreen(): ReactNode {
  const { appLock, isForeground } = useServices();
  const runAction = useRunAction();
  const allowsBiometrics = useSubjectValue(appLock.pinRecord)?.allowsBiometrics;
  const isVisible = useSubjectValue(isForeground);
  // The newest back button listener runs first. On a cold start, the navigator adds its own in the first commit.
  const isAfterFirstCommit = useDeferredValue(true, false);
  const biometricsKey = {
    icon: ScanFace,
    label: t('lock.useBiometrics'),
    onPress: () => runAction(appLock.unlockWithBiometrics()),
  };

  useEffect(() => {
    if (isVisible) runAction(appLock.unlockWithBiometrics());
  }, [appLock, isVisible, runAction]);

  return (
    <Screen>
      {isAfterFirstCommit && <ExitOnBackButton />}
      <PinPrompt
        title={t('lock.enterPin')}
        extraKey={allowsBiometrics ? biometricsKey : undefined}
        onVerified={() => appLock.unlockScreens()}
      />
    </Screen>
  );
}

function closeHiddenChats(): void {
  router.dismissTo('/');
}

export function HiddenChatsLockScreen(): ReactNode {
  const { appLock } = useServices();
  useBackButton(closeHiddenChats);
  return (
    <Screen avoidsKeyboard={false}>
      <Header title={t('lock.hiddenChats')} onBack={closeHiddenChats} />
      <IdentityPrompt onVerified={() => appLock.unlockScreens()} />
    </Screen>
  );
}
