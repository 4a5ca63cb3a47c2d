import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { setContactName } from '../../src';
import { holdChatList } from '../support/faults';
import { setUpServer } from '../support/set-up-server';
import { createDirectChat, expectEmptyOutbox } from '../support/test-chats';
import { createSecondDevice, createSignedInDevice, type TestDevice } from '../support/test-device';

const server = await setUpServer();

async function listContactNames(device: TestDevice) {
  return (await device.client.database.users.queryValues()).flatMap((user) => user.contactName ?? []);
}

describe('a contact', () => {
  it('is removed from a device that was offline during the removal', async () => {
    const [device, peer] = await Promise.all([createSignedInDevice(server), createSignedInDevice(server)]);
    await setContactName(device.client, peer.account, 'Maya');
    const secondDevice = await createSecondDevice(server, device);
    await expect.poll(() => listContactNames(secondDevice)).toEqual(['Maya']);
    secondDevice.disableNetwork();
    await setContactName(device.client, peer.account, undefined);
    await expectEmptyOutbox(device);

    secondDevice.enableNetwork();

    await expect.poll(() => listContactNames(secondDevice)).toEqual([]);
  });

  it('is removed when the server does not know the user', async () => {
    const device = await createSignedInDevice(server);

    await setContactName(device.client, { id: randomUUID(), displayName: 'User', username: null }, 'Maya');

    await expectEmptyOutbox(device);
    expect(await listContactNames(device)).toEqual([]);
  });

  it('is kept when an older chat list arrives', async () => {
    const { sender, recipient } = await createDirectChat(server);
    const releaseChatList = await holdChatList(sender);
    await setContactName(sender.client, recipient.account, 'Maya');
    await expectEmptyOutbox(sender);

    await releaseChatList();

    expect(await listContactNames(sender)).toEqual(['Maya']);
  });
});
