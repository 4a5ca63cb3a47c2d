import { type Client, fetchNotifiedChat, isTransientError } from '@messenger/client';
import type { Chat } from '@messenger/protocol';
import type { DeviceNotifications, PresentedNotification } from '../../platform/device-notifications';

async function dismissEach(
  notifications: DeviceNotifications,
  presented: PresentedNotification[],
): Promise<void> {
  await Promise.all(presented.map(({ id }) => notifications.dismissNotification(id)));
}

function filterByChat(presented: PresentedNotification[], chatId?: string): PresentedNotification[] {
  return presented.filter((notification) => chatId === undefined || notification.chatId === chatId);
}

/** Dismisses the notifications of chatId, or of all chats. */
export async function dismissNotifications(
  notifications: DeviceNotifications,
  chatId?: string,
): Promise<void> {
  await dismissEach(notifications, filterByChat(await notifications.listPresented(), chatId));
}

/** Dismisses the message notifications of chatId, or of each chat, if the server's copy of the chat satisfies isStale. */
export async function dismissStaleNotifications(
  client: Client,
  notifications: DeviceNotifications,
  isStale: (chat: Chat) => boolean,
  chatId?: string,
): Promise<void> {
  const presented = filterByChat(await notifications.listPresented(), chatId).filter(
    ({ topic }) => topic === 'messages',
  );
  try {
    for (const notifiedChatId of new Set(presented.map((notification) => notification.chatId))) {
      const chat = await fetchNotifiedChat(client, notifiedChatId);
      if (!chat || isStale(chat)) {
        await dismissEach(notifications, filterByChat(presented, notifiedChatId));
      }
    }
  } catch (error) {
    // The next connection repeats the check.
    if (!isTransientError(error)) throw error;
  }
}
