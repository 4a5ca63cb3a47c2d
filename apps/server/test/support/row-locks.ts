import { expect, onTestFinished } from 'vitest';

/** Locks the rows of table that match columns, until releaseLock is called or the test ends. */
export async function acquireRowLock(server, table, columns) {
  const transaction = await server.context.database.startTransaction().execute();
  async function releaseLock() {
    if (!transaction.isCommitted) await transaction.commit().execute();
  }
  onTestFinished(releaseLock);
  await transaction
    .selectFrom(table)
    .selectAll()
    .where((builder) => builder.and(columns))
    .forNoKeyUpdate()
    .execute();
  return { releaseLock };
}

export function acquireChatLock(server, chatId) {
  return acquireRowLock(server, 'chats', { id: chatId });
}

/** Waits until queryCount queries on server's database are waiting for a lock. */
export async function waitForBlockedQueries(server, queryCount) {
  async function countBlockedQueries() {
    const { rowCount } = await server.context.databasePool.query(
      `select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`,
    );
    return rowCount;
  }
  await expect.poll(countBlockedQueries).toBe(queryCount);
}
