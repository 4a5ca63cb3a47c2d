import { messageEndpoints, SYNC_PAGE_SIZE } from '@messenger/protocol';
import { describe, expect, it } from 'vitest';
import {
  createDirectChat,
  createGroup,
  deleteMessage,
  listMessages,
  sendMessages,
  setUpServer,
  syncChat,
} from '../support';

const server = setUpServer();

async function createChatWithMessages(messageCount) {
  const chat = await createDirectChat(server);
  return { ...chat, messages: await sendMessages(chat.sender, chat.chatId, messageCount) };
}

describe('history', () => {
  it("returns the newest 50 messages with the chat's version", async () => {
    const { chatId, recipient, messages } = await createChatWithMessages(52);

    const page = await recipient.callEndpoint(messageEndpoints.listMessages, { params: { chatId } });

    expect(page).toEqual({ messages: messages.slice(2), version: 52 });
  });

  it('returns the page below beforeSeq', async () => {
    const { chatId, recipient, messages } = await createChatWithMessages(5);

    expect(await listMessages(recipient, chatId, { beforeSeq: 4, limit: 2 })).toEqual(messages.slice(1, 3));
  });

  it.each([0, 1])('is empty when beforeSeq is %i', async (beforeSeq) => {
    const { chatId, recipient } = await createChatWithMessages(1);

    expect(await listMessages(recipient, chatId, { beforeSeq })).toEqual([]);
  });
});

describe('deletion', () => {
  it('replaces the message with a tombstone at the next version', async () => {
    const { chatId, sender, recipient, messages } = await createChatWithMessages(1);

    await deleteMessage(sender, messages[0]);

    expect(await listMessages(recipient, chatId)).toEqual([
      { ...messages[0], text: null, isDeleted: true, version: 2 },
    ]);
  });

  it('emits messageUpdated', async () => {
    const { sender, recipient, messages } = await createChatWithMessages(1);
    const connection = await recipient.connectSocket();

    const tombstone = await deleteMessage(sender, messages[0]);

    expect(await connection.listEvents('messageUpdated')).toEqual([{ message: tombstone }]);
  });

  it('returns the same tombstone when it is repeated', async () => {
    const { sender, messages } = await createChatWithMessages(1);
    const tombstone = await deleteMessage(sender, messages[0]);

    expect(await deleteMessage(sender, messages[0])).toEqual(tombstone);
  });

  it('returns message_not_found to an admin for a message of another chat', async () => {
    const { messages } = await createChatWithMessages(1);
    const { chatId, owner } = await createGroup(server);

    await expect(deleteMessage(owner, { chatId, id: messages[0].id })).rejects.toThrow('message_not_found');
  });
});

describe('sync', () => {
  it('returns the changes after the cursor', async () => {
    const { chatId, recipient, messages } = await createChatWithMessages(3);

    expect(await syncChat(recipient, chatId, 1)).toEqual({
      chatId,
      messages: messages.slice(1),
      version: 3,
      hasMore: false,
    });
  });

  it.each([2, 99])('returns no changes at version 2 when afterVersion is %i', async (afterVersion) => {
    const { chatId, recipient } = await createChatWithMessages(2);

    expect(await syncChat(recipient, chatId, afterVersion)).toEqual({
      chatId,
      messages: [],
      version: 2,
      hasMore: false,
    });
  });

  it('returns each change once across pages', async () => {
    const { chatId, recipient, messages } = await createChatWithMessages(SYNC_PAGE_SIZE + 1);

    const firstPage = await syncChat(recipient, chatId, 0);
    const lastPage = await syncChat(recipient, chatId, firstPage.version);

    expect([firstPage.hasMore, lastPage.hasMore]).toEqual([true, false]);
    expect([...firstPage.messages, ...lastPage.messages]).toEqual(messages);
  });

  it('reports no further page when the changes fill exactly one', async () => {
    const { chatId, recipient } = await createChatWithMessages(SYNC_PAGE_SIZE);

    expect((await syncChat(recipient, chatId, 0)).hasMore).toBe(false);
  });

  it('returns a deletion that commits between two pages', async () => {
    const { chatId, sender, recipient, messages } = await createChatWithMessages(SYNC_PAGE_SIZE + 1);
    const firstPage = await syncChat(recipient, chatId, 0);

    const tombstone = await deleteMessage(sender, messages[0]);

    expect((await syncChat(recipient, chatId, firstPage.version)).messages).toEqual([
      messages.at(-1),
      tombstone,
    ]);
  });

  it('omits only the chats of which the user is not a member', async () => {
    const otherChat = await createChatWithMessages(1);
    const { chatId, recipient } = await createChatWithMessages(1);
    const cursors = [otherChat.chatId, chatId].map((id) => ({ chatId: id, afterVersion: 0 }));

    const { changes } = await recipient.callEndpoint(messageEndpoints.syncMessages, { body: { cursors } });

    expect(changes).toMatchObject([{ chatId }]);
  });
});
