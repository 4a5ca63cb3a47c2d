import { ApiError, getDirectChatId, type SendMessageRequest } from '@messenger/protocol';
import type { Database } from '../../database/connection';
import { getVisibleStory } from './visibility';

/** Throws if request refers to a story that senderId cannot see, or goes to any chat but the author's. */
export async function assertValidStoryReply(
  database: Database,
  senderId: string,
  { chatId, storyId }: SendMessageRequest,
  now: Date,
): Promise<void> {
  if (!storyId) return;
  const { authorId } = await getVisibleStory(database, senderId, storyId, now);
  if (chatId !== getDirectChatId(senderId, authorId)) {
    throw new ApiError(
      'validation_failed',
      `chat ${chatId} is not the direct chat with the author of ${storyId}`,
    );
  }
}
