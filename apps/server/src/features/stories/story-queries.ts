import type { Story, StoryList } from '@messenger/protocol';
import { type Expression, type RawBuilder, sql } from 'kysely';
import type { ServerServices } from '../../context';
import { isStoryVisibleTo } from './visibility';

const MAX_LISTED_STORY_COUNT = 5000;

export function selectDirectChatPartnerIds(userId: string | Expression<string>): RawBuilder<unknown> {
  return sql`
    select partner.user_id from memberships own
    join chats on chats.id = own.chat_id and chats.type = 'direct'
    join memberships partner on partner.chat_id = own.chat_id and partner.user_id <> own.user_id
    where own.user_id = ${userId}`;
}

function buildStoryJson(viewerId: string): RawBuilder<Story> {
  const fromViews = sql`from story_views where story_id = stories.id`;
  return sql`
    jsonb_build_object(
      'id', stories.id, 'authorId', stories.author_id,
      'attachment', (select attachment from uploads where key = stories.media_key),
      'createdAt', to_epoch_ms(stories.created_at), 'expiresAt', to_epoch_ms(stories.expires_at),
      'isViewed', exists (select ${fromViews} and viewer_id = ${viewerId}),
      'isLiked', exists (select ${fromViews} and viewer_id = ${viewerId} and is_liked),
      'isMuted', exists (select from story_mutes where user_id = ${viewerId} and author_id = stories.author_id)
    ) || case when stories.author_id = ${viewerId}
      then (
        select jsonb_build_object('viewCount', count(*), 'likeCount', count(*) filter (where is_liked)) ${fromViews}
      )
      else '{}'
    end`;
}

async function listVisibleStories(
  { database, clock }: ServerServices,
  viewerId: string,
  condition: RawBuilder<boolean>,
): Promise<StoryList> {
  const now = clock.now();
  const rows = await database
    .selectFrom('stories')
    .select(buildStoryJson(viewerId).as('story'))
    .where(condition)
    .where(isStoryVisibleTo(viewerId, now))
    .orderBy('createdAt', 'desc')
    .limit(MAX_LISTED_STORY_COUNT)
    .execute();
  return { stories: rows.map((row) => row.story), serverTime: now.getTime() };
}

export function listStripStories(services: ServerServices, viewerId: string): Promise<StoryList> {
  const isStripAuthor = sql<boolean>`stories.author_id in (
    select ${viewerId}::uuid
    union select user_id from contacts where owner_id = ${viewerId}
    union ${selectDirectChatPartnerIds(viewerId)}
  )`;
  return listVisibleStories(services, viewerId, isStripAuthor);
}

export function listStoriesByAuthor(
  services: ServerServices,
  viewerId: string,
  authorId: string,
): Promise<StoryList> {
  return listVisibleStories(services, viewerId, sql`stories.author_id = ${authorId}`);
}

export function listStoriesById(
  services: ServerServices,
  viewerId: string,
  storyId: string,
): Promise<StoryList> {
  return listVisibleStories(services, viewerId, sql`stories.id = ${storyId}`);
}
