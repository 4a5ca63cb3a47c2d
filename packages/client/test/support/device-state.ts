import { hasUserContent } from '@messenger/protocol';
import { Q } from '@nozbe/watermelondb';
import { filter, firstValueFrom } from 'rxjs';
import { expect } from 'vitest';
import { observeChat, observeTimeline, queryOutboxItems, type TimelineWindow } from '../../src';
import { buildMessageViews } from '../../src/features/messages/message-view';
import type { TestDevice } from './test-device';

const FULL_WINDOW = { fromSeq: 1, anchorSeq: 0, toSeq: Infinity };

export function getChat(device: TestDevice, chatId: string) {
  return firstValueFrom(observeChat(device.client, chatId));
}

export function listOutboxItems(device: TestDevice) {
  return queryOutboxItems(device.client.database);
}

/** Returns the cached and unsent messages. Unlike a timeline, it never fetches a missing one. */
export async function listMessages(device: TestDevice, chatId: string) {
  const { database, userId } = device.client;
  const views = database.observeQuery([], async () => {
    const chat = await database.chats.findById(chatId);
    const messages = await database.messages.queryValues(Q.where('chat_id', chatId), Q.sortBy('seq'));
    return chat ? buildMessageViews(chat, messages, await queryOutboxItems(database, chatId), userId) : [];
  });
  return firstValueFrom(views);
}

/** Leaves out system messages. */
export async function listTexts(device: TestDevice, chatId: string) {
  return (await listMessages(device, chatId)).filter(hasUserContent).map((message) => message.text);
}

async function listStatuses(device: TestDevice, chatId: string) {
  return (await listMessages(device, chatId)).map((message) => message.status);
}

export async function findMessageId(device: TestDevice, chatId: string, text: string) {
  const message = (await listMessages(device, chatId)).find((candidate) => candidate.text === text);
  if (!message) throw new Error(`chat ${chatId} has no message with text "${text}"`);
  return message.id;
}

export async function findCachedMessage(device: TestDevice, chatId: string, text: string) {
  const message = await device.client.database.messages.findById(await findMessageId(device, chatId, text));
  if (!message) throw new Error(`the message with text "${text}" is unsent`);
  return message;
}

/** Observes window until none of its messages is missing. */
export function loadTimeline(device: TestDevice, chatId: string, window: TimelineWindow = FULL_WINDOW) {
  const timelines = observeTimeline(device.client, chatId, window);
  return firstValueFrom(timelines.pipe(filter((timeline) => timeline.missingBeforeSeq === null)));
}

export function countRequests(device: TestDevice, pattern: RegExp) {
  return device.proxy.packets.filter(({ type, text }) => type === 'request' && pattern.test(text)).length;
}

export async function expectTexts(device: TestDevice, chatId: string, expectedTexts: string[]) {
  await expect.poll(() => listTexts(device, chatId)).toEqual(expectedTexts);
}

export async function expectStatuses(
  device: TestDevice,
  chatId: string,
  expectedStatuses: (string | null)[],
) {
  await expect.poll(() => listStatuses(device, chatId)).toEqual(expectedStatuses);
}

export async function expectChat(device: TestDevice, chatId: string, expectedFields: object) {
  await expect.poll(() => getChat(device, chatId)).toMatchObject(expectedFields);
}

export async function expectConnectionState(device: TestDevice, expectedState: string) {
  await expect.poll(() => device.client.gateway.connectionStateChanged.value).toBe(expectedState);
}

export async function waitForFirstSync(device: TestDevice) {
  await firstValueFrom(device.client.hasSyncedChats.pipe(filter(Boolean)));
}
