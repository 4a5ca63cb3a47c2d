import { chatEndpoints, memberEndpoints, type Message } from '@messenger/protocol';
import fc from 'fast-check';
import { expect, it, vi } from 'vitest';
import type { MessageView } from '../../src';
import {
  expectConnectionState,
  getChat,
  listOutboxItems,
  loadTimeline,
  waitForFirstSync,
} from '../support/device-state';
import { setUpServer } from '../support/set-up-server';
import { createDirectChat, createGroup, fetchServerMessages, fetchServerTexts } from '../support/test-chats';
import type { TestDevice } from '../support/test-device';
import { closeTestDevices, createSecondDevice, createSignedInDevice } from '../support/test-device';
import {
  createCommandsArbitrary,
  endPacketLoss,
  MEMBERSHIP_ACTIONS,
  MESSAGE_ACTIONS,
  PACKET_LOSS_ACTIONS,
} from './commands';
import { createModel, getMemberKey, getOriginalText, isDeletedForUser, type Model } from './model';

const server = await setUpServer();
const WAIT_OPTIONS = { timeout: 10_000, interval: 25 };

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
      const items = await listOutboxItems(device);
      expect(items.filter((item) => item.failureCode !== 'not_a_member')).toEqual([]);
    }, WAIT_OPTIONS);
  }
}

/** Each user's history has every message of each device once, in order, unless it is deleted for that user. */
async function expectServerMatchesModel(model: Model, devices: TestDevice[], chatId: string) {
  const comparedDevices = devices.filter(
    (device) => !model.resetMemberKeys.has(getMemberKey(chatId, device)),
  );
  for (const viewer of comparedDevices) {
    const serverTexts = (await fetchServerTexts(viewer, chatId)).map(getOriginalText);
    for (const sender of comparedDevices) {
      const sentTexts = model.sentMessages
        .filter((message) => message.chatId === chatId && message.device === sender)
        .map(({ text }) => text);
      expect(serverTexts.filter((text) => sentTexts.includes(text))).toEqual(
        sentTexts.filter((text) => !isDeletedForUser(model, text, viewer.account.id)),
      );
    }
  }
}

function getComparedFields({
  id,
  seq,
  text,
  editedAt,
  event,
  reactions,
  ownReaction,
  replyTo,
}: Message | MessageView) {
  return { id, seq, text, editedAt, event, reactions, ownReaction, quotedText: replyTo?.text };
}

async function expectMessagesMatchServer(device: TestDevice, chatId: string, serverMessages: Message[]) {
  const visibleIds = new Set(serverMessages.map(({ id }) => id));
  const expectedMessages = serverMessages.map((message) => ({
    ...getComparedFields(message),
    quotedText: message.replyTo && (visibleIds.has(message.replyTo.id) ? message.replyTo.text : null),
  }));
  const { messages } = await loadTimeline(device, chatId);
  expect(messages.filter(({ status }) => status !== 'failed').map(getComparedFields)).toEqual(
    expectedMessages,
  );
}

async function expectDeviceMatchesServer(device: TestDevice, chatId: string) {
  const { chats } = await device.client.api.sendRequest(chatEndpoints.listChats, { querystring: {} });
  const serverChat = chats.find(({ id }) => id === chatId);
  const chat = await getChat(device, chatId);
  if (!serverChat) return expect(chat).toBeNull();

  const { peerDeliveredSeq, peerReadSeq, ...fields } = serverChat;
  // The server's peer receipts decrease when a member leaves a group, and ticks never move backward.
  expect(chat).toMatchObject({
    ...(serverChat.type === 'group' ? fields : serverChat),
    hasPendingReceipt: false,
  });
  expect(chat?.peerDeliveredSeq).toBeGreaterThanOrEqual(peerDeliveredSeq);
  expect(chat?.peerReadSeq).toBeGreaterThanOrEqual(peerReadSeq);

  const messages = await fetchServerMessages(device, chatId);
  const lastIncomingMessage = messages.findLast(({ senderId }) => senderId !== device.account.id);
  expect(serverChat.lastDeliveredSeq).toBeGreaterThanOrEqual(lastIncomingMessage?.seq ?? 0);
  await expectMessagesMatchServer(device, chatId, messages);
}

async function createChats() {
  const [{ sender, recipient, chatId }, owner] = await Promise.all([
    createDirectChat(server),
    createSignedInDevice(server),
  ]);
  const groupId = await createGroup(owner, [sender, recipient]);
  const { inviteCode } = await owner.client.api.sendRequest(memberEndpoints.getInviteCode, {
    params: { chatId: groupId },
  });
  const secondDevice = await createSecondDevice(server, sender);
  await waitForFirstSync(secondDevice);
  return {
    deviceByName: { sender, recipient, secondDevice },
    chatIdByName: { direct: chatId, group: groupId },
    group: { id: groupId, owner, inviteCode },
  };
}

it.each([
  ['message actions with packet loss', [...MESSAGE_ACTIONS, ...PACKET_LOSS_ACTIONS]],
  ['message and membership actions', [...MESSAGE_ACTIONS, ...MEMBERSHIP_ACTIONS]],
  [
    'message and membership actions with packet loss',
    [...MESSAGE_ACTIONS, ...MEMBERSHIP_ACTIONS, ...PACKET_LOSS_ACTIONS],
  ],
])('converges on the state of the server after random %s', async (_description, actions) => {
  const property = fc.asyncProperty(createCommandsArbitrary(actions), async (commands) => {
    const { deviceByName, chatIdByName, group } = await createChats();
    const devices = [...Object.values(deviceByName), group.owner];
    const model = createModel();

    for (const { runAction, deviceName, chatName, targetIndex, roundTripCount } of commands) {
      await runAction({
        model,
        device: deviceByName[deviceName],
        chatId: chatIdByName[chatName],
        group,
        targetIndex,
      });
      for (let index = 0; index < roundTripCount; index += 1) {
        await (await fetch(`${server.url}/health`)).text();
      }
    }
    await recoverDevices(model, devices);

    await expectServerMatchesModel(model, Object.values(deviceByName), chatIdByName.direct);
    await expectServerMatchesModel(model, devices, group.id);
    for (const id of Object.values(chatIdByName)) {
      for (const device of devices) {
        await vi.waitFor(() => expectDeviceMatchesServer(device, id), WAIT_OPTIONS);
      }
    }
  });

  // Network timing is not part of the seed, so a shrunk sequence would rarely fail in the same way.
  await fc.assert(property.afterEach(closeTestDevices), { numRuns: 2, endOnFailure: true });
});
