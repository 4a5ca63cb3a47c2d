import type { ReactNode } from 'react';
import { t } from '../../../i18n/translate';
import { useServices } from '../../../shell/app-services';
import { useSubjectValue } from '../../../store/use-observable';
import type { MenuAction } from '../../../ui/ActionSheet';
import { playHapticImpact } from '../../../ui/haptics';
import { MAX_PIN_ATTEMPT_COUNT } from './app-lock';
import { PinEntry } from './PinEntry';

interface PinPromptProps {
  title: string;
  extraKey?: MenuAction;
  onVerified: () => void;
}

/** Asks for the current PIN. */
export function PinPrompt({ title, extraKey, onVerified }: PinPromptProps): ReactNode {
  const { appLock, showToast } = useServices();
  const pinRecord = useSubjectValue(appLock.pinRecord);

  async function submitPin(pin: string): Promise<void> {
    switch (await appLock.verifyPin(pin)) {
      case 'correct':
        onVerified();
        break;
      case 'incorrect':
        playHapticImpact();
        break;
      case 'signedOut':
        showToast(t('lock.signedOut'), 'error');
    }
  }

  if (!pinRecord) return null;
  const { length, failedAttemptCount } = pinRecord;
  return (
    <PinEntry
      title={title}
      errorText={
        failedAttemptCount > 0
          ? t('lock.wrongPin', { count: MAX_PIN_ATTEMPT_COUNT - failedAttemptCount })
          : undefined
      }
      maxLength={length}
      extraKey={extraKey}
      onSubmit={submitPin}
    />
  );
}
