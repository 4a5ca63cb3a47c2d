import { changePassword } from '@messenger/client';
import { newPasswordSchema, passwordSchema } from '@messenger/protocol';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { t } from '../../i18n/translate';
import { useClient, useServices } from '../../shell/app-services';
import { FormScreen } from '../../ui/form/FormScreen';
import { SubmitButton } from '../../ui/form/SubmitButton';
import { TextField } from '../../ui/form/TextField';
import { useAppForm } from '../../ui/form/use-app-form';
import { navigateBack } from '../../ui/Header';
import { FirstPasswordScreen } from '../settings/account/FirstPasswordScreen';
import { useAccount } from '../users/use-account';
import { NewPasswordField } from './NewPasswordField';

export function ChangePasswordScreen(): ReactNode {
  const { showToast } = useServices();
  const client = useClient();
  const { hasPassword } = useAccount();
  const form = useAppForm({
    schema: z.object({
      currentPassword: passwordSchema,
      newPassword: newPasswordSchema,
    }),
    defaultValues: { currentPassword: '', newPassword: '' },
    fieldByErrorCode: { wrong_password: 'currentPassword' },
    async onSubmit(passwords) {
      await changePassword(client, passwords);
      showToast(t('auth.passwordChanged'), 'success');
      navigateBack();
    },
  });

  if (!hasPassword) return <FirstPasswordScreen onSaved={navigateBack} />;
  return (
    <FormScreen title={t('auth.changePassword')} description={t('auth.changePasswordDescription')}>
      <TextField
        form={form}
        name="currentPassword"
        kind="password"
        label={t('auth.currentPassword')}
        invalidText={t('auth.missingPassword')}
      />
      <NewPasswordField form={form} name="newPassword" />
      <SubmitButton form={form} label={t('general.save')} />
    </FormScreen>
  );
}
