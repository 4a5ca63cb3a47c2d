import { useGlobalSearchParams } from 'expo-router';
import { use, useEffect } from 'react';
import { useClient, useServices } from '../../shell/app-services';
import { useSubjectValue } from '../../store/use-observable';
import { IsCoveredContext } from '../../ui/covered-context';
import { navigateToChat } from '../chats/chat-navigation';
import { dismissNotifications } from './dismiss-notifications';

/** Mounted with the main stack. Opens the chat of a tapped notification, and dismisses those of the visible chat. */
export function NotificationNavigator(): null {
  const { notifications, reportError } = useServices();
  const client = useClient();
  const tappedChatId = useSubjectValue(notifications.tappedChatId);
  const isForeground = useSubjectValue(client.isForeground);
  const isCovered = use(IsCoveredContext);
  const { chatId } = useGlobalSearchParams<{ chatId?: string }>();

  useEffect(() => {
    if (!tappedChatId) return;
    notifications.tappedChatId.next(null);
    client.chatInvalidated.next(tappedChatId);
    navigateToChat(tappedChatId);
  }, [tappedChatId, notifications, client]);

  useEffect(() => {
    if (chatId && isForeground && !isCovered) dismissNotifications(notifications, chatId).catch(reportError);
  }, [chatId, isForeground, isCovered, notifications, reportError]);

  return null;
}
