import { sql } from 'kysely';
import type { Gateway } from '../../gateway/gateway-types';
import { selectUserSockets } from '../../gateway/rooms';
import { selectDirectChatPartnerIds } from './story-queries';
import { isStoryVisibleTo } from './visibility';

/**
 * The members of the audience who have the current row of `stories` in their strip, or have viewed it.
 * The check uses the time of publication, so that an expired story still has recipients.
 */
export const storyRecipientIds = sql<string[]>`array(
  select candidates.id from (
    select stories.author_id as id
    union select owner_id from contacts where user_id = stories.author_id
    union select viewer_id from story_views where story_id = stories.id
    union ${selectDirectChatPartnerIds(sql.ref<string>('stories.author_id'))}
  ) candidates
  where ${isStoryVisibleTo(sql.ref<string>('candidates.id'), sql.ref<Date>('stories.created_at'))}
)`;

export function invalidateStories(gateway: Gateway, authorId: string, recipientIds: string[]): void {
  selectUserSockets(gateway, recipientIds).emit('storiesChanged', { userId: authorId });
}

/** Call after a change of a contact, block or direct chat. It emits whether or not a story exists. */
export function invalidateStoriesBetween(gateway: Gateway, firstUserId: string, secondUserId: string): void {
  invalidateStories(gateway, firstUserId, [secondUserId]);
  invalidateStories(gateway, secondUserId, [firstUserId]);
}
