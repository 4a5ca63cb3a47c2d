import { randomUUID } from 'node:crypto';
import {
  chatEndpoints,
  hasUserContent,
  MAX_HISTORY_PAGE_SIZE,
  memberEndpoints,
  messageEndpoints,
} from '@messenger/protocol';
import { buildNewMessage } from '@messenger/server/src/features/messages/add-message';
import type { TestServer } from '@messenger/server/test/support/test-server';
import { expect } from 'vitest';
import { deleteMessage, sendText } from '../../src';
import { expectChat, findMessageId, listOutboxItems, waitForFirstSync } from './device-state';
import { createSignedInDevice, type TestDevice } from './test-device';

/** Returns two connected devices of new accounts, which both have their empty direct chat. */
export async function createDirectChat(server: TestServer) {
  const [sender, recipient] = await Promise.all([createSignedInDevice(server), createSignedInDevice(server)]);
  await Promise.all([sender, recipient].map(waitForFirstSync));
  const { chat } = await sender.client.api.sendRequest(chatEndpoints.createChat, {
    body: { type: 'direct', memberIds: [recipient.account.id] },
  });
  for (const device of [sender, recipient]) await expectChat(device, chat.id, { id: chat.id });
  return { sender, recipient, chatId: chat.id };
}

export async function createGroup(owner: TestDevice, members: TestDevice[]) {
  const { chat } = await owner.client.api.sendRequest(chatEndpoints.createChat, {
    body: { type: 'group', title: 'Group', memberIds: members.map((member) => member.account.id) },
  });
  for (const device of [owner, ...members]) await expectChat(device, chat.id, { version: chat.version });
  return chat.id;
}

export async function removeMember(owner: TestDevice, chatId: string, member: TestDevice) {
  await owner.client.api.sendRequest(memberEndpoints.removeMember, {
    params: { chatId, userId: member.account.id },
  });
}

export async function expectEmptyOutbox(device: TestDevice) {
  await expect.poll(() => listOutboxItems(device)).toEqual([]);
}

/** Resolves when the server has stored every text. */
export async function sendTexts(device: TestDevice, chatId: string, texts: string[]) {
  for (const text of texts) await sendText(device.client, chatId, text);
  await expectEmptyOutbox(device);
}

/** Resolves when the server has deleted the message. */
export async function deleteText(device: TestDevice, chatId: string, text: string) {
  await deleteMessage(device.client, chatId, await findMessageId(device, chatId, text));
  await expectEmptyOutbox(device);
}

/** Stores messages on the server without emitting events, and returns their texts. */
export async function insertMessages(
  server: TestServer,
  sender: TestDevice,
  chatId: string,
  messageCount: number,
) {
  const senderId = sender.account.id;
  const texts = Array.from({ length: messageCount }, (_, index) => `message ${index + 1}`);
  await Promise.all(
    texts.map((text) => {
      const message = buildNewMessage(chatId, senderId, randomUUID(), { kind: 'text', text, details: {} });
      return server.context.messageBatcher.processInput(message);
    }),
  );
  return texts;
}

export async function fetchServerChat(device: TestDevice, chatId: string) {
  return (await device.client.api.sendRequest(chatEndpoints.getChat, { params: { chatId } })).chat;
}

export async function fetchServerMessages(device: TestDevice, chatId: string) {
  const { messages } = await device.client.api.sendRequest(messageEndpoints.listMessages, {
    params: { chatId },
    querystring: { limit: MAX_HISTORY_PAGE_SIZE },
  });
  return messages.filter((message) => !message.isDeleted);
}

export async function fetchServerTexts(device: TestDevice, chatId: string) {
  return (await fetchServerMessages(device, chatId)).filter(hasUserContent).map((message) => message.text);
}
