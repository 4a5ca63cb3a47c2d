import { sortReactions } from '@messenger/protocol';
import { sql } from 'kysely';
import { Batcher } from '../../batcher';
import type { ServerContext, ServerServices } from '../../context';
import { lockChat, runChatChange } from '../chats/chat-change';
import { assertNotBlocked, requireMembership } from '../chats/memberships';
import { getVisibleMessage, type MessageLocation } from './message-queries';
import { mergeDetails, updateMessage } from './update-message';

const MAX_BATCH_SIZE = 5000;
const MAX_LISTED_EMOJI_COUNT = 20;

function publishReactionCounts(
  services: ServerServices,
  { chatId, messageId }: MessageLocation,
): Promise<void> {
  return runChatChange(services, chatId, async (change) => {
    await lockChat(change);
    const { transaction } = change;
    const message = await transaction
      .selectFrom('messages')
      .select('isDeleted')
      .where('id', '=', messageId)
      .executeTakeFirst();
    if (!message || message.isDeleted) return;
    const counts = await transaction
      .selectFrom('messageUserStates')
      .select([sql<string>`reaction`.as('emoji'), sql<number>`count(*)::integer`.as('count')])
      .where('messageId', '=', messageId)
      .where('reaction', 'is not', null)
      .groupBy('reaction')
      .execute();
    const reactions = sortReactions(counts).slice(0, MAX_LISTED_EMOJI_COUNT);
    await updateMessage(change, messageId, { details: mergeDetails({ reactions }) });
  });
}

export type ReactionBatcher = Batcher<MessageLocation, MessageLocation>;

export function createReactionBatcher(services: ServerServices): ReactionBatcher {
  return new Batcher(MAX_BATCH_SIZE, async (locations) => {
    const locationById = new Map(locations.map((location) => [location.messageId, location]));
    for (const location of locationById.values()) await publishReactionCounts(services, location);
    return locations;
  });
}

/**
 * Writes only the user's own row, without the chat's row lock. The counts of all the reactions that
 * arrive together are then published as one change, so a popular post does not delay the next one.
 */
export async function setReaction(
  context: ServerContext,
  userId: string,
  location: MessageLocation,
  emoji: string | null,
): Promise<void> {
  const { database } = context;
  await requireMembership(database, location.chatId, userId);
  await assertNotBlocked(database, location.chatId);
  await getVisibleMessage(database, userId, location);
  await database
    .insertInto('messageUserStates')
    .values({ messageId: location.messageId, userId, reaction: emoji })
    .onConflict((conflict) => conflict.columns(['messageId', 'userId']).doUpdateSet({ reaction: emoji }))
    .execute();
  await context.reactionBatcher.processInput(location);
}
