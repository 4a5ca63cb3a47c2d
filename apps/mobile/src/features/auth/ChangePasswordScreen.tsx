import { changePassword } from '@messenger/client';
import { newPasswordSchema } from '@messenger/protocol';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { t } from '../../i18n/translate';
import { useClient, useServices } from '../../shell/app-services';
import { FormScreen } from '../../ui/form/FormScreen';
import { SubmitButton } from '../../ui/form/SubmitButton';
import { TextField } from '../../ui/form/TextField';
import { useAppForm } from '../../ui/form/use-app-form';
import { navigateBack } from '../../ui/Header';
import { usePasswordFieldSchema } from '../settings/account/PasswordField';
import { useAccount } from '../users/use-account';

export function ChangePasswordScreen(): ReactNode {
  const { showToast } = useServices();
  const client = useClient();
  const { hasPassword } = useAccount();
  const form = useAppForm({
    schema: z.object({
      currentPassword: usePasswordFieldSchema(),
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

  return (
    <FormScreen
      title={t(hasPassword ? 'auth.changePassword' : 'auth.setPassword')}
      description={t('auth.changePasswordDescription')}
    >
      {hasPassword && (
        <TextField
          form={form}
          name="currentPassword"
          kind="password"
          label={t('auth.currentPassword')}
          invalidText={t('auth.missingPassword')}
        />
      )}
      <TextField
        form={form}
        name="newPassword"
        kind="newPassword"
        label={t('auth.newPassword')}
        invalidText={t('auth.invalidNewPassword')}
        isLast
      />
      <SubmitButton form={form} label={t('general.save')} />
    </FormScreen>
  );
}
