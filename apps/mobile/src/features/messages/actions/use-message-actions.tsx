import {
  type ChatView,
  deleteMessage,
  type MessageView,
  requeueOutboxItem,
  setPinnedMessage,
} from '@messenger/client';
import {
  canDeleteForEveryone,
  canEditMessage,
  canPinMessages,
  canPost,
  type DeletionScope,
  EDIT_PERIOD_MS,
  hasUserContent,
} from '@messenger/protocol';
import { router } from 'expo-router';
import Copy from 'lucide-react-native/icons/copy';
import Forward from 'lucide-react-native/icons/forward';
import Pencil from 'lucide-react-native/icons/pencil';
import Pin from 'lucide-react-native/icons/pin';
import PinOff from 'lucide-react-native/icons/pin-off';
import Reply from 'lucide-react-native/icons/reply';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Trash from 'lucide-react-native/icons/trash';
import X from 'lucide-react-native/icons/x';
import { t } from '../../../i18n/translate';
import { useClient } from '../../../shell/app-services';
import { useCopyText } from '../../../shell/use-copy-text';
import { useRunAction } from '../../../shell/use-run-action';
import { ActionSheet, type MenuAction, type MenuActions, useWithConfirmation } from '../../../ui/ActionSheet';
import { useOverlay } from '../../../ui/OverlayProvider';
import { useBlockAction } from '../../blocks/use-block-action';
import { canCompose } from '../../chats/can-compose';
import { useCopyMediaAction } from '../../media/use-media-export';
import { useReport } from '../../reports/use-report';
import { isStored, useChatControls } from '../chat-controls';

function usePinAction(chat: ChatView, message: MessageView): MenuAction {
  const client = useClient();
  const runAction = useRunAction();
  const withConfirmation = useWithConfirmation();
  if (chat.pinnedMessageView?.id === message.id) {
    const unpinAction = {
      icon: PinOff,
      label: t('messages.unpin'),
      onPress: () => runAction(setPinnedMessage(client, chat.id, null)),
    };
    return withConfirmation(unpinAction, t('messages.unpinQuestion'));
  }
  const pinAction = {
    icon: Pin,
    label: t('messages.pin'),
    onPress: () => runAction(setPinnedMessage(client, chat.id, message.id)),
  };
  return withConfirmation(
    pinAction,
    t(chat.pinnedMessageView ? 'messages.replacePinQuestion' : 'messages.pinQuestion'),
    t('messages.pinDescription'),
  );
}

function useDeleteAction(chat: ChatView, message: MessageView): MenuAction {
  const client = useClient();
  const runAction = useRunAction();
  const { showOverlay, hideOverlay } = useOverlay();
  const { setComposerMode } = useChatControls();

  function submitDeletion(scope: DeletionScope): void {
    setComposerMode((mode) => (mode?.message.id === message.id ? null : mode));
    runAction(deleteMessage(client, chat.id, message.id, scope));
  }

  function buildAction(label: string, scope: DeletionScope): MenuAction {
    return { icon: Trash, label, isDestructive: true, onPress: () => submitDeletion(scope) };
  }

  const deleteAction = buildAction(t('messages.delete'), 'everyone');
  const scopeActions = [
    canDeleteForEveryone(chat, message, client.userId) &&
      buildAction(t('messages.deleteForEveryone'), 'everyone'),
    buildAction(t('messages.deleteForMe'), 'self'),
  ];
  const cancelAction = { icon: X, label: t('general.cancel'), onPress: hideOverlay };
  const actions = isStored(message) ? [...scopeActions, cancelAction] : [deleteAction, cancelAction];
  return {
    ...deleteAction,
    onPress: () => showOverlay(<ActionSheet title={t('messages.deleteQuestion')} actions={actions} />),
  };
}

/** Returns the actions that the user's role allows on message. */
export function useMessageActions(chat: ChatView, message: MessageView): MenuActions {
  const client = useClient();
  const runAction = useRunAction();
  const copyText = useCopyText();
  const { setComposerMode } = useChatControls();
  const copyMediaAction = useCopyMediaAction(message);
  const pinAction = usePinAction(chat, message);
  const deleteAction = useDeleteAction(chat, message);
  const reportAction = useReport('message', message.id);
  const blockAction = useBlockAction(message.senderId, message.userById[message.senderId]);
  const isIncoming = message.senderId !== client.userId;
  const { id, text } = message;
  const copyAction = text !== null && {
    icon: Copy,
    label: t('messages.copy'),
    onPress: () => copyText(text),
  };

  if (!isStored(message)) {
    const retryAction = {
      icon: RotateCw,
      label: t('messages.sendAgain'),
      onPress: () => runAction(requeueOutboxItem(client, id)),
    };
    return [message.status === 'failed' && retryAction, copyAction, deleteAction];
  }

  const canEdit =
    canCompose(chat) &&
    canEditMessage(chat, message, client.userId) &&
    client.clock.now() - message.createdAt < EDIT_PERIOD_MS;
  return [
    canCompose(chat) && {
      icon: Reply,
      label: t('messages.reply'),
      onPress: () => setComposerMode({ type: 'reply', message }),
    },
    hasUserContent(message) && {
      icon: Forward,
      label: t('messages.forward'),
      onPress: () => router.push(`/forward/${id}`),
    },
    copyAction,
    copyMediaAction,
    canEdit && {
      icon: Pencil,
      label: t('messages.edit'),
      onPress: () => setComposerMode({ type: 'edit', message }),
    },
    canPinMessages(chat) && pinAction,
    canPost(chat) && deleteAction,
    isIncoming && reportAction,
    isIncoming && chat.type !== 'channel' && blockAction,
  ];
}
