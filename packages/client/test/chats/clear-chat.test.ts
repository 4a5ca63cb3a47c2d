import { firstValueFrom } from 'rxjs';
import { expect, it } from 'vitest';
import { clearChat, editMessage, observeChatList, sendText } from '../../src';
import { expectChat, expectTexts, findMessageId, getChat, loadTimeline } from '../support/device-state';
import { dropPackets } from '../support/faults';
import { setUpServer } from '../support/set-up-server';
import { createDirectChat, expectEmptyOutbox, fetchServerTexts, sendTexts } from '../support/test-chats';
import { createSecondDevice, type TestDevice } from '../support/test-device';

const server = await setUpServer();

async function receiveMessage() {
  const { sender: peer, recipient: device, chatId } = await createDirectChat(server);
  await sendTexts(peer, chatId, ['old']);
  await expectTexts(device, chatId, ['old']);
  return { peer, device, chatId };
}

async function clearHistory(device: TestDevice, chatId: string) {
  await clearChat(device.client, await getChat(device, chatId));
}

async function listChats(device: TestDevice) {
  return (await firstValueFrom(observeChatList(device.client, 10))).chats;
}

it('removes the chat from the list without a network', async () => {
  const { device, chatId } = await receiveMessage();
  device.disableNetwork();
  await sendText(device.client, chatId, 'unsent');

  await clearHistory(device, chatId);

  expect(await listChats(device)).toEqual([]);
});

it("deletes the messages from the account's other devices", async () => {
  const { device, chatId } = await receiveMessage();
  const secondDevice = await createSecondDevice(server, device);
  await expectTexts(secondDevice, chatId, ['old']);

  await clearHistory(device, chatId);

  await expect.poll(() => secondDevice.client.database.messages.queryValues()).toEqual([]);
});

it("keeps the peer's copy of a message whose acknowledgement was lost", async () => {
  const { peer, device, chatId } = await receiveMessage();
  dropPackets(device, 'serverFrame', /unconfirmed/);
  await sendText(device.client, chatId, 'unconfirmed');
  await expectTexts(peer, chatId, ['old', 'unconfirmed']);

  await clearHistory(device, chatId);
  await device.restartClient();

  await expectEmptyOutbox(device);
  expect(await fetchServerTexts(peer, chatId)).toEqual(['old', 'unconfirmed']);
});

it('lists the chat again with only the next message', async () => {
  const { peer, device, chatId } = await receiveMessage();
  await clearHistory(device, chatId);

  await sendTexts(peer, chatId, ['new']);

  await expect.poll(() => listChats(device)).toMatchObject([{ unreadCount: 1 }]);
  expect(await loadTimeline(device, chatId)).toMatchObject({ messages: [{ text: 'new' }], hasOlder: false });
});

it('does not cache a later edit of a cleared message', async () => {
  const { peer, device, chatId } = await receiveMessage();
  await clearHistory(device, chatId);
  await expectEmptyOutbox(device);

  await editMessage(peer.client, chatId, await findMessageId(peer, chatId, 'old'), 'edited');

  await expectChat(device, chatId, { version: 2 });
  expect(await device.client.database.messages.queryValues()).toEqual([]);
});
