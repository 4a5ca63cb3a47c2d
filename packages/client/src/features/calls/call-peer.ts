import { chatEndpoints, getDirectChatId, type User } from '@messenger/protocol';
import type { ClientContext } from '../../client';
import { queryChatViews } from '../chats/chat-view';

/** Returns null if the chat with peerId is hidden. A first call can arrive before its chat is cached. */
export async function findVisiblePeer(context: ClientContext, peerId: string): Promise<User | null> {
  const chatId = getDirectChatId(context.userId, peerId);
  const [cachedChat] = await queryChatViews(context, await context.database.chats.findByIds([chatId]));
  if (cachedChat?.settings.isHidden) return null;
  if (cachedChat?.peer) return cachedChat.peer;
  const { chat } = await context.api.sendRequest(chatEndpoints.getChat, { params: { chatId } });
  return chat.settings.isHidden ? null : chat.peer;
}
