import { createConfiguredFileStore } from './adapters/configured-file-store';
import { createConfiguredPushSender } from './adapters/configured-push-sender';
import { createSmtpMailer } from './adapters/smtp-mailer';
import { connectToRedis } from './cluster/redis-cluster';
import { singleNodeCluster } from './cluster/single-node-cluster';
import { parseConfig } from './config';
import { createServer } from './create-server';
import { connectToDatabase } from './database/connection';
import { migrateDatabase } from './database/migrate';
import { startMetricsListener } from './http/metrics-listener';
import { createLogger } from './logger';
import { exitWithError, listenUntilSignal } from './process-lifecycle';

async function main(): Promise<void> {
  const config = parseConfig(process.env);
  const logger = createLogger(config.LOG_LEVEL, process.stdout);
  const databasePool = await connectToDatabase(config.DATABASE_URL, logger);
  await migrateDatabase(databasePool);

  const pushSender = createConfiguredPushSender(config);
  const server = await createServer({
    pushSender,
    config,
    databasePool,
    clock: { now: () => new Date() },
    cluster: config.REDIS_URL ? await connectToRedis(config.REDIS_URL, logger) : singleNodeCluster,
    fileStore: await createConfiguredFileStore(config),
    mailer: createSmtpMailer(config.SMTP_URL, config.MAIL_FROM),
    logger,
  });
  server.http.addHook('onClose', pushSender.close);
  await startMetricsListener(server);
  await listenUntilSignal(server);
}

main().catch(exitWithError);
