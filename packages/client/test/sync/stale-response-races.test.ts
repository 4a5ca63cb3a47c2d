import { describe, expect, it } from 'vitest';
import { markChatRead, NetworkError, openDirectChat } from '../../src';
import { fetchHistoryPage } from '../../src/features/messages/fetch-history';
import { MAX_VERSION_GAP } from '../../src/sync/store-snapshots';
import {
  expectChat,
  expectStatuses,
  expectTexts,
  getChat,
  listTexts,
  waitForFirstSync,
} from '../support/device-state';
import { dropPackets, EVENT_FRAME, holdChatList, runPeriodicSync } from '../support/faults';
import { setUpServer } from '../support/set-up-server';
import { createDirectChat, deleteText, insertMessages, sendTexts } from '../support/test-chats';
import { createSecondDevice, createSignedInDevice } from '../support/test-device';

const server = await setUpServer();

describe('race 6: a slow history page', () => {
  async function holdHistoryPage() {
    const { sender, recipient, chatId } = await createDirectChat(server);
    await sendTexts(sender, chatId, ['deleted']);
    const heldPage = recipient.proxy.holdNextPacket('response', /messages/);
    const pageFetch = fetchHistoryPage(recipient.client, chatId, 2);
    return { sender, recipient, chatId, pageFetch, ...(await heldPage) };
  }

  it('does not restore a message that was deleted after the page was read', async () => {
    const { sender, recipient, chatId, pageFetch, releasePacket } = await holdHistoryPage();
    await deleteText(sender, chatId, 'deleted');
    await expectChat(recipient, chatId, { version: 2 });

    releasePacket();
    await pageFetch;

    expect(await listTexts(recipient, chatId)).toEqual([]);
  });

  it('is discarded after the cached range was dropped', async () => {
    const { sender, recipient, chatId, pageFetch, releasePacket } = await holdHistoryPage();
    dropPackets(recipient, 'serverFrame', EVENT_FRAME);
    await deleteText(sender, chatId, 'deleted');
    await insertMessages(server, sender, chatId, MAX_VERSION_GAP + 1);
    await runPeriodicSync(recipient);

    releasePacket();

    await expect(pageFetch).rejects.toThrow(NetworkError);
    expect(await listTexts(recipient, chatId)).not.toContain('deleted');
  });
});

describe('race 10: an old chat list arrives after a newer event', () => {
  it('keeps the newer message in the chat', async () => {
    const { sender, recipient, chatId } = await createDirectChat(server);
    const releaseChatList = await holdChatList(recipient);
    await sendTexts(sender, chatId, ['hello']);
    await expectTexts(recipient, chatId, ['hello']);

    await releaseChatList();

    expect(await getChat(recipient, chatId)).toMatchObject({
      version: 1,
      unreadCount: 1,
      lastMessage: { text: 'hello' },
    });
  });

  it('keeps the preview of an event that skipped a version', async () => {
    const { sender, recipient, chatId } = await createDirectChat(server);
    const releaseChatList = await holdChatList(recipient);
    dropPackets(recipient, 'serverFrame', /"one"/);
    dropPackets(recipient, 'request', /sync/);
    await sendTexts(sender, chatId, ['one', 'two']);
    await expectTexts(recipient, chatId, ['two']);

    await releaseChatList();

    expect(await getChat(recipient, chatId)).toMatchObject({ lastMessage: { text: 'two' } });
  });

  it('does not preview a message whose deletion skipped a version', async () => {
    const { sender, recipient, chatId } = await createDirectChat(server);
    await sendTexts(sender, chatId, ['deleted']);
    await expectTexts(recipient, chatId, ['deleted']);
    const releaseChatList = await holdChatList(recipient);
    dropPackets(recipient, 'request', /sync/);
    await insertMessages(server, sender, chatId, 1);
    await deleteText(sender, chatId, 'deleted');
    await expectTexts(recipient, chatId, []);

    await releaseChatList();

    expect(await getChat(recipient, chatId)).toMatchObject({ lastMessage: null });
  });

  it('keeps a chat that was created after the list was read', async () => {
    const [sender, recipient] = await Promise.all([
      createSignedInDevice(server),
      createSignedInDevice(server),
    ]);
    await waitForFirstSync(sender);
    const releaseChatList = await holdChatList(sender);
    const chatId = await openDirectChat(sender.client, recipient.account);
    await sendTexts(sender, chatId, ['hello']);

    await releaseChatList();

    expect(await listTexts(sender, chatId)).toEqual(['hello']);
  });
});

describe('race 11: read receipts from two devices arrive out of order', () => {
  it('keeps the higher receipt', async () => {
    const { sender, recipient, chatId } = await createDirectChat(server);
    const secondDevice = await createSecondDevice(server, recipient);
    await sendTexts(sender, chatId, ['one']);
    await expectChat(recipient, chatId, { lastSeq: 1 });
    const heldReceipt = sender.proxy.holdNextPacket('serverFrame', /"lastReadSeq":1/);
    await markChatRead(recipient.client, chatId);
    const { releasePacket } = await heldReceipt;
    await sendTexts(sender, chatId, ['two']);
    await expectChat(secondDevice, chatId, { lastSeq: 2 });
    await markChatRead(secondDevice.client, chatId);
    await expectStatuses(sender, chatId, ['read', 'read']);

    releasePacket();
    // The acknowledgement follows the released frame on the same socket.
    await sendTexts(sender, chatId, ['three']);

    expect(await getChat(sender, chatId)).toMatchObject({ peerReadSeq: 2 });
  });
});
