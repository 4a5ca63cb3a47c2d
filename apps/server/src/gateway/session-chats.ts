import { sql } from 'kysely';
import { Batcher } from '../batcher';
import type { ServerContext } from '../context';
import type { Database } from '../database/connection';
import { createRevokedSessionError } from '../features/auth/sessions';

const MAX_BATCH_SIZE = 200;

/** Maps a session id to the chat ids of its user, or to undefined if the session is revoked. */
export type SessionChatsBatcher = Batcher<string, string[] | undefined>;

/** With one query per handshake, clients that reconnect together would exhaust the connection pool. */
export function createSessionChatsBatcher(database: Database): SessionChatsBatcher {
  return new Batcher(MAX_BATCH_SIZE, async (sessionIds) => {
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

/** Returns the chats of the session's user. Throws invalid_access_token if the session is revoked. */
export async function listSessionChatIds(context: ServerContext, sessionId: string): Promise<string[]> {
  const chatIds = await context.sessionChatsBatcher.processInput(sessionId);
  if (!chatIds) throw createRevokedSessionError(sessionId);
  return chatIds;
}
