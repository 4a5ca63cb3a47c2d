import type { MediaCategory, Message } from '@messenger/protocol';
import { sql } from 'kysely';
import type { Database } from '../../database/connection';
import { requireMembership } from '../chats/memberships';
import { isVisibleToMember } from '../messages/message-columns';
import { selectMemberMessages } from '../messages/message-queries';
import { serializeMemberMessage } from '../messages/message-view';

export const SHARED_MEDIA_PAGE_SIZE = 50;

/** cursor is the seq of the previous page's last message. */
export async function listSharedMedia(
  database: Database,
  viewerId: string,
  chatId: string,
  { category, cursor }: { category: MediaCategory; cursor?: string },
): Promise<{ messages: Message[]; nextCursor: string | null }> {
  await requireMembership(database, chatId, viewerId);
  let query = selectMemberMessages(database, viewerId)
    .where('messages.chatId', '=', chatId)
    .where(sql<boolean>`details ? 'attachments' and get_media_category(kind) = ${category}`)
    .where(isVisibleToMember)
    .orderBy('seq', 'desc')
    .limit(SHARED_MEDIA_PAGE_SIZE);
  if (cursor) query = query.where('seq', '<', Number(cursor));
  const messages = (await query.execute()).map(serializeMemberMessage);
  return { messages, nextCursor: messages[SHARED_MEDIA_PAGE_SIZE - 1]?.seq.toString() ?? null };
}
