import { EDIT_PERIOD_MS } from '@messenger/protocol';
import { describe, expect, it } from 'vitest';
import {
  acquireChatLock,
  createChannel,
  createDirectChat,
  createTestSession,
  deleteMessage,
  editMessage,
  fetchMessage,
  getChat,
  setPinnedMessage,
  setReaction,
  setUpServer,
  syncChat,
} from '../support';

const server = setUpServer();

async function createChatWithMessage(fields = {}) {
  const chat = await createDirectChat(server);
  return { ...chat, message: await chat.sender.sendMessage({ chatId: chat.chatId, ...fields }) };
}

describe('effect', () => {
  it.each([
    [0, undefined],
    [1, 1],
    [16, 16],
  ])('%i is stored as %s', async (effect, expectedEffect) => {
    const { recipient, message } = await createChatWithMessage({ effect });

    expect((await fetchMessage(recipient, message)).effect).toBe(expectedEffect);
  });

  it.each([-1, 1.5, 17])('%d is rejected', async (effect) => {
    await expect(createChatWithMessage({ effect })).rejects.toThrow('validation_failed');
  });
});

describe('an edit', () => {
  it('succeeds one minute before the edit period ends', async () => {
    const { sender, message } = await createChatWithMessage();
    server.advanceClock(EDIT_PERIOD_MS - 60_000);

    const result = await editMessage(await createTestSession(server, sender), message, 'Edited');

    expect(result).toEqual({ ...message, text: 'Edited', version: 2, editedAt: expect.any(Number) });
  });

  it('returns edit_period_expired after 48 hours', async () => {
    const { sender, message } = await createChatWithMessage();
    server.advanceClock(EDIT_PERIOD_MS + 1);
    const session = await createTestSession(server, sender);

    await expect(editMessage(session, message, 'Edited')).rejects.toThrow('edit_period_expired');
  });

  it('changes nothing when it is repeated', async () => {
    const { sender, message } = await createChatWithMessage();
    const result = await editMessage(sender, message, 'Edited');

    expect(await editMessage(sender, message, 'Edited')).toEqual(result);
  });

  it('updates the quote in a reply', async () => {
    const { chatId, sender, recipient, message } = await createChatWithMessage();
    const reply = await recipient.sendMessage({ chatId, replyToId: message.id });

    await editMessage(sender, message, 'Edited');

    expect((await fetchMessage(recipient, reply)).replyTo.text).toBe('Edited');
  });
});

describe.each(['everyone', 'self'])('a deletion with scope %s', (scope) => {
  it('removes the text from the quote in a reply', async () => {
    const { chatId, sender, recipient, message } = await createChatWithMessage();
    const reply = await recipient.sendMessage({ chatId, replyToId: message.id });

    await deleteMessage(sender, message, scope);

    expect((await syncChat(sender, chatId, reply.version)).messages).toMatchObject([
      { id: message.id, text: null, isDeleted: true },
      { id: reply.id, replyTo: { id: message.id, text: null, isDeleted: true } },
    ]);
  });

  it.each(['pinnedMessage', 'lastMessage'])('removes the message from %s', async (field) => {
    const { chatId, sender, message } = await createChatWithMessage();
    if (field === 'pinnedMessage') await setPinnedMessage(sender, chatId, message.id);

    await deleteMessage(sender, message, scope);

    expect((await getChat(sender, chatId))[field]).toBeNull();
  });
});

it('keeps a message for the other member after a deletion with scope self', async () => {
  const { sender, recipient, message } = await createChatWithMessage();

  await deleteMessage(sender, message, 'self');

  expect((await fetchMessage(recipient, message)).text).toBe(message.text);
});

it('deletes a message for everyone after its sender deleted it with scope self', async () => {
  const { sender, recipient, message } = await createChatWithMessage();
  await deleteMessage(sender, message, 'self');

  await deleteMessage(sender, message, 'everyone');

  expect((await fetchMessage(recipient, message)).isDeleted).toBe(true);
});

describe('a reaction', () => {
  it("replaces the user's previous reaction", async () => {
    const { recipient, message } = await createChatWithMessage();
    await setReaction(recipient, message, '👍');

    expect(await setReaction(recipient, message, '🔥')).toMatchObject({
      reactions: [{ emoji: '🔥', count: 1 }],
      ownReaction: '🔥',
    });
  });

  it('is counted with one that differs only by a variation selector', async () => {
    const { sender, recipient, message } = await createChatWithMessage();
    await setReaction(sender, message, '\u2764');

    const { reactions } = await setReaction(recipient, message, '\u2764\ufe0f');

    expect(reactions).toEqual([{ emoji: '\u2764\ufe0f', count: 2 }]);
  });

  it('is removed by null', async () => {
    const { recipient, message } = await createChatWithMessage();
    await setReaction(recipient, message, '👍');

    expect(await setReaction(recipient, message, null)).toEqual({ ...message, version: 3, reactions: [] });
  });

  it('returns message_not_found for a deleted message', async () => {
    const { sender, recipient, message } = await createChatWithMessage();
    await deleteMessage(sender, message);

    await expect(setReaction(recipient, message, '👍')).rejects.toThrow('message_not_found');
  });

  it('is counted once for each of several concurrent subscribers', async () => {
    const { chatId, owner, members } = await createChannel(server, 12);
    const post = await owner.sendMessage({ chatId });

    await Promise.all(members.map((member) => setReaction(member, post, '👍')));

    expect((await fetchMessage(owner, post)).reactions).toEqual([{ emoji: '👍', count: 12 }]);
  });

  it("is stored while the channel's row is locked", async () => {
    const { chatId, owner, member } = await createChannel(server);
    const post = await owner.sendMessage({ chatId });
    const { releaseLock } = await acquireChatLock(server, chatId);

    const response = setReaction(member, post, '👍');

    await expect.poll(() => fetchMessage(member, post)).toMatchObject({ ownReaction: '👍' });
    await releaseLock();
    await response;
  });
});

describe('the pinned message', () => {
  it('is replaced by the other user of a direct chat', async () => {
    const { chatId, sender, recipient, message } = await createChatWithMessage();
    const nextMessage = await sender.sendMessage({ chatId });
    await setPinnedMessage(sender, chatId, message.id);

    await setPinnedMessage(recipient, chatId, nextMessage.id);

    expect((await getChat(sender, chatId)).pinnedMessage).toEqual(nextMessage);
  });

  it('is removed by null', async () => {
    const { chatId, sender, message } = await createChatWithMessage();
    await setPinnedMessage(sender, chatId, message.id);

    expect((await setPinnedMessage(sender, chatId, null)).chat.pinnedMessage).toBeNull();
  });

  it('is recorded by one system message when the request is repeated', async () => {
    const { chatId, sender, message } = await createChatWithMessage();
    await setPinnedMessage(sender, chatId, message.id);

    const { chat } = await setPinnedMessage(sender, chatId, message.id);

    expect(chat.lastMessage).toMatchObject({ seq: 2, event: { type: 'messagePinned' } });
  });

  it('cannot be a message of another chat', async () => {
    const { message } = await createChatWithMessage();
    const { chatId, sender } = await createDirectChat(server);

    await expect(setPinnedMessage(sender, chatId, message.id)).rejects.toThrow('message_not_found');
  });
});
