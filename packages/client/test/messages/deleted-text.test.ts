import { describe, expect, it } from 'vitest';
import { deleteMessage, editMessage, sendText, setPinnedMessage } from '../../src';
import { expectChat, expectTexts, findCachedMessage, getChat, loadTimeline } from '../support/device-state';
import { dropPackets, holdChatList } from '../support/faults';
import { setUpServer } from '../support/set-up-server';
import { createDirectChat, deleteText, expectEmptyOutbox, sendTexts } from '../support/test-chats';
import type { TestDevice } from '../support/test-device';

const server = await setUpServer();

async function createChatWithMessage() {
  const { sender, recipient, chatId } = await createDirectChat(server);
  await sendTexts(sender, chatId, ['first', 'secret']);
  await expectTexts(recipient, chatId, ['first', 'secret']);
  return { sender, recipient, chatId, message: await findCachedMessage(sender, chatId, 'secret') };
}

async function createPinnedAndQuotedMessage() {
  const { sender, recipient, chatId, message } = await createChatWithMessage();
  await setPinnedMessage(sender.client, chatId, message.id);
  await sendText(sender.client, chatId, 'reply', { replyTo: message });
  await expectEmptyOutbox(sender);
  await expect
    .poll(() => getCopiedTexts(recipient, chatId))
    .toEqual({ quotedText: 'secret', pinnedText: 'secret' });
  return { sender, recipient, chatId, message };
}

async function getCopiedTexts(device: TestDevice, chatId: string) {
  return {
    quotedText: (await loadTimeline(device, chatId)).messages.at(-1)?.replyTo?.text,
    pinnedText: (await getChat(device, chatId))?.pinnedMessageView?.text,
  };
}

const NO_COPIED_TEXTS = { quotedText: null, pinnedText: undefined };

describe.each(['everyone', 'self'] as const)('a deletion with scope %s', (scope) => {
  it('clears the copies of the text while it is unsent', async () => {
    const { sender, chatId, message } = await createPinnedAndQuotedMessage();
    sender.disableNetwork();

    await deleteMessage(sender.client, chatId, message.id, scope);

    expect(await getCopiedTexts(sender, chatId)).toEqual(NO_COPIED_TEXTS);
  });

  it('clears the copies of the text without another fetch of the chat', async () => {
    const { sender, chatId, message } = await createPinnedAndQuotedMessage();
    dropPackets(sender, 'serverFrame', /chatChanged/);

    await deleteMessage(sender.client, chatId, message.id, scope);
    await expectEmptyOutbox(sender);

    expect(await getCopiedTexts(sender, chatId)).toEqual(NO_COPIED_TEXTS);
  });

  it('makes the previous message the preview', async () => {
    const { sender, chatId, message } = await createChatWithMessage();

    await deleteMessage(sender.client, chatId, message.id, scope);
    await expectEmptyOutbox(sender);

    expect(await getChat(sender, chatId)).toMatchObject({ previewMessage: { text: 'first' } });
  });
});

describe("another user's deletion", () => {
  it('clears the copies of the text', async () => {
    const { sender, recipient, chatId } = await createPinnedAndQuotedMessage();

    await deleteText(sender, chatId, 'secret');

    await expect.poll(() => getCopiedTexts(recipient, chatId)).toEqual(NO_COPIED_TEXTS);
  });

  it('clears the stored quote of a reply whose change is not broadcast', async () => {
    const { sender, recipient, chatId, message } = await createChatWithMessage();
    const replyTexts = ['reply 1', 'reply 2'];
    for (const text of replyTexts) await sendText(sender.client, chatId, text, { replyTo: message });
    await expectTexts(recipient, chatId, ['first', 'secret', ...replyTexts]);

    await deleteText(sender, chatId, 'secret');

    await expect
      .poll(() => Promise.all(replyTexts.map((text) => findCachedMessage(recipient, chatId, text))))
      .toMatchObject([{ replyTo: { text: null } }, { replyTo: { text: null } }]);
  });

  it('clears the quote of an unsent reply', async () => {
    const { sender, recipient, chatId, message } = await createChatWithMessage();
    dropPackets(recipient, 'clientFrame', /sendMessage/);
    await sendText(recipient.client, chatId, 'reply', { replyTo: message });

    await deleteText(sender, chatId, 'secret');

    await expect.poll(() => getCopiedTexts(recipient, chatId)).toEqual(NO_COPIED_TEXTS);
  });

  it('keeps the message unpinned when an older chat list arrives', async () => {
    const { sender, recipient, chatId } = await createPinnedAndQuotedMessage();
    const releaseChatList = await holdChatList(recipient);
    dropPackets(recipient, 'request', /GET \/chats\//);
    await deleteText(sender, chatId, 'secret');
    await expectTexts(recipient, chatId, ['first', 'reply']);

    await releaseChatList();

    expect(await getChat(recipient, chatId)).toMatchObject({ pinnedMessage: null, pinnedMessageView: null });
  });
});

it('subtracts a message that was deleted for oneself from unreadCount only once', async () => {
  const { sender, recipient, chatId, message } = await createChatWithMessage();
  dropPackets(recipient, 'request', /GET \/chats/);
  await deleteMessage(recipient.client, chatId, message.id, 'self');
  await expectEmptyOutbox(recipient);

  await editMessage(sender.client, chatId, message.id, 'edited');

  await expectChat(recipient, chatId, { version: 4, unreadCount: 1 });
});
