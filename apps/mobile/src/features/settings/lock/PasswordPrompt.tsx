import { passwordSchema, settingsEndpoints } from '@messenger/protocol';
import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { t } from '../../../i18n/translate';
import { useClient } from '../../../shell/app-services';
import { EmptyState } from '../../../ui/EmptyState';
import { FormBody } from '../../../ui/form/FormScreen';
import { SubmitButton } from '../../../ui/form/SubmitButton';
import { useAppForm } from '../../../ui/form/use-app-form';
import { useAccount } from '../../users/use-account';
import { PasswordField } from '../account/PasswordField';

/** Asks for the account's password, which the server checks. */
export function PasswordPrompt({ onVerified }: { onVerified: () => void }): ReactNode {
  const { api } = useClient();
  const { hasPassword } = useAccount();
  const form = useAppForm({
    schema: z.object({ password: passwordSchema }),
    defaultValues: { password: '' },
    fieldByErrorCode: { wrong_password: 'password' },
    onSubmit: (body) => api.sendRequest(settingsEndpoints.checkPassword, { body }).then(onVerified),
  });

  if (!hasPassword) return <EmptyState icon={KeyRound} title={t('lock.passwordMissing')} />;
  return (
    <FormBody description={t('lock.passwordDescription')}>
      <PasswordField form={form} name="password" />
      <SubmitButton form={form} label={t('lock.continue')} />
    </FormBody>
  );
}
