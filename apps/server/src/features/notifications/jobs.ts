import type { PushResult } from '../../adapters/push-sender';
import type { ServerServices } from '../../context';
import type { PeriodicJob } from '../../periodic-jobs';
import { buildPush } from './build-push';
import {
  claimJobs,
  completePages,
  createMessageJobs,
  getPushRetryDelayMs,
  insertJobs,
  MAX_PUSH_ATTEMPT_COUNT,
  type NewPushJob,
  type PushQueueName,
} from './push-queue';
import { deletePushToken } from './push-tokens';
import { listRecipients, type Recipient } from './recipients';

const MAX_CONCURRENT_PUSH_COUNT = 500;
/** Bounds a run, because closing the server waits for it. */
const MAX_BATCH_COUNT_PER_RUN = 25;

async function sendPush(services: ServerServices, recipient: Recipient): Promise<PushResult> {
  try {
    return await services.pushSender.sendPush(recipient.pushToken, await buildPush(services, recipient));
  } catch (error) {
    // An HTTP client's error object contains the request, with its credentials and text, so it is not logged.
    return { status: 'retryable', reason: String(error) };
  }
}

/** Returns a retry job for this device alone, if one is needed. */
async function notifyRecipient(services: ServerServices, recipient: Recipient): Promise<NewPushJob | null> {
  const { type, chatId, firstSeq, lastSeq, userId, sessionId, attemptCount } = recipient;
  const result = await sendPush(services, recipient);
  if (result.status === 'invalidToken') await deletePushToken(services.database, recipient.pushToken);
  if ('reason' in result) services.logger.warn({ ...result, sessionId, attemptCount }, 'push failed');
  if (result.status !== 'retryable' || attemptCount >= MAX_PUSH_ATTEMPT_COUNT) return null;

  const delayMs = Math.max(getPushRetryDelayMs(attemptCount), result.minRetryDelayMs ?? 0);
  const dueAt = new Date(services.clock.now().getTime() + delayMs);
  return { type, chatId, firstSeq, lastSeq, userId, sessionId, attemptCount, dueAt };
}

async function drainQueue(services: ServerServices, queueName: PushQueueName): Promise<void> {
  for (let batchIndex = 0; batchIndex < MAX_BATCH_COUNT_PER_RUN; batchIndex += 1) {
    const jobs = await claimJobs(services, queueName);
    if (jobs.length === 0) return;
    const recipients = await listRecipients(services, jobs);
    for (let index = 0; index < recipients.length; index += MAX_CONCURRENT_PUSH_COUNT) {
      const chunk = recipients.slice(index, index + MAX_CONCURRENT_PUSH_COUNT);
      const results = await Promise.all(chunk.map((recipient) => notifyRecipient(services, recipient)));
      const retryJobs = results.filter((job) => job !== null);
      await insertJobs(services.database, retryJobs);
    }
    await completePages(services, jobs);
  }
}

function sendCallPushes(services: ServerServices): Promise<void> {
  return drainQueue(services, 'calls');
}

function sendNotifications(services: ServerServices): Promise<void> {
  return drainQueue(services, 'notifications');
}

export const notificationJobs: PeriodicJob[] = [
  { intervalMs: 150, runJob: sendCallPushes },
  // The messages that a chat receives within this interval share one push.
  { intervalMs: 1000, runJob: createMessageJobs },
  { intervalMs: 250, runJob: sendNotifications },
];
