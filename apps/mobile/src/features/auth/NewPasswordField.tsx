import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { t } from '../../i18n/translate';
import { TextField, type TextFieldProps } from '../../ui/form/TextField';

/** Must be the last field of its form: the return key submits. */
export function NewPasswordField<Input extends FieldValues, Output>({
  label = t('auth.newPassword'),
  ...props
}: Pick<TextFieldProps<Input, Output>, 'form' | 'name'> & { label?: string }): ReactNode {
  return (
    <TextField
      {...props}
      kind="newPassword"
      label={label}
      invalidText={t('auth.invalidNewPassword')}
      isLast
    />
  );
}
