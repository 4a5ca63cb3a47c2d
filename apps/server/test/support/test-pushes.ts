import { randomBytes } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { notificationEndpoints } from '@messenger/protocol';
import { notificationJobs } from '../../src/features/notifications/jobs';
import { createDirectChat } from './test-chats';

const POLLING_INTERVAL_MS = 5;

export function buildPushToken(type = 'apns') {
  return { type, token: randomBytes(32).toString('hex') };
}

/** Returns the token's value. */
export async function registerToken(user, body = buildPushToken()) {
  await user.callEndpoint(notificationEndpoints.registerPushToken, { body });
  return body.token;
}

/** The recipient has an APNs token, and no socket. */
export async function createNotifiedChat(server) {
  const fixture = await createDirectChat(server);
  return { ...fixture, token: await registerToken(fixture.recipient) };
}

/** Runs the push jobs until the queue is empty, and returns every push to token so far. */
export async function flushPushes(server, token) {
  for (const job of notificationJobs) await job.runJob(server.context);
  const { rowCount } = await server.context.databasePool.query(
    `select from unpushed_chats union all select from push_jobs where type <> 'chatRead' or attempt_count > 0`,
  );
  if (rowCount === 0) return server.pushSender.listPushes(token);
  await sleep(POLLING_INTERVAL_MS);
  return flushPushes(server, token);
}
