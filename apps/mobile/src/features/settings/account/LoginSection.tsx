import { formatPhoneNumber } from '@messenger/protocol';
import { router } from 'expo-router';
import Mail from 'lucide-react-native/icons/mail';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { t } from '../../../i18n/translate';
import { Section } from '../../../ui/Section';
import { SectionRow } from '../../../ui/SectionRow';
import { palette } from '../../../ui/theme';
import { useAccount } from '../../users/use-account';

export function LoginSection(): ReactNode {
  const { phone, email } = useAccount();
  return (
    <Section title={t('settings.logins')}>
      <SectionRow
        icon={Phone}
        iconColor={palette.teal}
        label={t('settings.phone')}
        value={phone ? formatPhoneNumber(phone) : t('settings.notSet')}
        onPress={() => router.push('/settings/phone')}
      />
      <SectionRow
        icon={Mail}
        label={t('settings.email')}
        value={email ?? t('settings.notSet')}
        onPress={() => router.push('/settings/email')}
      />
    </Section>
  );
}
