import fc from 'fast-check';
import { expect, it, vi } from 'vitest';
import {
  expectConnectionState,
  getChat,
  listMessages,
  listOutboxItems,
  waitForFirstSync,
} from '../support/device-state';
import { setUpServer } from '../support/set-up-server';
import {
  createDirectChat,
  createGroup,
  fetchServerChat,
  fetchServerMessages,
  fetchServerTexts,
} from '../support/test-chats';
import { closeTestDevices, createSecondDevice } from '../support/test-device';
import type { TestDevice } from '../support/test-device';
import {
  createCommandsArbitrary,
  endPacketLoss,
  type Model,
  PACKET_LOSS_ACTIONS,
  USER_ACTIONS,
} from './commands';

const server = await setUpServer();
const WAIT_OPTIONS = { timeout: 10_000, interval: 10 };

/** A connected device that lost no packet is left alone, so it has to converge from live events. */
async function recoverDevices(model: Model, devices: TestDevice[]) {
  endPacketLoss({ model });
  for (const device of devices) {
    // A new connection ends the wait for a lost acknowledgement.
    if (model.devicesWithPacketLoss.has(device)) device.disableNetwork();
    device.enableNetwork();
  }
  for (const device of devices) {
    await expectConnectionState(device, 'connected');
    await vi.waitFor(async () => {
      device.clock.advanceClock(1000);
      expect(await listOutboxItems(device)).toEqual([]);
    }, WAIT_OPTIONS);
  }
}

async function expectServerMatchesModel(model: Model, devices: TestDevice[], chatId: string) {
  const expectedMessages = model.sentMessages.filter(
    (message) => message.chatId === chatId && !model.deletedTexts.has(message.text),
  );
  for (const device of devices) {
    const texts = await fetchServerTexts(device, chatId);
    const ownTexts = expectedMessages.filter((message) => message.device === device).map(({ text }) => text);
    expect(texts.toSorted()).toEqual(expectedMessages.map(({ text }) => text).toSorted());
    expect(texts.filter((text) => text !== null && ownTexts.includes(text))).toEqual(ownTexts);
  }
}

async function expectDeviceMatchesServer(device: TestDevice, chatId: string) {
  const chat = await fetchServerChat(device, chatId);
  const messages = await fetchServerMessages(device, chatId);
  const lastIncomingMessage = messages.findLast(({ senderId }) => senderId !== device.account.id);
  expect(await getChat(device, chatId)).toMatchObject({ ...chat, hasPendingReceipt: false });
  expect(await listMessages(device, chatId)).toMatchObject(messages);
  expect(chat.lastDeliveredSeq).toBeGreaterThanOrEqual(lastIncomingMessage?.seq ?? 0);
}

it.each([
  ['user actions', USER_ACTIONS],
  ['user actions with packet loss', [...USER_ACTIONS, ...PACKET_LOSS_ACTIONS]],
])('converges on the state of the server after random %s', async (_description, actions) => {
  const property = fc.asyncProperty(createCommandsArbitrary(actions), async (commands) => {
    const { sender, recipient, chatId } = await createDirectChat(server);
    const chatIdByName = { direct: chatId, group: await createGroup(sender, [recipient]) };
    const deviceByName = { sender, recipient, secondDevice: await createSecondDevice(server, sender) };
    const devices = Object.values(deviceByName);
    const model: Model = {
      sentMessages: [],
      deletedTexts: new Set(),
      devicesWithPacketLoss: new Set(),
      faultRemovers: [],
    };
    await waitForFirstSync(deviceByName.secondDevice);

    for (const { runAction, deviceName, chatName, targetIndex, roundTripCount } of commands) {
      await runAction({
        model,
        device: deviceByName[deviceName],
        chatId: chatIdByName[chatName],
        targetIndex,
      });
      for (let index = 0; index < roundTripCount; index += 1)
        await (await fetch(`${server.url}/health`)).text();
    }
    await recoverDevices(model, devices);

    for (const id of Object.values(chatIdByName)) {
      await expectServerMatchesModel(model, devices, id);
      for (const device of devices)
        await vi.waitFor(() => expectDeviceMatchesServer(device, id), WAIT_OPTIONS);
    }
  });

  // Network timing is not part of the seed, so a shrunk sequence would rarely fail in the same way.
  await fc.assert(property.afterEach(closeTestDevices), { numRuns: 5, endOnFailure: true });
});
