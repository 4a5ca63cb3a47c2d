import { ApiError } from '@messenger/protocol';
import { type Expression, type RawBuilder, sql } from 'kysely';
import type { Database } from '../../database/connection';
import type { StoryRow } from './tables';

/** The only definition of who sees a story: an SQL condition on the current row of `stories`. */
export function isStoryVisibleTo(
  viewerId: string | Expression<string>,
  time: Date | Expression<Date>,
): RawBuilder<boolean> {
  const isContact = sql`exists (
    select from contacts where contacts.owner_id = stories.author_id and contacts.user_id = ${viewerId}
  )`;
  const isListed = sql`${viewerId} = any (stories.audience_ids)`;
  const isInAudience = sql`case stories.audience
    when 'everyone' then true
    when 'contacts' then ${isContact}
    when 'selected' then ${isListed}
    when 'except' then ${isContact} and not ${isListed}
  end`;
  const isBlocked = sql`exists (
    select from blocks
    where (blocker_id, blocked_id) in ((stories.author_id, ${viewerId}), (${viewerId}, stories.author_id))
  )`;
  return sql`(
    stories.expires_at > ${time} and (stories.author_id = ${viewerId} or (${isInAudience} and not ${isBlocked}))
  )`;
}

/** Throws the same error for an invisible story as for an unknown one. In a transaction, it delays deletion. */
export function getVisibleStory(
  database: Database,
  viewerId: string,
  storyId: string,
  now: Date,
): Promise<StoryRow> {
  return database
    .selectFrom('stories')
    .selectAll()
    .where('id', '=', storyId)
    .where(isStoryVisibleTo(viewerId, now))
    .forKeyShare()
    .executeTakeFirstOrThrow(() => new ApiError('story_not_found', `story ${storyId} does not exist`));
}

export async function assertOwnStory(
  database: Database,
  userId: string,
  storyId: string,
  now: Date,
): Promise<void> {
  const { authorId } = await getVisibleStory(database, userId, storyId, now);
  if (authorId !== userId) {
    throw new ApiError('permission_denied', `user ${userId} is not the author of story ${storyId}`);
  }
}
