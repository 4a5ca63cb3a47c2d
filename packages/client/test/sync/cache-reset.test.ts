import { readFile } from 'node:fs/promises';
import { HISTORY_PAGE_SIZE } from '@messenger/protocol';
import { firstValueFrom } from 'rxjs';
import { describe, expect, it } from 'vitest';
import { createWindow, markChatRead, observeTimeline, sendText } from '../../src';
import { MAX_VERSION_GAP } from '../../src/sync/store-snapshots';
import { expectChat, expectTexts, getChat, listTexts } from '../support/device-state';
import { dropPackets, holdChatList, runPeriodicSync } from '../support/faults';
import { setUpServer } from '../support/set-up-server';
import {
  createDirectChat,
  fetchServerChat,
  fetchServerTexts,
  insertMessages,
  sendTexts,
} from '../support/test-chats';

const server = await setUpServer();

describe('a gap of more than MAX_VERSION_GAP', () => {
  async function createGap() {
    const { sender, recipient, chatId } = await createDirectChat(server);
    await sendTexts(sender, chatId, ['old']);
    await expectTexts(recipient, chatId, ['old']);
    return { recipient, chatId, texts: await insertMessages(server, sender, chatId, MAX_VERSION_GAP + 1) };
  }

  it('leaves the newest page followed by the unsent messages', async () => {
    const { recipient, chatId, texts } = await createGap();
    dropPackets(recipient, 'clientFrame', /sendMessage/);
    await sendText(recipient.client, chatId, 'unsent');

    await runPeriodicSync(recipient);

    await expectTexts(recipient, chatId, [...texts.slice(-HISTORY_PAGE_SIZE), 'unsent']);
  });

  it('keeps an unsent read receipt', async () => {
    const { recipient, chatId } = await createGap();
    const releaseChatList = await holdChatList(recipient);
    dropPackets(recipient, 'request', /receipts/);
    await markChatRead(recipient.client, chatId);

    await releaseChatList();

    expect(await getChat(recipient, chatId)).toMatchObject({ lastReadSeq: 1, hasPendingReceipt: true });
  });
});

describe('a server that was restored from a backup', () => {
  async function restoreChat(chatId: string, lastSeq: number) {
    const { database } = server.context;
    await database.deleteFrom('messages').where('chatId', '=', chatId).where('seq', '>', lastSeq).execute();
    await database.updateTable('chats').set({ lastSeq, version: lastSeq }).where('id', '=', chatId).execute();
    await database
      .updateTable('memberships')
      .set({ lastDeliveredSeq: 0, lastReadSeq: 0 })
      .where('chatId', '=', chatId)
      .execute();
  }

  async function createReadChat() {
    const { sender, recipient, chatId } = await createDirectChat(server);
    await sendTexts(sender, chatId, ['one', 'two']);
    await expectChat(recipient, chatId, { lastSeq: 2 });
    await markChatRead(recipient.client, chatId);
    await expectChat(recipient, chatId, { hasPendingReceipt: false });
    return { sender, recipient, chatId };
  }

  /** The server stores a new message under the seq of a lost one before the device syncs. */
  async function reuseLostSeq() {
    const { sender, recipient, chatId } = await createReadChat();
    const script = await readFile(new URL('../../../../deploy/after-restore.sql', import.meta.url), 'utf8');
    await restoreChat(chatId, 0);
    await server.context.databasePool.query(script);
    return { recipient, chatId, texts: await insertMessages(server, sender, chatId, 1) };
  }

  it('replaces a lost message whose seq was reused', async () => {
    const { recipient, chatId, texts } = await reuseLostSeq();

    await runPeriodicSync(recipient);

    await expectTexts(recipient, chatId, texts);
  });

  it('counts a new message with a reused seq as unread', async () => {
    const { recipient, chatId } = await reuseLostSeq();

    await runPeriodicSync(recipient);

    await expectChat(recipient, chatId, { lastSeq: 1, lastReadSeq: 0, unreadCount: 1 });
  });

  it('removes the lost messages from the device', async () => {
    const { recipient, chatId } = await createReadChat();
    await restoreChat(chatId, 1);

    await runPeriodicSync(recipient);

    expect(await listTexts(recipient, chatId)).toEqual(['one']);
  });

  it('fills a timeline that was opened at a lost message', async () => {
    const { recipient, chatId } = await createReadChat();
    await restoreChat(chatId, 1);

    await runPeriodicSync(recipient);

    const timeline = await firstValueFrom(observeTimeline(recipient.client, chatId, createWindow(2, 2)));
    expect(timeline).toMatchObject({ messages: [{ text: 'one' }], missingBeforeSeq: null });
  });

  it('keeps the unsent messages of a lost direct chat', async () => {
    const { sender, chatId } = await createReadChat();
    await server.context.database.deleteFrom('chats').where('id', '=', chatId).execute();
    const endPacketLoss = dropPackets(sender, 'clientFrame', /sendMessage/);
    await sendText(sender.client, chatId, 'unsent');

    await runPeriodicSync(sender);
    endPacketLoss();
    await sender.restartClient();

    await expect.poll(() => fetchServerTexts(sender, chatId)).toEqual(['unsent']);
  });

  it('receives a lost receipt again', async () => {
    const { recipient, chatId } = await createReadChat();
    await restoreChat(chatId, 2);

    await runPeriodicSync(recipient);

    await expect.poll(() => fetchServerChat(recipient, chatId)).toMatchObject({ unreadCount: 0 });
  });
});
