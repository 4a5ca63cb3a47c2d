import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { t } from '../../i18n/translate';
import { TextField, type TextFieldProps } from '../../ui/form/TextField';

export function CodeField<Input extends FieldValues, Output>(
  props: Pick<TextFieldProps<Input, Output>, 'form' | 'name' | 'isLast'>,
): ReactNode {
  return (
    <TextField {...props} kind="code" label={t('auth.code')} invalidText={t('auth.invalidCode')} autoFocus />
  );
}
