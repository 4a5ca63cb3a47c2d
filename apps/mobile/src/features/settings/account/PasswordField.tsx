import { passwordSchema } from '@messenger/protocol';
import type { ReactNode } from 'react';
import type { FieldValues, Path } from 'react-hook-form';
import { z } from 'zod';
import { t } from '../../../i18n/translate';
import { TextField } from '../../../ui/form/TextField';
import type { AppForm } from '../../../ui/form/use-app-form';
import { useAccount } from '../../users/use-account';

const unusedFieldSchema = z.string().transform(() => undefined);

/** The schema of a PasswordField. An account that signs in only with codes has no password to enter. */
export function usePasswordFieldSchema(): z.ZodType<string | undefined, string> {
  return useAccount().hasPassword ? passwordSchema : unusedFieldSchema;
}

/** The last field of a form that needs the account's password. */
export function PasswordField<Input extends FieldValues, Output>(props: {
  form: AppForm<Input, Output>;
  name: Path<Input>;
}): ReactNode {
  if (!useAccount().hasPassword) return null;
  return (
    <TextField
      {...props}
      kind="password"
      label={t('auth.password')}
      invalidText={t('auth.missingPassword')}
      isLast
    />
  );
}
