import { verifyEmail } from '@messenger/client';
import { codeSchema } from '@messenger/protocol';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { t } from '../../i18n/translate';
import { useClient, useServices } from '../../shell/app-services';
import { FormScreen } from '../../ui/form/FormScreen';
import { SubmitButton } from '../../ui/form/SubmitButton';
import { useAppForm } from '../../ui/form/use-app-form';
import { navigateBack } from '../../ui/Header';
import { CodeField } from './CodeField';
import { ResendCodeButton } from './ResendCodeButton';

interface EmailCodeFormProps {
  email: string;
  submitCode: (code: string) => Promise<void>;
  /** The button that sends a new code. */
  children: ReactNode;
}

export function EmailCodeForm({ email, submitCode, children }: EmailCodeFormProps): ReactNode {
  const { showToast } = useServices();
  const form = useAppForm({
    schema: z.object({ code: codeSchema }),
    defaultValues: { code: '' },
    fieldByErrorCode: { invalid_code: 'code' },
    async onSubmit({ code }) {
      await submitCode(code);
      showToast(t('auth.emailVerified'), 'success');
      navigateBack();
    },
  });

  return (
    <FormScreen title={t('auth.verifyEmail')} description={t('auth.verifyEmailDescription', { email })}>
      <CodeField form={form} name="code" isLast />
      <SubmitButton form={form} label={t('auth.confirm')} />
      {children}
    </FormScreen>
  );
}

export function VerifyEmailScreen(): ReactNode {
  const { email } = useLocalSearchParams<{ email: string }>();
  const client = useClient();
  return (
    <EmailCodeForm email={email} submitCode={(code) => verifyEmail(client, code)}>
      <ResendCodeButton email={email} purpose="verifyEmail" />
    </EmailCodeForm>
  );
}
