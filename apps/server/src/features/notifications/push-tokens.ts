import { ApiError, type PushToken } from '@messenger/protocol';
import { sql } from 'kysely';
import type { Database } from '../../database/connection';

/** Whether the current row of `sessions` has no socket in the foreground. */
export const isSessionInBackground = sql<boolean>`not exists (
  select from connections
  where connections.user_id = sessions.user_id and connections.session_id = sessions.id and left_at is null
)`;

/** A token identifies an installation, so it belongs to the session that registered it last. */
export async function registerPushToken(
  database: Database,
  sessionId: string,
  { type, token }: PushToken,
): Promise<void> {
  await database.transaction().execute(async (transaction) => {
    await transaction
      .selectFrom('sessions')
      .select('id')
      .where('id', '=', sessionId)
      .forNoKeyUpdate()
      .executeTakeFirstOrThrow(() => new ApiError('invalid_access_token', `session ${sessionId} is revoked`));
    await transaction
      .deleteFrom('pushTokens')
      .where((builder) => builder.and({ sessionId, type }))
      .execute();
    await transaction
      .insertInto('pushTokens')
      .values({ sessionId, type, token })
      .onConflict((conflict) => conflict.columns(['token', 'type']).doUpdateSet({ sessionId }))
      .execute();
  });
}

export async function deletePushToken(database: Database, { type, token }: PushToken): Promise<void> {
  await database
    .deleteFrom('pushTokens')
    .where((builder) => builder.and({ type, token }))
    .execute();
}
