import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactNode } from 'react';
import { t } from '../../i18n/translate';
import { SectionRow } from '../../ui/SectionRow';
import { palette } from '../../ui/theme';

export function NotificationsRow(): ReactNode {
  return (
    <SectionRow
      icon={Bell}
      iconColor={palette.pink}
      label={t('notifications.title')}
      onPress={() => router.push('/settings/notifications')}
    />
  );
}
