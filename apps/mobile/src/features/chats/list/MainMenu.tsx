import { router } from 'expo-router';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Settings from 'lucide-react-native/icons/settings';
import SquarePen from 'lucide-react-native/icons/square-pen';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { t } from '../../../i18n/translate';
import { ActionSheet } from '../../../ui/ActionSheet';

export function MainMenu(): ReactNode {
  return (
    <ActionSheet
      actions={[
        { icon: SquarePen, label: t('chats.newChat'), onPress: () => router.push('/search') },
        { icon: Users, label: t('chats.newGroup'), onPress: () => router.push('/new-group') },
        { icon: Megaphone, label: t('chats.newChannel'), onPress: () => router.push('/new-channel') },
        { icon: EyeOff, label: t('lock.hiddenChats'), onPress: () => router.push('/hidden-chats') },
        { icon: Settings, label: t('settings.title'), onPress: () => router.push('/settings') },
      ]}
    />
  );
}
