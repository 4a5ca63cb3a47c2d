/** Returns how many statements runQueries(context) sends through context.database and context.databasePool. */
export async function countQueries(server, runQueries) {
  let queryCount = 0;
  const database = server.context.database.withPlugin({
    transformQuery: ({ node }) => node,
    async transformResult({ result }) {
      queryCount++;
      return result;
    },
  });
  const databasePool = {
    query(...parameters) {
      queryCount++;
      return server.context.databasePool.query(...parameters);
    },
  };
  await runQueries({ ...server.context, database, databasePool });
  return queryCount;
}
