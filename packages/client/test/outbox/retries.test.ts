import { expect, it, vi } from 'vitest';
import { requeueOutboxItem, RETRY_TIMEOUT_CODE, sendText } from '../../src';
import {
  expectStatuses,
  expectTexts,
  findMessageId,
  listMessages,
  listOutboxItems,
} from '../support/device-state';
import { setUpServer } from '../support/set-up-server';
import { createDirectChat } from '../support/test-chats';
import type { TestDevice } from '../support/test-device';

const server = await setUpServer();

/** The restart leaves the outbox's retry timer as the only timer on the sender's clock. */
async function sendWhileRefused() {
  const { sender, recipient, chatId } = await createDirectChat(server);
  sender.proxy.refuseConnections();
  await sender.restartClient();
  await sendText(sender.client, chatId, 'hello');
  await expect.poll(() => getAttemptCount(sender)).toBe(1);
  return { sender, recipient, chatId };
}

async function getAttemptCount(device: TestDevice) {
  return (await listOutboxItems(device))[0]?.attemptCount ?? 0;
}

/** Returns the delay in seconds before each retry. */
async function runRetries(device: TestDevice, retryCount: number) {
  const delays = [];
  while (delays.length < retryCount) {
    const attemptCount = await getAttemptCount(device);
    const delayMs = Math.min(...device.clock.listTimerDelays());
    device.clock.advanceClock(delayMs);
    await expect.poll(() => getAttemptCount(device), { interval: 1 }).toBe(attemptCount + 1);
    delays.push(delayMs / 1000);
  }
  return delays;
}

// Retry 13 is 542 s after the first attempt, and retry 14 is 602 s after it.
const FAILING_RETRY_COUNT = 14;

it('doubles the retry delay from 2 s up to 60 s', async () => {
  const { sender } = await sendWhileRefused();

  expect(await runRetries(sender, 7)).toEqual([2, 4, 8, 16, 32, 60, 60]);
});

it('fails a message at the first retry after 10 minutes of refusal', async () => {
  const { sender, chatId } = await sendWhileRefused();
  await runRetries(sender, FAILING_RETRY_COUNT - 1);
  await expectStatuses(sender, chatId, ['pending']);

  await runRetries(sender, 1);

  expect(await listMessages(sender, chatId)).toMatchObject([
    { status: 'failed', failureCode: RETRY_TIMEOUT_CODE },
  ]);
});

it('keeps a message pending in airplane mode', async () => {
  const { sender, chatId } = await sendWhileRefused();

  sender.disableNetwork();
  await runRetries(sender, 2 * FAILING_RETRY_COUNT);

  await expectStatuses(sender, chatId, ['pending']);
});

it('sends a failed message after the newer ones when it is requeued', async () => {
  const { sender, recipient, chatId } = await sendWhileRefused();
  await runRetries(sender, FAILING_RETRY_COUNT);
  sender.proxy.acceptConnections();
  sender.isForeground.next(true);
  await sendText(sender.client, chatId, 'newer');
  await expectTexts(recipient, chatId, ['newer']);

  await requeueOutboxItem(sender.client, await findMessageId(sender, chatId, 'hello'));

  await expectTexts(recipient, chatId, ['newer', 'hello']);
});

it('retries a message after a server error', async () => {
  const { sender, recipient, chatId } = await createDirectChat(server);
  vi.spyOn(server.context.messageBatcher, 'processInput').mockRejectedValueOnce(new Error('connection lost'));
  await sendText(sender.client, chatId, 'hello');
  await expect.poll(() => getAttemptCount(sender)).toBe(1);

  sender.clock.advanceClock(2000);

  await expectTexts(recipient, chatId, ['hello']);
});
