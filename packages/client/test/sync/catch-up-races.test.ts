import { SYNC_PAGE_SIZE } from '@messenger/protocol';
import { describe, expect, it } from 'vitest';
import { FULL_SYNC_INTERVAL_MS } from '../../src/sync/chat-sync';
import { expectChat, expectTexts, getChat, listTexts } from '../support/device-state';
import { CHAT_LIST_REQUEST, dropPackets, EVENT_FRAME, failNextBatch } from '../support/faults';
import { setUpServer } from '../support/set-up-server';
import {
  createDirectChat,
  deleteText,
  fetchServerChat,
  insertMessages,
  sendTexts,
} from '../support/test-chats';

const server = await setUpServer();

describe('race 2: a change commits between joining the rooms and fetching the chat list', () => {
  it('fetches the changes before the live one', async () => {
    const { sender, recipient, chatId } = await createDirectChat(server);
    recipient.disableNetwork();
    await sendTexts(sender, chatId, ['missed']);
    const heldRequest = recipient.proxy.holdNextPacket('request', CHAT_LIST_REQUEST);
    recipient.enableNetwork();
    const { releasePacket } = await heldRequest;

    await sendTexts(sender, chatId, ['live']);
    await expectTexts(recipient, chatId, ['live']);
    releasePacket();

    await expectTexts(recipient, chatId, ['missed', 'live']);
    await expectChat(recipient, chatId, { unreadCount: 2 });
  });
});

describe('race 3: a change commits between two pages of /sync', () => {
  it('applies the deletion of a message of the first page', async () => {
    const { sender, recipient, chatId } = await createDirectChat(server);
    dropPackets(recipient, 'serverFrame', EVENT_FRAME);
    await sendTexts(sender, chatId, ['deleted']);
    const texts = await insertMessages(server, sender, chatId, SYNC_PAGE_SIZE + 5);
    const heldPage = recipient.proxy.holdNextPacket('response', /sync/);
    await recipient.restartClient();
    const { releasePacket } = await heldPage;
    // Only the second page can then deliver the deletion.
    dropPackets(recipient, 'request', /GET \/chats/);

    await deleteText(sender, chatId, 'deleted');
    releasePacket();

    await expectTexts(recipient, chatId, texts);
    await expectChat(recipient, chatId, { unreadCount: texts.length });
  });
});

describe('race 7: a page is interrupted', () => {
  async function holdSyncPage() {
    const { sender, recipient, chatId } = await createDirectChat(server);
    const texts = await insertMessages(server, sender, chatId, 3);
    const heldPage = recipient.proxy.holdNextPacket('response', /sync/);
    await recipient.restartClient();
    return { sender, recipient, chatId, texts, ...(await heldPage) };
  }

  it('fetches the page again after the app is killed', async () => {
    const { recipient, chatId, texts } = await holdSyncPage();

    await recipient.restartClient();

    await expectTexts(recipient, chatId, texts);
  });

  it('commits no row, cursor or receipt when the batch fails', async () => {
    const { recipient, chatId, releasePacket } = await holdSyncPage();
    const error = failNextBatch(recipient);

    releasePacket();

    await expect.poll(() => recipient.reportedErrors.pop()).toBe(error);
    expect(await listTexts(recipient, chatId)).toEqual([]);
    expect(await getChat(recipient, chatId)).toMatchObject({ version: 0, lastDeliveredSeq: 0 });
    expect(await fetchServerChat(recipient, chatId)).toMatchObject({ lastDeliveredSeq: 0 });
  });

  it('acknowledges delivery when the retry of a failed batch commits', async () => {
    const { sender, recipient, chatId, texts, releasePacket } = await holdSyncPage();
    const error = failNextBatch(recipient);
    releasePacket();
    await expect.poll(() => recipient.reportedErrors.pop()).toBe(error);

    recipient.clock.advanceClock(2000);

    await expectChat(sender, chatId, { peerDeliveredSeq: 3 });
    expect(await listTexts(recipient, chatId)).toEqual(texts);
  });
});

describe('race 8: an event is lost while the socket stays up', () => {
  it('finds the last event of a burst by the periodic version comparison', async () => {
    const { sender, recipient, chatId } = await createDirectChat(server);
    dropPackets(recipient, 'serverFrame', /"two"/);
    await sendTexts(sender, chatId, ['one', 'two']);
    await expectTexts(recipient, chatId, ['one']);

    recipient.clock.advanceClock(FULL_SYNC_INTERVAL_MS);

    await expectTexts(recipient, chatId, ['one', 'two']);
  });

  it('finds an earlier event when the next one skips a version', async () => {
    const { sender, recipient, chatId } = await createDirectChat(server);
    dropPackets(recipient, 'serverFrame', /"one"/);

    await sendTexts(sender, chatId, ['one', 'two']);

    await expectTexts(recipient, chatId, ['one', 'two']);
  });
});
