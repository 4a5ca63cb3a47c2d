import type { User } from '@messenger/protocol';
import { Q } from '@nozbe/watermelondb';
import type { Observable } from 'rxjs';
import type { ClientContext } from '../../client';
import { queryOutboxItems } from '../../outbox/outbox-items';
import { queryHiddenChatIds } from '../chats/chat-list';
import { estimateServerTime } from './server-time';
import { buildStoryItems, type StoryItem } from './story-items';

/** The values are in the order of the strip. */
const STRIP_STATES = ['unwatched', 'watched', 'muted'] as const;

export interface StripEntry {
  author: User;
  state: (typeof STRIP_STATES)[number];
}

async function queryStoryItems(context: ClientContext, ...clauses: Q.Clause[]): Promise<StoryItem[]> {
  const { database, userId } = context;
  const now = await estimateServerTime(context);
  const stories = (await database.stories.queryValues(...clauses)).filter((story) => story.expiresAt > now);
  return buildStoryItems(stories, await queryOutboxItems(database), userId);
}

/** Observes the stories of authorIds, from oldest to newest. */
export function observeStories(context: ClientContext, authorIds: string[]): Observable<StoryItem[]> {
  const { database } = context;
  return database.observeQuery([database.stories, database.outbox], async () => {
    const stories = await queryStoryItems(context, Q.where('author_id', Q.oneOf(authorIds)));
    return stories.filter((story) => authorIds.includes(story.authorId));
  });
}

/** Emits null if the story has expired, was deleted or is not visible. */
export function observeStory(context: ClientContext, storyId: string): Observable<StoryItem | null> {
  const { database } = context;
  return database.observeQuery([database.stories, database.outbox], async () => {
    const stories = await queryStoryItems(context, Q.where('id', storyId));
    return stories.find((story) => story.id === storyId) ?? null;
  });
}

/** The keys are ordered by each author's latest story, newest first. */
function getStateByAuthorId(stories: StoryItem[]): Map<string, StripEntry['state']> {
  const stateByAuthorId = new Map<string, StripEntry['state']>();
  for (const { authorId, isMuted, isViewed } of [...stories].reverse()) {
    if (isMuted) stateByAuthorId.set(authorId, 'muted');
    else if (!isViewed) stateByAuthorId.set(authorId, 'unwatched');
    else if (!stateByAuthorId.has(authorId)) stateByAuthorId.set(authorId, 'watched');
  }
  return stateByAuthorId;
}

/** Returns the contacts and direct-chat partners among authorIds whose direct chat is not hidden. */
async function queryStripAuthors(context: ClientContext, authorIds: string[]): Promise<Map<string, User>> {
  const { database } = context;
  const chats = await database.chats.queryValues(Q.where('peer_id', Q.oneOf(authorIds)));
  const chatByPeerId = new Map(chats.map((chat) => [chat.peerId, chat]));
  const hiddenChatIds = await queryHiddenChatIds(context);
  const authors = (await database.users.findByIds(authorIds)).filter(({ id, contactName }) => {
    const chat = chatByPeerId.get(id);
    if (chat && hiddenChatIds.has(chat.id)) return false;
    return contactName !== undefined || chat?.existsOnServer === true;
  });
  return new Map(authors.map((author) => [author.id, author]));
}

/** Observes the other users in the strip: unwatched, then watched, then muted, and newest first within each. */
export function observeStoryStrip(context: ClientContext): Observable<StripEntry[]> {
  const { database, userId } = context;
  return database.observeQuery(
    [database.stories, database.outbox, database.users, database.chats],
    async () => {
      const stateByAuthorId = getStateByAuthorId(await queryStoryItems(context));
      stateByAuthorId.delete(userId);
      if (stateByAuthorId.size === 0) return [];
      const authorById = await queryStripAuthors(context, [...stateByAuthorId.keys()]);
      const entries = [...stateByAuthorId].flatMap(([authorId, state]) => {
        const author = authorById.get(authorId);
        return author ? { author, state } : [];
      });
      return STRIP_STATES.flatMap((state) => entries.filter((entry) => entry.state === state));
    },
  );
}
