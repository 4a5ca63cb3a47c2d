import { passwordSchema, settingsEndpoints } from '@messenger/protocol';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { t } from '../../../i18n/translate';
import { useClient, useServices } from '../../../shell/app-services';
import { FormScreen } from '../../../ui/form/FormScreen';
import { SubmitButton } from '../../../ui/form/SubmitButton';
import { useAppForm } from '../../../ui/form/use-app-form';
import { PasswordField } from './PasswordField';

export function DeleteAccountScreen(): ReactNode {
  const { api } = useClient();
  const { sessionManager, showToast } = useServices();
  const form = useAppForm({
    schema: z.object({ password: passwordSchema }),
    defaultValues: { password: '' },
    fieldByErrorCode: { wrong_password: 'password' },
    async onSubmit(body) {
      await api.sendRequest(settingsEndpoints.deleteAccount, { body });
      await sessionManager.signOut();
      showToast(t('settings.deleted'), 'success');
    },
  });

  return (
    <FormScreen title={t('settings.deleteAccount')} description={t('settings.deleteDescription')}>
      <PasswordField form={form} name="password" />
      <SubmitButton form={form} label={t('settings.deleteSubmit')} isDestructive />
    </FormScreen>
  );
}
