import { resetPassword } from '@messenger/client';
import { codeSchema, newPasswordSchema } from '@messenger/protocol';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { t } from '../../i18n/translate';
import { useServices } from '../../shell/app-services';
import { SubmitButton } from '../../ui/form/SubmitButton';
import { useAppForm } from '../../ui/form/use-app-form';
import { AuthScreen } from './AuthScreen';
import { CodeField } from './CodeField';
import { NewPasswordField } from './NewPasswordField';
import { ResendCodeButton } from './ResendCodeButton';

export function ResetPasswordScreen(): ReactNode {
  const { email } = useLocalSearchParams<{ email: string }>();
  const { sessionManager } = useServices();
  const form = useAppForm({
    schema: z.object({ code: codeSchema, newPassword: newPasswordSchema }),
    defaultValues: { code: '', newPassword: '' },
    fieldByErrorCode: { invalid_code: 'code' },
    onSubmit: (values) => resetPassword(sessionManager, { email, ...values }),
  });

  return (
    <AuthScreen hasBackButton title={t('auth.codeTitle')} description={t('auth.codeDescription', { email })}>
      <CodeField form={form} name="code" />
      <NewPasswordField form={form} name="newPassword" />
      <SubmitButton form={form} label={t('auth.resetPassword')} />
      <ResendCodeButton email={email} purpose="resetPassword" />
    </AuthScreen>
  );
}
