import type { Message } from '@messenger/protocol';
import { Q } from '@nozbe/watermelondb';
import type { LocalDatabase } from '../../database/local-database';

/** Returns the newest cached message that is neither deleted nor in excludedIds. */
export async function findLastCachedMessage(
  database: LocalDatabase,
  chatId: string,
  excludedIds: string[],
): Promise<Message | null> {
  const [message] = await database.messages.queryValues(
    Q.where('chat_id', chatId),
    Q.where('is_deleted', false),
    Q.where('id', Q.notIn(excludedIds)),
    Q.sortBy('seq', Q.desc),
    Q.take(1),
  );
  return message ?? null;
}
