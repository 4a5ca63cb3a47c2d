import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactNode } from 'react';
import { t } from '../../../i18n/translate';
import { ConnectionBanner } from '../../../shell/ConnectionBanner';
import { EmptyState } from '../../../ui/EmptyState';
import { Header } from '../../../ui/Header';
import { Screen } from '../../../ui/Screen';
import { ChatList } from '../../chats/list/ChatList';
import { HiddenContent } from './HiddenContent';

function EmptyHiddenChats(): ReactNode {
  return (
    <EmptyState
      icon={EyeOff}
      title={t('lock.noHiddenChats')}
      description={t('lock.noHiddenChatsDescription')}
    />
  );
}

export function HiddenChatsScreen(): ReactNode {
  return (
    <HiddenContent isHidden>
      <Screen>
        <Header title={t('lock.hiddenChats')} />
        <ConnectionBanner />
        <ChatList showsHiddenChats EmptyComponent={EmptyHiddenChats} />
      </Screen>
    </HiddenContent>
  );
}
