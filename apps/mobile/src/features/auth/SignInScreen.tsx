import { signIn } from '@messenger/client';
import { createLoginSchema, emailSchema, passwordSchema } from '@messenger/protocol';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { getRegionCode } from '../../i18n/region';
import { t } from '../../i18n/translate';
import { useServices } from '../../shell/app-services';
import { TextButton } from '../../ui/Button';
import { SubmitButton } from '../../ui/form/SubmitButton';
import { TextField } from '../../ui/form/TextField';
import { useAppForm } from '../../ui/form/use-app-form';
import { Text } from '../../ui/Text';
import { AuthScreen } from './AuthScreen';

export function SignInScreen(): ReactNode {
  const { sessionManager } = useServices();
  const form = useAppForm({
    schema: z.object({ login: createLoginSchema(getRegionCode()), password: passwordSchema }),
    defaultValues: { login: '', password: '' },
    fieldByErrorCode: { invalid_credentials: 'password' },
    onSubmit: (credentials) => signIn(sessionManager, credentials),
  });

  const login = useWatch({ control: form.control, name: 'login' });

  function openCodeRequest(): void {
    router.push({ pathname: '/request-code', params: { email: emailSchema.safeParse(login).data } });
  }

  const footer = (
    <>
      <Text color="secondaryText">{t('auth.newHere')}</Text>
      <TextButton label={t('auth.createAccount')} onPress={() => router.push('/sign-up')} />
    </>
  );
  return (
    <AuthScreen title={t('auth.signInTitle')} description={t('auth.signInDescription')} footer={footer}>
      <TextField
        form={form}
        name="login"
        kind="login"
        label={t('auth.login')}
        invalidText={t('auth.invalidLogin')}
      />
      <TextField
        form={form}
        name="password"
        kind="password"
        label={t('auth.password')}
        invalidText={t('auth.missingPassword')}
        isLast
      />
      <SubmitButton form={form} label={t('auth.signIn')} />
      <TextButton label={t('auth.forgotPassword')} onPress={openCodeRequest} />
    </AuthScreen>
  );
}
