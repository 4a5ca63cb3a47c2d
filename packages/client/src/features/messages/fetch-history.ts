import { messageEndpoints } from '@messenger/protocol';
import { NetworkError } from '../../api/errors';
import type { ClientContext } from '../../client';
import { stageMessages } from '../../sync/store-messages';

/** Fetches and caches the page of messages below beforeSeq. Throws a NetworkError if the page arrives too late to be valid. */
export async function fetchHistoryPage(
  context: ClientContext,
  chatId: string,
  beforeSeq: number,
): Promise<void> {
  const { api, database } = context;
  const page = await api.sendRequest(messageEndpoints.listMessages, {
    params: { chatId },
    querystring: { beforeSeq },
  });
  const isStale = await database.runTransaction(async (transaction) => {
    const chat = await database.chats.findById(chatId);
    if (!chat) return false;
    transaction.saveValue(database.chats, await stageMessages(context, transaction, chat, page));
    return page.version < chat.cacheStartVersion;
  });
  if (isStale) {
    throw new NetworkError(
      `history page of version ${page.version} arrived after the cache of chat ${chatId} was dropped`,
    );
  }
}
