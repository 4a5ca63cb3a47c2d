import { sql } from 'kysely';
import { Batcher } from '../batcher';
import type { Database } from '../database/connection';

export const SESSION_BATCH_SIZE = 200;

/** Maps a session id to the chat ids of its user, or to undefined if the session is revoked. */
export type SessionChatsBatcher = Batcher<string, string[] | undefined>;

/** With one query per handshake, clients that reconnect together would exhaust the connection pool. */
export function createSessionChatsBatcher(database: Database): SessionChatsBatcher {
  return new Batcher(SESSION_BATCH_SIZE, async (sessionIds) => {
    const chatIds = sql<string[]>`array(select chat_id from memberships where user_id = sessions.user_id)`;
    const rows = await database
      .selectFrom('sessions')
      .select(['id', chatIds.as('chatIds')])
      .where('id', 'in', sessionIds)
      .execute();
    const chatIdsBySessionId = new Map(rows.map((row) => [row.id, row.chatIds]));
    return sessionIds.map((sessionId) => chatIdsBySessionId.get(sessionId));
  });
}
