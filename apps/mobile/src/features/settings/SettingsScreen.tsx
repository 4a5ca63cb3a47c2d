import { requestCode } from '@messenger/client';
import { router } from 'expo-router';
import Download from 'lucide-react-native/icons/download';
import LogOut from 'lucide-react-native/icons/log-out';
import MailCheck from 'lucide-react-native/icons/mail-check';
import Palette from 'lucide-react-native/icons/palette';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { t } from '../../i18n/translate';
import { useClient, useServices } from '../../shell/app-services';
import { ConnectionBanner } from '../../shell/ConnectionBanner';
import { useRunAction } from '../../shell/use-run-action';
import { useSubjectValue } from '../../store/use-observable';
import { TextButton } from '../../ui/Button';
import { Header } from '../../ui/Header';
import { ProfileHeading } from '../../ui/ProfileHeading';
import { Screen } from '../../ui/Screen';
import { Section, SectionScrollView } from '../../ui/Section';
import { SectionRow } from '../../ui/SectionRow';
import { palette } from '../../ui/theme';
import { useConfirmSignOut } from '../auth/use-confirm-sign-out';
import { NotificationsRow } from '../notifications/NotificationsRow';
import { useAccount } from '../users/use-account';
import { formatUsername, getUserAvatar } from '../users/user-display';
import { PrivacySection } from './PrivacySection';
import { SecuritySection } from './SecuritySection';
import { StorageRow } from './StorageRow';

export function SettingsScreen(): ReactNode {
  const client = useClient();
  const account = useAccount();
  const runAction = useRunAction();
  const confirmSignOut = useConfirmSignOut();
  const { themeMode } = useSubjectValue(useServices().appearance);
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
      <ConnectionBanner />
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
        </Section>
        <PrivacySection />
        <SecuritySection />
        <Section>
          <NotificationsRow />
          <SectionRow
            icon={Palette}
            iconColor={palette.purple}
            label={t('settings.appearance')}
            value={t(`settings.themeModes.${themeMode}`)}
            onPress={() => router.push('/settings/appearance')}
          />
          <StorageRow />
        </Section>
        <Section>
          <SectionRow
            icon={Download}
            label={t('settings.exportData')}
            onPress={() => router.push('/settings/export')}
          />
          <SectionRow
            icon={ScrollText}
            iconColor={palette.gray}
            label={t('settings.licenses')}
            onPress={() => router.push('/settings/licenses')}
          />
        </Section>
        <Section>
          <SectionRow icon={LogOut} label={t('auth.signOut')} isDestructive onPress={confirmSignOut} />
          <SectionRow
            icon={Trash}
            label={t('settings.deleteAccount')}
            isDestructive
            onPress={() => router.push('/settings/delete-account')}
          />
        </Section>
      </SectionScrollView>
    </Screen>
  );
}
