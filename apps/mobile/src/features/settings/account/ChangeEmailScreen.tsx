import { confirmEmailChange, removeEmail, requestEmailChange } from '@messenger/client';
import { emailSchema, passwordSchema } from '@messenger/protocol';
import { type ReactNode, useState } from 'react';
import { z } from 'zod';
import { t } from '../../../i18n/translate';
import { useClient, useServices } from '../../../shell/app-services';
import { useRunAction } from '../../../shell/use-run-action';
import { TextButton } from '../../../ui/Button';
import { FormScreen } from '../../../ui/form/FormScreen';
import { createOptionalFieldSchema } from '../../../ui/form/optional-field';
import { SubmitButton } from '../../../ui/form/SubmitButton';
import { TextField } from '../../../ui/form/TextField';
import { useAppForm } from '../../../ui/form/use-app-form';
import { navigateBack } from '../../../ui/Header';
import { EmailCodeForm } from '../../auth/VerifyEmailScreen';
import { useAccount } from '../../users/use-account';
import { PasswordField } from './PasswordField';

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
  const account = useAccount();
  const [pendingChange, setPendingChange] = useState<EmailChange | null>(null);
  const form = useAppForm({
    schema: z.object({ email: createOptionalFieldSchema(emailSchema), password: passwordSchema }),
    defaultValues: { email: account.email ?? '', password: '' },
    fieldByErrorCode: { wrong_password: 'password', last_login: 'email' },
    async onSubmit({ email, password }) {
      if (email === null) return removeEmail(client, { password }).then(navigateBack);
      await requestEmailChange(client, { email, password });
      setPendingChange({ email, password });
    },
  });

  if (pendingChange) return <CodeStep change={pendingChange} />;
  return (
    <FormScreen title={t('auth.email')} description={t('settings.emailDescription')}>
      <TextField
        form={form}
        name="email"
        kind="email"
        label={t('auth.email')}
        invalidText={t('settings.invalidEmail')}
      />
      <PasswordField form={form} name="password" />
      <SubmitButton form={form} label={t('users.continue')} />
    </FormScreen>
  );
}
