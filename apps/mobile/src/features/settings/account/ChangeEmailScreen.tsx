import { confirmEmailChange, removeEmail, requestEmailChange } from '@messenger/client';
import { emailSchema } from '@messenger/protocol';
import { type ReactNode, useState } from 'react';
import { t } from '../../../i18n/translate';
import { useClient, useServices } from '../../../shell/app-services';
import { useRunAction } from '../../../shell/use-run-action';
import { TextButton } from '../../../ui/Button';
import { navigateBack } from '../../../ui/Header';
import { EmailCodeForm } from '../../auth/VerifyEmailScreen';
import { ChangeLoginForm, type LoginChange } from './ChangeLoginForm';

interface EmailChange {
  email: string;
  password: string;
}

function CodeStep({ change }: { change: EmailChange }): ReactNode {
  const client = useClient();
  const { showToast } = useServices();
  const runAction = useRunAction();
  const { email } = change;

  async function resendCode(): Promise<void> {
    await requestEmailChange(client, change);
    showToast(t('auth.codeSent'), 'success');
  }

  return (
    <EmailCodeForm email={email} submitCode={(code) => confirmEmailChange(client, { email, code })}>
      <TextButton label={t('auth.resendCode')} onPress={() => runAction(resendCode())} />
    </EmailCodeForm>
  );
}

export function ChangeEmailScreen(): ReactNode {
  const client = useClient();
  const [pendingChange, setPendingChange] = useState<EmailChange | null>(null);

  async function submitChange({ login: email, password }: LoginChange): Promise<void> {
    if (email === null) return removeEmail(client, { password }).then(navigateBack);
    await requestEmailChange(client, { email, password });
    setPendingChange({ email, password });
  }

  if (pendingChange) return <CodeStep change={pendingChange} />;
  return <ChangeLoginForm kind="email" loginSchema={emailSchema} onSubmit={submitChange} />;
}
