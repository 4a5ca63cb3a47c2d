import { describe, expect, it } from 'vitest';
import { createChat, editMessage, forwardMessage, updateAccount } from '../../src';
import { expectChat, expectTexts, findMessageId, getChat } from '../support/device-state';
import { setUpServer } from '../support/set-up-server';
import { createDirectChat, createGroup, deleteText, sendTexts } from '../support/test-chats';

const server = await setUpServer();
const FORWARDED_MESSAGE = { text: 'hello', forwardedFromName: 'Author' };

async function receiveMessage() {
  const { sender, recipient, chatId } = await createDirectChat(server);
  await updateAccount(sender.client, { displayName: 'Author' });
  await sendTexts(sender, chatId, ['hello']);
  await expectChat(recipient, chatId, { lastSeq: 1, peer: { displayName: 'Author' } });
  const messageId = await findMessageId(recipient, chatId, 'hello');
  return { sender, recipient, chatId, messageId, groupId: await createGroup(recipient, []) };
}

it("stores a copy with the author's name in each target chat", async () => {
  const { recipient, chatId, messageId, groupId } = await receiveMessage();

  await forwardMessage(recipient.client, messageId, [groupId, chatId]);

  await expectChat(recipient, groupId, { lastMessage: FORWARDED_MESSAGE });
  await expectChat(recipient, chatId, { lastMessage: FORWARDED_MESSAGE });
});

it('shows an unsent copy after an offline restart', async () => {
  const { recipient, messageId, groupId } = await receiveMessage();
  recipient.disableNetwork();

  await forwardMessage(recipient.client, messageId, [groupId]);
  await recipient.restartClient();

  expect(await getChat(recipient, groupId)).toMatchObject({
    previewMessage: { ...FORWARDED_MESSAGE, status: 'pending' },
  });
});

it('labels the unsent copy of a channel post with the title of the channel', async () => {
  const { sender, recipient, chatId } = await createDirectChat(server);
  const channelId = await createChat(sender.client, {
    type: 'channel',
    title: 'News',
    memberIds: [recipient.account.id],
  });
  await sendTexts(sender, channelId, ['post']);
  await expectTexts(recipient, channelId, ['post']);
  recipient.disableNetwork();

  await forwardMessage(recipient.client, await findMessageId(recipient, channelId, 'post'), [chatId]);

  expect(await getChat(recipient, chatId)).toMatchObject({ previewMessage: { forwardedFromName: 'News' } });
});

it('fails a copy whose source is deleted before it is sent', async () => {
  const { sender, recipient, chatId, messageId, groupId } = await receiveMessage();
  recipient.disableNetwork();
  await forwardMessage(recipient.client, messageId, [groupId]);
  await deleteText(sender, chatId, 'hello');

  recipient.enableNetwork();

  await expectChat(recipient, groupId, { previewMessage: { failureCode: 'message_not_found' } });
});

describe('a source with an unsent edit', () => {
  async function createOfflineAuthor() {
    const { sender, chatId, messageId } = await receiveMessage();
    const groupId = await createGroup(sender, []);
    sender.disableNetwork();
    return { sender, chatId, messageId, groupId };
  }

  it('shows the edited text in the unsent copy', async () => {
    const { sender, chatId, messageId, groupId } = await createOfflineAuthor();
    await editMessage(sender.client, chatId, messageId, 'edited');

    await forwardMessage(sender.client, messageId, [groupId]);

    expect(await getChat(sender, groupId)).toMatchObject({ previewMessage: { text: 'edited' } });
  });

  it('stores the edited text in the copy', async () => {
    const { sender, chatId, messageId, groupId } = await createOfflineAuthor();
    await editMessage(sender.client, chatId, messageId, 'first edit');
    await editMessage(sender.client, chatId, messageId, 'second edit');
    await forwardMessage(sender.client, messageId, [groupId]);

    sender.enableNetwork();

    await expectChat(sender, groupId, { lastMessage: { text: 'second edit' } });
  });

  it('stores the old text in a copy that precedes the edit', async () => {
    const { sender, chatId, messageId } = await createOfflineAuthor();
    await forwardMessage(sender.client, messageId, [chatId]);
    await editMessage(sender.client, chatId, messageId, 'edited');

    sender.enableNetwork();

    await expectChat(sender, chatId, { lastMessage: FORWARDED_MESSAGE });
  });
});
