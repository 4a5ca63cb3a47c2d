import { ConfigError, databaseUrlSchema } from './config';
import { connectToDatabase, createDatabase } from './database/connection';
import { runOperatorCommand } from './features/reports/operator-command';
import { createLogger } from './logger';
import { exitWithError } from './process-lifecycle';

async function main(): Promise<void> {
  const databaseUrl = databaseUrlSchema.safeParse(process.env.DATABASE_URL).data;
  if (!databaseUrl) {
    throw new ConfigError("Set DATABASE_URL to the postgres:// URL of the server's database.");
  }
  const databasePool = await connectToDatabase(databaseUrl, createLogger('warn', process.stderr));
  console.log(await runOperatorCommand(createDatabase(databasePool), process.argv.slice(2)));
  await databasePool.end();
}

main().catch(exitWithError);
