import { signInWithCode } from '@messenger/client';
import { codeSchema } from '@messenger/protocol';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { t } from '../../i18n/translate';
import { useServices } from '../../shell/app-services';
import { SubmitButton } from '../../ui/form/SubmitButton';
import { useAppForm } from '../../ui/form/use-app-form';
import { AuthScreen } from './AuthScreen';
import { CodeField } from './CodeField';
import { ResendCodeButton } from './ResendCodeButton';

export function CodeSignInScreen(): ReactNode {
  const { email } = useLocalSearchParams<{ email: string }>();
  const { sessionManager } = useServices();
  const form = useAppForm({
    schema: z.object({ code: codeSchema }),
    defaultValues: { code: '' },
    fieldByErrorCode: { invalid_code: 'code' },
    onSubmit: ({ code }) => signInWithCode(sessionManager, { email, code }),
  });

  return (
    <AuthScreen hasBackButton title={t('auth.codeTitle')} description={t('auth.codeDescription', { email })}>
      <CodeField form={form} name="code" isLast />
      <SubmitButton form={form} label={t('auth.signIn')} />
      <ResendCodeButton email={email} purpose="signIn" />
    </AuthScreen>
  );
}
