import type { ReactNode } from 'react';
import { t } from '../../i18n/translate';
import { TextButton } from '../../ui/Button';
import { AuthScreen } from '../auth/AuthScreen';
import { useConfirmSignOut } from '../auth/use-confirm-sign-out';
import { ProfileForm } from './ProfileForm';

export function ProfileSetupScreen(): ReactNode {
  const confirmSignOut = useConfirmSignOut();
  return (
    <AuthScreen
      hasLogo={false}
      title={t('users.setupTitle')}
      description={t('users.setupDescription')}
      footer={<TextButton label={t('auth.signOut')} onPress={confirmSignOut} />}
    >
      <ProfileForm submitLabel={t('users.continue')} />
    </AuthScreen>
  );
}
