import { type ChatView, clearChat, deleteChat, leaveChat } from '@messenger/client';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import { t } from '../../i18n/translate';
import { useClient } from '../../shell/app-services';
import { useRunAction } from '../../shell/use-run-action';
import { type MenuAction, useWithConfirmation } from '../../ui/ActionSheet';
import { getChatAvatar } from './chat-display';

/** Returns the actions, each with its confirmation, that take chat off the user's list. */
export function useChatRemovalActions(chat: ChatView, onRemoved?: () => void): MenuAction[] {
  const client = useClient();
  const runAction = useRunAction();
  const withConfirmation = useWithConfirmation();
  const { name } = getChatAvatar(chat);

  function buildAction(icon: MenuAction['icon'], label: string, removeChat: () => Promise<void>): MenuAction {
    return {
      icon,
      label,
      isDestructive: true,
      onPress: () => runAction(removeChat().then(onRemoved)),
    };
  }

  const deleteLabel = t(`chats.delete.${chat.type}`);
  if (chat.type === 'direct') {
    const clearAction = buildAction(Trash, deleteLabel, () => clearChat(client, chat));
    return [
      withConfirmation(
        clearAction,
        t('chats.clearQuestion', { name }),
        t('chats.clearDescription', { name }),
      ),
    ];
  }

  const leaveAction = buildAction(LogOut, t('chats.leave'), () => leaveChat(client, chat.id));
  if (chat.role !== 'owner') return [withConfirmation(leaveAction, t('chats.leaveQuestion', { name }))];
  const deleteAction = buildAction(Trash, deleteLabel, () => deleteChat(client, chat.id));
  return [
    withConfirmation(leaveAction, t('chats.leaveQuestion', { name }), t('chats.ownerLeaveDescription')),
    withConfirmation(deleteAction, t('chats.deleteQuestion', { name }), t('chats.deleteDescription')),
  ];
}
