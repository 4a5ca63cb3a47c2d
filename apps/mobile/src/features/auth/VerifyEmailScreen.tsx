import { verifyEmail } from '@messenger/client';
import { codeSchema } from '@messenger/protocol';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { t } from '../../i18n/translate';
import { useClient, useServices } from '../../shell/app-services';
import { FormScreen } from '../../ui/form/FormScreen';
import { SubmitButton } from '../../ui/form/SubmitButton';
import { TextField } from '../../ui/form/TextField';
import { useAppForm } from '../../ui/form/use-app-form';
import { navigateBack } from '../../ui/Header';
import { ResendCodeButton } from './ResendCodeButton';

export function VerifyEmailScreen(): ReactNode {
  const { email } = useLocalSearchParams<{ email: string }>();
  const { showToast } = useServices();
  const client = useClient();
  const form = useAppForm({
    schema: z.object({ code: codeSchema }),
    defaultValues: { code: '' },
    fieldByErrorCode: { invalid_code: 'code' },
    async onSubmit({ code }) {
      await verifyEmail(client, code);
      showToast(t('auth.emailVerified'), 'success');
      navigateBack();
    },
  });

  return (
    <FormScreen title={t('auth.verifyEmail')} description={t('auth.verifyEmailDescription', { email })}>
      <TextField
        form={form}
        name="code"
        kind="code"
        label={t('auth.code')}
        invalidText={t('auth.invalidCode')}
        autoFocus
        isLast
      />
      <SubmitButton form={form} label={t('auth.confirm')} />
      <ResendCodeButton email={email} purpose="verifyEmail" />
    </FormScreen>
  );
}
