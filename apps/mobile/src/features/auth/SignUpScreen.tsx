import { signUp } from '@messenger/client';
import { createLoginSchema, newPasswordSchema } from '@messenger/protocol';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { getRegionCode } from '../../i18n/region';
import { t } from '../../i18n/translate';
import { useServices } from '../../shell/app-services';
import { SubmitButton } from '../../ui/form/SubmitButton';
import { TextField } from '../../ui/form/TextField';
import { useAppForm } from '../../ui/form/use-app-form';
import { AuthScreen } from './AuthScreen';
import { NewPasswordField } from './NewPasswordField';

export function SignUpScreen(): ReactNode {
  const { sessionManager } = useServices();
  const form = useAppForm({
    schema: z.object({ login: createLoginSchema(getRegionCode()), password: newPasswordSchema }),
    defaultValues: { login: '', password: '' },
    fieldByErrorCode: { login_taken: 'login' },
    onSubmit: (credentials) => signUp(sessionManager, credentials),
  });

  return (
    <AuthScreen hasBackButton title={t('auth.signUpTitle')} description={t('auth.signUpDescription')}>
      <TextField
        form={form}
        name="login"
        kind="login"
        label={t('auth.login')}
        invalidText={t('auth.invalidLogin')}
      />
      <NewPasswordField form={form} name="password" label={t('auth.password')} />
      <SubmitButton form={form} label={t('auth.signUp')} />
    </AuthScreen>
  );
}
