import { passwordSchema, settingsEndpoints } from '@messenger/protocol';
import { router } from 'expo-router';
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

  if (!hasPassword) {
    // A pushed screen would open underneath the lock screen of a hidden chat.
    const action = { label: t('auth.setPassword'), onPress: () => router.replace('/settings/password') };
    return <EmptyState icon={KeyRound} title={t('lock.passwordMissing')} action={action} />;
  }
  return (
    <FormBody description={t('lock.passwordDescription')}>
      <PasswordField form={form} name="password" />
      <SubmitButton form={form} label={t('lock.continue')} />
    </FormBody>
  );
}
