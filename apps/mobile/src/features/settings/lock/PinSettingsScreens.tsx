import { observeChatList } from '@messenger/client';
import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useMemo, useState } from 'react';
import { t } from '../../../i18n/translate';
import { useClient, useServices } from '../../../shell/app-services';
import { useAppSelector } from '../../../store/store';
import { useObservable } from '../../../store/use-observable';
import { Header, navigateBack } from '../../../ui/Header';
import { Screen } from '../../../ui/Screen';
import { useSetChatHidden } from '../hidden-chats/use-hide-chat';
import { PasswordPrompt } from './PasswordPrompt';
import { MAX_PIN_LENGTH, MIN_PIN_LENGTH } from './pin-record';
import { PinEntry } from './PinEntry';
import { PinPrompt } from './PinPrompt';

function NewPinEntry(): ReactNode {
  const { hideChatId } = useLocalSearchParams<{ hideChatId?: string }>();
  const { appLock, showToast } = useServices();
  const setChatHidden = useSetChatHidden();
  const [newPin, setNewPin] = useState<string | null>(null);
  const [hasMismatch, setHasMismatch] = useState(false);

  async function confirmPin(repeatedPin: string): Promise<void> {
    if (repeatedPin !== newPin) {
      setHasMismatch(true);
      setNewPin(null);
      return;
    }
    await appLock.setPin(newPin);
    showToast(t('lock.pinSaved'), 'success');
    if (hideChatId) setChatHidden(hideChatId, true);
    else navigateBack();
  }

  if (newPin) {
    return (
      <PinEntry key="repeat" title={t('lock.repeatPin')} maxLength={newPin.length} onSubmit={confirmPin} />
    );
  }
  return (
    <PinEntry
      title={t('lock.choosePin')}
      hint={t(hideChatId ? 'lock.choosePinToHide' : 'lock.choosePinHint')}
      errorText={hasMismatch ? t('lock.pinMismatch') : undefined}
      minLength={MIN_PIN_LENGTH}
      maxLength={MAX_PIN_LENGTH}
      onSubmit={setNewPin}
    />
  );
}

/** A PIN opens the hidden chats, so setting one needs the password unless the account is known to have none. */
function FirstPinEntry(): ReactNode {
  const client = useClient();
  const hasSyncedChats = useAppSelector((state) => state.session.hasSyncedChats);
  const hiddenList = useObservable(useMemo(() => observeChatList(client, 1, true), [client]));
  const [isVerified, setIsVerified] = useState(false);
  if (!hiddenList) return null;
  const needsPassword = !hasSyncedChats || hiddenList.chats.length > 0 || hiddenList.hasMore;
  return needsPassword && !isVerified ? (
    <PasswordPrompt onVerified={() => setIsVerified(true)} />
  ) : (
    <NewPinEntry />
  );
}

function ReplacementPinEntry(): ReactNode {
  const [isVerified, setIsVerified] = useState(false);
  if (isVerified) return <NewPinEntry />;
  return <PinPrompt title={t('lock.enterCurrentPin')} onVerified={() => setIsVerified(true)} />;
}

export function SetPinScreen(): ReactNode {
  const { appLock } = useServices();
  const [isReplacement] = useState(appLock.pinRecord.value !== null);
  return (
    <Screen avoidsKeyboard={false}>
      <Header title={t('lock.pinCode')} />
      {isReplacement ? <ReplacementPinEntry /> : <FirstPinEntry />}
    </Screen>
  );
}

export function RemovePinScreen(): ReactNode {
  const { appLock } = useServices();

  function removePin(): void {
    appLock.removePin();
    navigateBack();
  }

  return (
    <Screen>
      <Header title={t('lock.turnOffPin')} />
      <PinPrompt title={t('lock.enterCurrentPin')} onVerified={removePin} />
    </Screen>
  );
}
