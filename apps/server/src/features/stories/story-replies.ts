import { ApiError, getDirectChatId, UNAVAILABLE_STORY_ID } from '@messenger/protocol';
import type { Database } from '../../database/connection';
import type { Membership } from '../chats/memberships';
import { isStoryVisibleTo } from './visibility';

/**
 * Returns the storyId to store in a reply. A reply can outlast its story in the outbox, so it is not refused.
 * An expired, deleted, invisible and unknown story all give UNAVAILABLE_STORY_ID, which reveals nothing.
 */
export async function resolveReplyStoryId(
  database: Database,
  { chatId, userId, type }: Membership,
  storyId: string,
  now: Date,
): Promise<string> {
  const story = await database
    .selectFrom('stories')
    .select('authorId')
    .where('id', '=', storyId)
    .where(isStoryVisibleTo(userId, now))
    .executeTakeFirst();
  if (type !== 'direct' || (story && chatId !== getDirectChatId(userId, story.authorId))) {
    throw new ApiError(
      'validation_failed',
      `chat ${chatId} is not the direct chat with the author of story ${storyId}`,
    );
  }
  return story ? storyId : UNAVAILABLE_STORY_ID;
}
