import { openDirectChat } from '@messenger/client';
import type { User } from '@messenger/protocol';
import { router } from 'expo-router';
import { useClient } from '../../shell/app-services';
import { useRunAction } from '../../shell/use-run-action';

export function navigateToChatList(): void {
  router.dismissTo('/');
}

/** Shows a chat directly above the chat list. */
export function navigateToChat(chatId: string): void {
  if (router.canDismiss()) router.dismissAll();
  router.push(`/chats/${chatId}`);
}

export function useOpenDirectChat(): (user: User) => void {
  const client = useClient();
  const runAction = useRunAction();
  return (user) => runAction(openDirectChat(client, user).then(navigateToChat));
}
