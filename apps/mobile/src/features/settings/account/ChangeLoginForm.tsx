import { passwordSchema } from '@messenger/protocol';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { t } from '../../../i18n/translate';
import { DiscardConfirmation } from '../../../ui/form/DiscardConfirmation';
import { FormScreen } from '../../../ui/form/FormScreen';
import { createOptionalFieldSchema } from '../../../ui/form/optional-field';
import { SubmitButton } from '../../../ui/form/SubmitButton';
import { TextField } from '../../../ui/form/TextField';
import { useAppForm } from '../../../ui/form/use-app-form';
import { useAccount } from '../../users/use-account';
import { PasswordField } from './PasswordField';

export interface LoginChange {
  /** null removes the login. */
  login: string | null;
  password: string;
}

interface ChangeLoginFormProps {
  kind: 'email' | 'phone';
  loginSchema: z.ZodType<string, string>;
  onSubmit: (change: LoginChange) => Promise<void>;
}

export function ChangeLoginForm({ kind, loginSchema, onSubmit }: ChangeLoginFormProps): ReactNode {
  const account = useAccount();
  const form = useAppForm({
    schema: z.object({ login: createOptionalFieldSchema(loginSchema), password: passwordSchema }),
    defaultValues: { login: account[kind] ?? '', password: '' },
    fieldByErrorCode: { wrong_password: 'password', login_taken: 'login', last_login: 'login' },
    onSubmit,
  });

  return (
    <FormScreen title={t(`settings.${kind}`)} description={t(`settings.changeLogin.${kind}.description`)}>
      <TextField
        form={form}
        name="login"
        kind={kind}
        label={t(`settings.${kind}`)}
        invalidText={t(`settings.changeLogin.${kind}.invalid`)}
      />
      <PasswordField form={form} name="password" />
      <SubmitButton form={form} label={t(`settings.changeLogin.${kind}.submit`)} />
      <DiscardConfirmation form={form} />
    </FormScreen>
  );
}
