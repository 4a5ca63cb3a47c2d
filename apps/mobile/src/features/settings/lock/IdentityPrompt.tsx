import type { ReactNode } from 'react';
import { t } from '../../../i18n/translate';
import { useServices } from '../../../shell/app-services';
import { useSubjectValue } from '../../../store/use-observable';
import { PasswordPrompt } from './PasswordPrompt';
import { PinPrompt } from './PinPrompt';

/** Asks for the PIN, or for the account's password on a device without a PIN. */
export function IdentityPrompt({ onVerified }: { onVerified: () => void }): ReactNode {
  const hasPin = useSubjectValue(useServices().appLock.pinRecord) !== null;
  return hasPin ? (
    <PinPrompt title={t('lock.enterPin')} onVerified={onVerified} />
  ) : (
    <PasswordPrompt onVerified={onVerified} />
  );
}
