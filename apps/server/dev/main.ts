import { resolve } from 'node:path';
import { createLocalFileStore } from '../src/adapters/local-file-store';
import { createSmtpMailer } from '../src/adapters/smtp-mailer';
import { singleNodeCluster } from '../src/cluster/single-node-cluster';
import { parseConfig } from '../src/config';
import { createServer } from '../src/create-server';
import { connectToDatabase } from '../src/database/connection';
import { migrateDatabase } from '../src/database/migrate';
import { createLogger } from '../src/logger';
import { exitWithError, listenUntilSignal } from '../src/process-lifecycle';
import { ensureDatabaseExists, getDevelopmentDatabaseUrl } from './development-database';
import { loggingPushSender } from './logging-push-sender';
import { startMailbox } from './mailbox';
import { allowPreviewOrigin } from './preview-origin';
import { seedEmptyDatabase } from './seed/seed';
import { reseedExpiredStories } from './seed/stories';

async function main(): Promise<void> {
  const mailbox = await startMailbox(({ to, subject }) => console.log(`Mail to ${to}: ${subject}`));
  const config = parseConfig({
    TOKEN_SECRET: 'development-secret-never-use-in-production',
    SMTP_URL: mailbox.smtpUrl,
    MAIL_FROM: 'Messaging Stories <codes@example.com>',
    RATE_LIMIT_MULTIPLIER: '10000',
    LOG_LEVEL: 'warn',
    MEDIA_DIRECTORY: resolve(import.meta.dirname, '../../../.data/media'),
    ...process.env,
    DATABASE_URL: getDevelopmentDatabaseUrl(),
  });
  const logger = createLogger(config.LOG_LEVEL, process.stdout);
  await ensureDatabaseExists(config.DATABASE_URL);
  const databasePool = await connectToDatabase(config.DATABASE_URL, logger);
  await migrateDatabase(databasePool);

  const dependencies = {
    config,
    databasePool,
    clock: { now: () => new Date() },
    cluster: singleNodeCluster,
    fileStore: createLocalFileStore(config.MEDIA_DIRECTORY),
    pushSender: loggingPushSender,
    mailer: createSmtpMailer(config.SMTP_URL, config.MAIL_FROM),
    logger,
  };
  await seedEmptyDatabase(dependencies);
  await reseedExpiredStories(dependencies);

  const server = await createServer(dependencies);
  await allowPreviewOrigin(server.http);
  server.http.addHook('onClose', mailbox.close);
  await listenUntilSignal(server);
}

main().catch(exitWithError);
