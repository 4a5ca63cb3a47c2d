import { sql } from 'kysely';

/** Returns how many rows of tableName PostgreSQL reads for runQueries(database). */
export function countReadRows(server, tableName, runQueries) {
  const countQuery = sql`
    select (seq_tup_read + idx_tup_fetch)::integer as count from pg_stat_xact_user_tables where relname = ${tableName}`;
  return server.context.database.transaction().execute(async (transaction) => {
    const initialCount = (await countQuery.execute(transaction)).rows[0].count;
    await runQueries(transaction);
    return (await countQuery.execute(transaction)).rows[0].count - initialCount;
  });
}
