import { changePhone } from '@messenger/client';
import { createPhoneSchema, passwordSchema } from '@messenger/protocol';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { getRegionCode } from '../../../i18n/region';
import { t } from '../../../i18n/translate';
import { useClient } from '../../../shell/app-services';
import { FormScreen } from '../../../ui/form/FormScreen';
import { createOptionalFieldSchema } from '../../../ui/form/optional-field';
import { SubmitButton } from '../../../ui/form/SubmitButton';
import { TextField } from '../../../ui/form/TextField';
import { useAppForm } from '../../../ui/form/use-app-form';
import { navigateBack } from '../../../ui/Header';
import { useAccount } from '../../users/use-account';
import { PasswordField } from './PasswordField';

export function ChangePhoneScreen(): ReactNode {
  const client = useClient();
  const { phone = '' } = useAccount();
  const form = useAppForm({
    schema: z.object({
      phone: createOptionalFieldSchema(createPhoneSchema(getRegionCode())),
      password: passwordSchema,
    }),
    defaultValues: { phone, password: '' },
    fieldByErrorCode: { wrong_password: 'password', login_taken: 'phone', last_login: 'phone' },
    onSubmit: (values) => changePhone(client, values).then(navigateBack),
  });

  return (
    <FormScreen title={t('settings.phone')} description={t('settings.phoneDescription')}>
      <TextField
        form={form}
        name="phone"
        kind="phone"
        label={t('settings.phone')}
        invalidText={t('settings.invalidPhone')}
      />
      <PasswordField form={form} name="password" />
      <SubmitButton form={form} label={t('general.save')} />
    </FormScreen>
  );
}
