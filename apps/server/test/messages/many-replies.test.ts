import { describe, expect, it } from 'vitest';
import { editMessage } from '../../src/features/messages/edit-message';
import { createDirectChat, getChat, setUpServer, syncChat } from '../support';
import { countQueries } from '../support/query-counts';

const server = setUpServer();

async function createMessageWithReplies(replyCount) {
  const chat = await createDirectChat(server);
  const { chatId, sender, recipient } = chat;
  const { id: messageId } = await sender.sendMessage({ chatId });
  await Promise.all(
    Array.from({ length: replyCount }, () => recipient.sendMessage({ chatId, replyToId: messageId })),
  );
  return {
    ...chat,
    editOriginal: (context) => editMessage(context, sender.id, { chatId, messageId }, 'Edited'),
  };
}

describe('an edit of a message with several replies', () => {
  it('makes /sync return the new quote in each reply', async () => {
    const { chatId, recipient, editOriginal } = await createMessageWithReplies(3);
    const { version } = await getChat(recipient, chatId);

    await editOriginal(server.context);

    const [, ...replies] = (await syncChat(recipient, chatId, version)).messages;
    expect(replies.map((reply) => reply.replyTo.text)).toEqual(['Edited', 'Edited', 'Edited']);
  });

  it("ends with an event that has the chat's version", async () => {
    const { chatId, recipient, editOriginal } = await createMessageWithReplies(3);
    const connection = await recipient.connectSocket();

    await editOriginal(server.context);

    const { message } = (await connection.listEvents('messageUpdated')).at(-1);
    expect(message.version).toBe((await getChat(recipient, chatId)).version);
  });

  it('takes as many queries for 8 replies as for 2', async () => {
    const smallChat = await createMessageWithReplies(2);
    const largeChat = await createMessageWithReplies(8);

    expect(await countQueries(server, largeChat.editOriginal)).toBe(
      await countQueries(server, smallChat.editOriginal),
    );
  });
});
