import { requestCode } from '@messenger/client';
import type { CodePurpose } from '@messenger/protocol';
import type { ReactNode } from 'react';
import { t } from '../../i18n/translate';
import { useServices } from '../../shell/app-services';
import { useRunAction } from '../../shell/use-run-action';
import { TextButton } from '../../ui/Button';

export function ResendCodeButton({ email, purpose }: { email: string; purpose: CodePurpose }): ReactNode {
  const services = useServices();
  const runAction = useRunAction();

  async function resendCode(): Promise<void> {
    await requestCode(services, email, purpose);
    services.showToast(t('auth.codeSent'), 'success');
  }

  return <TextButton label={t('auth.resendCode')} onPress={() => runAction(resendCode())} />;
}
