import { type RawBuilder, sql } from 'kysely';
import { isVisibleToMember } from '../messages/message-columns';
import { isStoryVisibleTo } from '../stories/visibility';

interface MediaReference {
  /** Returns `from … where …` for the rows that refer to key. It must use an index. */
  buildSource: (key: string) => RawBuilder<unknown>;
  /** Returns the condition under which viewerId can read such a row. */
  isReadableBy: (viewerId: string, now: Date) => RawBuilder<boolean>;
}

/**
 * Everything that can refer to an upload. Each table also needs a trigger that queues a reference check when
 * a reference ends (release_media_key), and must gain a reference in a transaction that has locked the upload
 * (resolveOwnAttachments).
 */
const MEDIA_REFERENCES: MediaReference[] = [
  {
    buildSource: (key) =>
      sql`from messages where details ? 'attachments' and get_attachment_keys(details) ? ${key}`,
    isReadableBy: (viewerId) => sql`exists (
      select from memberships
      where memberships.chat_id = messages.chat_id and memberships.user_id = ${viewerId} and ${isVisibleToMember}
    )`,
  },
  {
    buildSource: (key) => sql`from users where avatar_key = ${key}`,
    isReadableBy: () => sql`true`,
  },
  {
    buildSource: (key) => sql`from chats where avatar_key = ${key}`,
    isReadableBy: (viewerId) => sql`
      chats.username is not null or exists (select from memberships where chat_id = chats.id and user_id = ${viewerId})`,
  },
  { buildSource: (key) => sql`from stories where media_key = ${key}`, isReadableBy: isStoryVisibleTo },
];

function hasReference(
  key: string,
  getCondition: (reference: MediaReference) => RawBuilder<boolean>,
): RawBuilder<boolean> {
  // With a plain `exists`, the planner can expect an early match and prefer a table scan to the GIN index.
  const conditions = MEDIA_REFERENCES.map(
    (reference) => sql`exists (
      with matches as materialized (select ${reference.buildSource(key)} and (${getCondition(reference)}))
      select from matches
    )`,
  );
  return sql`(${sql.join(conditions, sql` or `)})`;
}

export function isReferenced(key: string): RawBuilder<boolean> {
  return hasReference(key, () => sql`true`);
}

export function hasReadableReference(key: string, viewerId: string, now: Date): RawBuilder<boolean> {
  return hasReference(key, (reference) => reference.isReadableBy(viewerId, now));
}
