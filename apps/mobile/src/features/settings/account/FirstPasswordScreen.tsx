import { changePassword, requestCode } from '@messenger/client';
import { codeSchema, newPasswordSchema } from '@messenger/protocol';
import { type ReactNode, useState } from 'react';
import { z } from 'zod';
import { t } from '../../../i18n/translate';
import { useClient, useServices } from '../../../shell/app-services';
import { FormScreen } from '../../../ui/form/FormScreen';
import { SubmitButton } from '../../../ui/form/SubmitButton';
import { useAppForm } from '../../../ui/form/use-app-form';
import { CodeField } from '../../auth/CodeField';
import { NewPasswordField } from '../../auth/NewPasswordField';
import { ResendCodeButton } from '../../auth/ResendCodeButton';
import { useAccount } from '../../users/use-account';

function CodeRequestForm({ email, onSent }: { email: string; onSent: () => void }): ReactNode {
  const services = useServices();
  const form = useAppForm({
    schema: z.object({}),
    defaultValues: {},
    onSubmit: () => requestCode(services, email, 'resetPassword').then(onSent),
  });
  return <SubmitButton form={form} label={t('settings.sendCode')} />;
}

function PasswordForm({ email, onSaved }: { email: string; onSaved?: () => void }): ReactNode {
  const client = useClient();
  const { showToast } = useServices();
  const form = useAppForm({
    schema: z.object({ code: codeSchema, newPassword: newPasswordSchema }),
    defaultValues: { code: '', newPassword: '' },
    fieldByErrorCode: { invalid_code: 'code' },
    async onSubmit(values) {
      await changePassword(client, values);
      showToast(t('auth.passwordChanged'), 'success');
      onSaved?.();
    },
  });

  return (
    <>
      <CodeField form={form} name="code" />
      <NewPasswordField form={form} name="newPassword" />
      <SubmitButton form={form} label={t('general.save')} />
      <ResendCodeButton email={email} purpose="resetPassword" />
    </>
  );
}

/** Sets the password of an account that has none. Such an account always has an e-mail address. */
export function FirstPasswordScreen({ onSaved }: { onSaved?: () => void }): ReactNode {
  const email = useAccount().email ?? '';
  const [isCodeSent, setIsCodeSent] = useState(false);
  return (
    <FormScreen title={t('auth.setPassword')} description={t('settings.firstPasswordDescription', { email })}>
      {isCodeSent ? (
        <PasswordForm email={email} onSaved={onSaved} />
      ) : (
        <CodeRequestForm email={email} onSent={() => setIsCodeSent(true)} />
      )}
    </FormScreen>
  );
}
