import { router } from 'expo-router';
import Settings from 'lucide-react-native/icons/settings';
import SquarePen from 'lucide-react-native/icons/square-pen';
import type { ReactNode } from 'react';
import { t } from '../../i18n/translate';
import { ActionSheet } from '../../ui/ActionSheet';

export function MainMenu(): ReactNode {
  return (
    <ActionSheet
      actions={[
        { icon: SquarePen, label: t('chats.newChat'), onPress: () => router.push('/search') },
        { icon: Settings, label: t('settings.title'), onPress: () => router.push('/settings') },
      ]}
    />
  );
}
