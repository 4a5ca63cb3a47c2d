import { markChatRead, updateChatSettings } from '@messenger/client';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Pin from 'lucide-react-native/icons/pin';
import PinOff from 'lucide-react-native/icons/pin-off';
import type { ReactNode } from 'react';
import { t } from '../../../i18n/translate';
import { useClient } from '../../../shell/app-services';
import { useRunAction } from '../../../shell/use-run-action';
import { ActionSheet } from '../../../ui/ActionSheet';
import { useHideChatAction } from '../../settings/hidden-chats/use-hide-chat';
import { getChatAvatar } from '../chat-display';
import type { ChatProps } from '../ChatRoute';
import { useChatRemovalActions } from '../use-chat-removal-actions';

export function ChatMenu({ chat, onRemoved }: ChatProps & { onRemoved?: () => void }): ReactNode {
  const client = useClient();
  const runAction = useRunAction();
  const hideAction = useHideChatAction(chat);
  const removalActions = useChatRemovalActions(chat, onRemoved);
  const { isPinned, isMuted } = chat.settings;
  return (
    <ActionSheet
      title={getChatAvatar(chat).name}
      actions={[
        {
          icon: isPinned ? PinOff : Pin,
          label: t(isPinned ? 'chats.unpin' : 'chats.pin'),
          onPress: () => runAction(updateChatSettings(client, chat.id, { isPinned: !isPinned })),
        },
        {
          icon: isMuted ? Bell : BellOff,
          label: t(isMuted ? 'chats.unmute' : 'chats.mute'),
          onPress: () => runAction(updateChatSettings(client, chat.id, { isMuted: !isMuted })),
        },
        chat.unreadCount > 0 && {
          icon: CheckCheck,
          label: t('chats.markRead'),
          onPress: () => runAction(markChatRead(client, chat.id)),
        },
        hideAction,
        ...removalActions,
      ]}
    />
  );
}
