import { firstValueFrom, from, timeout } from 'rxjs';
import { afterAll, beforeAll, expect, it, vi } from 'vitest';
import { createFaultPlan, faultInjectors } from './fault-plan';
import { setUpIsolatedDeployment } from './isolated-deployment';
import { RECOVERY_WAIT_OPTIONS, settings } from './settings';
import { Workload } from './workload';

const { FAULT_SEED, FAULT_COUNT, FAULT_MESSAGE_COUNT } = settings;
const NODE_COUNT = 2;
const ROUND_TIMEOUT_MS = 300_000;

const deployment = setUpIsolatedDeployment(NODE_COUNT);
const workload = new Workload();
const { devices, chats, queuedMessages, unconfirmedTexts } = workload;

/** The fault starts in the middle of the round's messages, just after a file was queued. */
async function runRound({ faultName, nodeIndex, deviceIndexes, durationMs, fileSizeBytes }) {
  const messageCount = FAULT_MESSAGE_COUNT / FAULT_COUNT;
  const affectedDevices = deviceIndexes.map((index) => devices[index]);
  await workload.queueTexts(messageCount / 2);
  await workload.queueFile(affectedDevices[0], fileSizeBytes);
  await Promise.all([
    workload.queueTexts(messageCount / 2),
    faultInjectors[faultName]({ deployment, nodeIndex, devices: affectedDevices, durationMs }),
  ]);
}

async function listOutboxItems() {
  return (await Promise.all(devices.map((device) => device.runCommand('listOutboxItems')))).flat();
}

function selectMessages() {
  return deployment.nodes[0].context.database.selectFrom('messages').orderBy('seq');
}

async function listStoredTexts(query = selectMessages()) {
  return (await query.select('text').where('kind', '<>', 'system').execute()).map((row) => row.text);
}

function getComparedFields({ version, lastSeq, lastMessage, unreadCount, lastDeliveredSeq }) {
  return { version, lastSeq, lastMessageId: lastMessage?.id, unreadCount, lastDeliveredSeq };
}

async function expectDeviceMatchesServer(device, chatId) {
  const localChat = await device.runCommand('getLocalChat', chatId);
  const serverChat = await device.runCommand('fetchServerChat', chatId);
  expect(getComparedFields(localChat)).toEqual(getComparedFields(serverChat));

  // A device that fell more than MAX_VERSION_GAP behind has dropped its older messages.
  const cachedMessages = await device.runCommand('listCachedMessages', chatId);
  const expectedMessages = await selectMessages()
    .select(['id', 'seq', 'version', 'text'])
    .where('chatId', '=', chatId)
    .where('version', '>=', Math.min(localChat.cacheStartVersion + 1, cachedMessages[0].version))
    .execute();
  expect(cachedMessages).toEqual(expectedMessages);
}

beforeAll(() => workload.start(deployment.nodes));
afterAll(() => workload.close());

beforeAll(async () => {
  const plan = createFaultPlan({
    seed: FAULT_SEED,
    faultCount: FAULT_COUNT,
    nodeCount: NODE_COUNT,
    deviceCount: devices.length,
  });
  for (const [index, round] of plan.entries()) {
    await firstValueFrom(from(runRound(round)).pipe(timeout(ROUND_TIMEOUT_MS)));
    console.log(
      `fault ${index + 1}/${FAULT_COUNT} ${round.faultName}: ${queuedMessages.length} messages queued`,
    );
  }
}, FAULT_COUNT * ROUND_TIMEOUT_MS);

// The following tests read the state that this one waits for.
it('empties every outbox', async () => {
  await expect.poll(listOutboxItems, RECOVERY_WAIT_OPTIONS).toEqual([]);
});

it('stores every queued message', async () => {
  const storedTexts = new Set(await listStoredTexts());

  expect(queuedMessages.map(({ text }) => text).filter((text) => !storedTexts.has(text))).toEqual([]);
});

it('stores no message twice', async () => {
  const sortedTexts = (await listStoredTexts()).sort();

  expect(sortedTexts.filter((text, index) => text === sortedTexts[index - 1])).toEqual([]);
});

it('stores no message that no client queued', async () => {
  const knownTexts = new Set([...queuedMessages.map(({ text }) => text), ...unconfirmedTexts]);

  expect((await listStoredTexts()).filter((text) => !knownTexts.has(text))).toEqual([]);
});

it("stores the messages of a chat in each sender's order", async () => {
  for (const chat of chats) {
    const storedTexts = await listStoredTexts(selectMessages().where('chatId', '=', chat.id));
    for (const sender of chat.devices) {
      const messages = queuedMessages.filter(({ device, chatId }) => device === sender && chatId === chat.id);
      const expectedTexts = new Set(messages.map(({ text }) => text));

      expect(storedTexts.filter((text) => expectedTexts.has(text))).toEqual([...expectedTexts]);
    }
  }
});

it('converges on the state of the server on every device', async () => {
  for (const chat of chats) {
    for (const device of chat.devices) {
      await vi.waitFor(() => expectDeviceMatchesServer(device, chat.id), RECOVERY_WAIT_OPTIONS);
    }
  }
});

it('serves every uploaded file to another device with its original checksum', async () => {
  const fileMessages = queuedMessages.filter((message) => message.checksum);
  const rows = await selectMessages().select(['text', 'details']).where('kind', '=', 'file').execute();
  const attachmentByText = new Map(rows.map(({ text, details }) => [text, details.attachments[0]]));
  expect(fileMessages).toHaveLength(FAULT_COUNT);

  for (const { device: sender, chatId, text, checksum } of fileMessages) {
    const recipient = chats
      .find((chat) => chat.id === chatId)
      .devices.findLast((device) => device !== sender);

    expect(await recipient.runCommand('downloadChecksum', attachmentByText.get(text)), text).toBe(checksum);
  }
});

it('reports no unexpected error in a client', () => {
  expect(devices.flatMap((device) => device.reportedErrors)).toEqual([]);
});

it('crashes no server process', () => {
  expect(deployment.crashCount).toBe(0);
});
