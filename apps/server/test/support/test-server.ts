import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { type ReceivedMail, startMailbox } from '../../dev/mailbox';
import { allowPreviewOrigin } from '../../dev/preview-origin';
import { createLocalFileStore } from '../../src/adapters/local-file-store';
import { createSmtpMailer } from '../../src/adapters/smtp-mailer';
import { singleNodeCluster } from '../../src/cluster/single-node-cluster';
import { parseConfig } from '../../src/config';
import { createServer, PERIODIC_JOBS } from '../../src/create-server';
import { notificationJobs } from '../../src/features/notifications/jobs';
import { createLogger } from '../../src/logger';
import { FakePushSender } from './fake-push-sender';
import { acquireReusableDatabase, createTestDatabase } from './test-database';

export type TestServer = Awaited<ReturnType<typeof createTestServer>>;

/** Starts the real server on a free port, with an empty database, a local mailbox and a clock that can be advanced. */
export async function createTestServer(
  environment: Record<string, string> = {},
  { reusesDatabase = false, pollsPushQueue = false } = {},
) {
  const database = await (reusesDatabase ? acquireReusableDatabase() : createTestDatabase());
  const mails: ReceivedMail[] = [];
  const mailbox = await startMailbox((mail) => mails.push(mail));
  const mediaDirectory = await mkdtemp(join(tmpdir(), 'messenger-media-'));
  const config = parseConfig({
    MEDIA_DIRECTORY: mediaDirectory,
    DATABASE_URL: database.url,
    TOKEN_SECRET: 'test-secret-that-has-32-characters',
    SMTP_URL: mailbox.smtpUrl,
    MAIL_FROM: 'codes@example.com',
    RATE_LIMIT_MULTIPLIER: '10000',
    ...environment,
  });
  const logLines: string[] = [];
  const logger = createLogger('debug', { write: (line) => logLines.push(line) });
  const pushSender = new FakePushSender();
  let clockOffsetMs = 0;
  const dependencies = {
    config,
    databasePool: database.pool,
    clock: { now: () => new Date(Date.now() + clockOffsetMs) },
    cluster: singleNodeCluster,
    fileStore: createLocalFileStore(config.MEDIA_DIRECTORY),
    pushSender,
    mailer: createSmtpMailer(config.SMTP_URL, config.MAIL_FROM),
    logger,
  };
  const jobs = PERIODIC_JOBS.filter((job) => pollsPushQueue || !notificationJobs.includes(job));
  const { http, context } = await createServer(dependencies, jobs);
  await allowPreviewOrigin(http);

  return {
    url: await http.listen({ host: '127.0.0.1', port: 0 }),
    http,
    context,
    mails,
    pushSender,
    logLines,
    advanceClock(durationMs: number) {
      clockOffsetMs += durationMs;
    },
    /** Runs each periodic job once, without waiting for its interval. */
    async runJobs() {
      for (const job of PERIODIC_JOBS) await job.runJob(context);
    },
    async close() {
      await http.close();
      await Promise.all([database.releaseDatabase(), mailbox.close()]);
      await rm(mediaDirectory, { recursive: true });
    },
  };
}
