import { buildSearchSnippet, type Message, messageEndpoints } from '@messenger/protocol';
import type { ClientContext } from '../../client';
import { type ChatView, queryChatViews } from '../chats/chat-view';

export interface MessageSearchResult {
  message: Message;
  chat: ChatView;
  snippet: string;
}

export interface MessageSearchPage {
  results: MessageSearchResult[];
  nextCursor: string | null;
}

/** Searches the whole history on the server, in one chat or in all chats that are not hidden. */
export async function searchMessages(
  context: ClientContext,
  querystring: { query: string; chatId?: string; cursor?: string },
): Promise<MessageSearchPage> {
  if (querystring.query.trim() === '') return { results: [], nextCursor: null };
  const { messages, nextCursor } = await context.api.sendRequest(messageEndpoints.searchMessages, {
    querystring,
  });
  const chats = await queryChatViews(
    context,
    await context.database.chats.findByIds(messages.map((message) => message.chatId)),
  );
  // The server does not yet know of a chat that was hidden a moment ago.
  const visibleChats = chats.filter((chat) => chat.id === querystring.chatId || !chat.settings.isHidden);
  const results = messages.flatMap((message) => {
    const chat = visibleChats.find(({ id }) => id === message.chatId);
    return chat ? { message, chat, snippet: buildSearchSnippet(message.text ?? '', querystring.query) } : [];
  });
  return { results, nextCursor };
}
