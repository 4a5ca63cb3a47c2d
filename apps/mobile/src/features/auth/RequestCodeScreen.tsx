import { requestCode } from '@messenger/client';
import { emailSchema } from '@messenger/protocol';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { t } from '../../i18n/translate';
import { useServices } from '../../shell/app-services';
import { TextButton } from '../../ui/Button';
import { SubmitButton } from '../../ui/form/SubmitButton';
import { TextField } from '../../ui/form/TextField';
import { useAppForm } from '../../ui/form/use-app-form';
import { AuthScreen } from './AuthScreen';

export function RequestCodeScreen(): ReactNode {
  const { email: initialEmail = '' } = useLocalSearchParams<{ email?: string }>();
  const services = useServices();

  async function requestResetCode({ email }: { email: string }): Promise<void> {
    await requestCode(services, email, 'resetPassword');
    router.push({ pathname: '/reset-password', params: { email } });
  }

  async function requestSignInCode({ email }: { email: string }): Promise<void> {
    await requestCode(services, email, 'signIn');
    router.push({ pathname: '/code-sign-in', params: { email } });
  }

  const form = useAppForm({
    schema: z.object({ email: emailSchema }),
    defaultValues: { email: initialEmail },
    onSubmit: requestResetCode,
  });
  return (
    <AuthScreen
      hasBackButton
      title={t('auth.requestCodeTitle')}
      description={t('auth.requestCodeDescription')}
    >
      <TextField
        form={form}
        name="email"
        kind="email"
        label={t('auth.email')}
        invalidText={t('auth.invalidEmail')}
        isLast
      />
      <SubmitButton form={form} label={t('auth.resetPassword')} />
      <TextButton label={t('auth.signInWithCode')} onPress={() => form.submitWith(requestSignInCode)} />
    </AuthScreen>
  );
}
