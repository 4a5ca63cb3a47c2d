import { requestCode } from '@messenger/client';
import { router } from 'expo-router';
import KeyRound from 'lucide-react-native/icons/key-round';
import LogOut from 'lucide-react-native/icons/log-out';
import MailCheck from 'lucide-react-native/icons/mail-check';
import type { ReactNode } from 'react';
import { t } from '../../i18n/translate';
import { useClient } from '../../shell/app-services';
import { useRunAction } from '../../shell/use-run-action';
import { TextButton } from '../../ui/Button';
import { Header } from '../../ui/Header';
import { ProfileHeading } from '../../ui/ProfileHeading';
import { Screen } from '../../ui/Screen';
import { Section, SectionScrollView } from '../../ui/Section';
import { SectionRow } from '../../ui/SectionRow';
import { palette } from '../../ui/theme';
import { useConfirmSignOut } from '../auth/use-confirm-sign-out';
import { useAccount } from '../users/use-account';
import { formatUsername, getUserAvatar } from '../users/user-display';

export function SettingsScreen(): ReactNode {
  const client = useClient();
  const account = useAccount();
  const runAction = useRunAction();
  const confirmSignOut = useConfirmSignOut();
  const unverifiedEmail = account.isEmailVerified ? null : account.email;

  async function startEmailVerification(email: string): Promise<void> {
    await requestCode(client, email, 'verifyEmail');
    router.navigate({ pathname: '/settings/verify-email', params: { email } });
  }

  return (
    <Screen isGrouped>
      <Header
        title={t('settings.title')}
        actions={<TextButton label={t('settings.edit')} onPress={() => router.push('/settings/profile')} />}
      />
      <SectionScrollView>
        <ProfileHeading
          subject={getUserAvatar(account)}
          subtitle={formatUsername(account.username) ?? account.email ?? account.phone}
        />
        <Section>
          {unverifiedEmail && (
            <SectionRow
              icon={MailCheck}
              iconColor={palette.orange}
              label={t('auth.verifyEmail')}
              onPress={() => runAction(startEmailVerification(unverifiedEmail))}
            />
          )}
          <SectionRow
            icon={KeyRound}
            iconColor={palette.purple}
            label={t(account.hasPassword ? 'auth.changePassword' : 'auth.setPassword')}
            onPress={() => router.push('/settings/password')}
          />
        </Section>
        <Section>
          <SectionRow icon={LogOut} label={t('auth.signOut')} isDestructive onPress={confirmSignOut} />
        </Section>
      </SectionScrollView>
    </Screen>
  );
}
