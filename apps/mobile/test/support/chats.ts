import { randomUUID } from 'node:crypto';
import { createChat, observeChat, openDirectChat, sendText } from '@messenger/client';
import { createSignedInDevice } from '@messenger/client/test/support/test-device';
import { buildNewMessage } from '@messenger/server/src/features/messages/add-message';
import { fireEvent } from '@testing-library/react-native';
import { filter, firstValueFrom } from 'rxjs';
import { enterText, findTouchableText, launchApp, pressButton } from './app';

export function waitForChat(device, chatId, isExpected = (chat) => chat.existsOnServer) {
  return firstValueFrom(observeChat(device.client, chatId).pipe(filter((chat) => chat && isExpected(chat))));
}

/** Sends text from a device that has no screens, and waits until the server has stored it. */
export async function sendFromDevice(device, chatId, text, options = {}) {
  await sendText(device.client, chatId, text, options);
  return (await waitForChat(device, chatId, (chat) => chat.lastMessage?.text === text)).lastMessage;
}

/** Alice and Bob have a direct chat in which Bob has written "Hi Alice". */
export async function createConversation(server) {
  const [alice, bob] = await Promise.all([
    createSignedInDevice(server, 'Alice'),
    createSignedInDevice(server, 'Bob'),
  ]);
  const chatId = await openDirectChat(bob.client, alice.account);
  const greeting = await sendFromDevice(bob, chatId, 'Hi Alice');
  await waitForChat(alice, chatId, (chat) => chat.version === greeting.version);
  return { alice, bob, chatId, greeting };
}

/** Launches the app as Alice, and opens her chat with Bob. */
export async function openConversation(server) {
  const conversation = await createConversation(server);
  const app = await launchApp(conversation.alice);
  await pressButton(/Bob/);
  return { ...conversation, ...app };
}

export async function sendFromComposer(text) {
  await enterText('Message', text);
  await pressButton('Send');
}

/** Creates the group "Hikers", or the chat that fields describe, and waits until each member's device has it. */
export async function createTitledChat(owner, members, fields = {}) {
  const chatId = await createChat(owner.client, {
    type: 'group',
    title: 'Hikers',
    memberIds: members.map((member) => member.account.id),
    ...fields,
  });
  await Promise.all(members.map((member) => waitForChat(member, chatId)));
  return chatId;
}

export async function openMessageMenu(text) {
  fireEvent(await findTouchableText(text), 'longPress');
}

/** Stores "message 1" to "message <messageCount>" on the server, without emitting events. */
export async function insertMessages(server, sender, chatId, messageCount) {
  const insertions = Array.from({ length: messageCount }, (_, index) => {
    const content = { kind: 'text', text: `message ${index + 1}`, details: {} } as const;
    return server.context.messageBatcher.processInput(
      buildNewMessage(chatId, sender.account.id, randomUUID(), content),
    );
  });
  await Promise.all(insertions);
}
