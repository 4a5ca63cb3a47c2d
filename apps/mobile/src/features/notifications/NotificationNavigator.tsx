import { useGlobalSearchParams } from 'expo-router';
import { use, useEffect } from 'react';
import { useClient, useServices } from '../../shell/app-services';
import { useSubjectValue } from '../../store/use-observable';
import { IsCoveredContext } from '../../ui/covered-context';
import { navigateToChat } from '../chats/chat-navigation';
import { navigateToGame } from '../games/use-game';
import { dismissNotifications } from './dismiss-notifications';

/** Opens the chat or game of a tapped notification. Dismisses a chat's notifications on any of its screens. */
export function NotificationNavigator(): null {
  const { notifications, reportError } = useServices();
  const client = useClient();
  const tappedNotification = useSubjectValue(notifications.tappedNotification);
  const isForeground = useSubjectValue(client.isForeground);
  const isCovered = use(IsCoveredContext);
  const { chatId } = useGlobalSearchParams<{ chatId?: string }>();

  useEffect(() => {
    if (!tappedNotification) return;
    notifications.tappedNotification.next(null);
    client.chatInvalidated.next(tappedNotification.chatId);
    navigateToChat(tappedNotification.chatId);
    if (tappedNotification.topic === 'game') navigateToGame(tappedNotification.chatId);
  }, [tappedNotification, notifications, client]);

  useEffect(() => {
    if (chatId && isForeground && !isCovered) dismissNotifications(notifications, chatId).catch(reportError);
  }, [chatId, isForeground, isCovered, notifications, reportError]);

  return null;
}
