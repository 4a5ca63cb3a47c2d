import type { ReactNode } from 'react';
import type { FieldValues, Path } from 'react-hook-form';
import { t } from '../../../i18n/translate';
import { TextField } from '../../../ui/form/TextField';
import type { AppForm } from '../../../ui/form/use-app-form';

/** The last field of a form that needs the account's password. */
export function PasswordField<Input extends FieldValues, Output>(props: {
  form: AppForm<Input, Output>;
  name: Path<Input>;
}): ReactNode {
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
