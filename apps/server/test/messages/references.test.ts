import { describe, expect, it } from 'vitest';
import {
  createChannel,
  createDirectChat,
  createGroup,
  createTestUser,
  createTitledChat,
  deleteMessage,
  editMessage,
  fetchMessage,
  removeMember,
  setUpServer,
} from '../support';

const server = setUpServer();

async function forwardToNewGroup(user, source) {
  const group = await createTitledChat(user, 'group');
  return user.sendMessage({ chatId: group.id, text: undefined, forwardedFromId: source.id });
}

describe('a reply', () => {
  it('quotes the first 120 code points of the original', async () => {
    const { chatId, sender, recipient } = await createDirectChat(server);
    const { id, seq } = await sender.sendMessage({ chatId, text: '😀'.repeat(121) });

    const reply = await recipient.sendMessage({ chatId, replyToId: id });

    expect(reply.replyTo).toEqual({ id, seq, senderId: sender.id, kind: 'text', text: '😀'.repeat(120) });
  });

  it('is rejected when replyToId is in an unreadable chat', async () => {
    const otherChat = await createDirectChat(server);
    const original = await otherChat.sender.sendMessage({ chatId: otherChat.chatId });
    const { chatId, sender } = await createDirectChat(server);

    await expect(sender.sendMessage({ chatId, replyToId: original.id })).rejects.toThrow('message_not_found');
  });

  it("is rejected when replyToId is in another of the sender's chats", async () => {
    const { chatId, sender } = await createDirectChat(server);
    const original = await sender.sendMessage({ chatId: (await createTitledChat(sender, 'group')).id });

    await expect(sender.sendMessage({ chatId, replyToId: original.id })).rejects.toThrow('message_not_found');
  });

  it('has no quoted text when the original is already deleted', async () => {
    const { chatId, sender, recipient } = await createDirectChat(server);
    const original = await deleteMessage(sender, await sender.sendMessage({ chatId }));

    const reply = await recipient.sendMessage({ chatId, replyToId: original.id });

    expect(reply.replyTo).toMatchObject({ text: null, isDeleted: true });
  });

  it('hides the quoted text only from a sender who deleted the original with scope self', async () => {
    const { chatId, sender, recipient } = await createDirectChat(server);
    const original = await recipient.sendMessage({ chatId });
    await deleteMessage(sender, original, 'self');

    const reply = await sender.sendMessage({ chatId, replyToId: original.id });

    expect(reply.replyTo.text).toBeNull();
    expect((await fetchMessage(recipient, reply)).replyTo.text).toBe(original.text);
  });
});

describe('a forwarded message', () => {
  it('names the original author when it is forwarded again', async () => {
    const [author, forwarder] = await Promise.all([
      createTestUser(server, { displayName: 'Ada' }),
      createTestUser(server),
    ]);
    const group = await createTitledChat(author, 'group', [forwarder]);
    const source = await author.sendMessage({ chatId: group.id, text: 'Original' });

    const copy = await forwardToNewGroup(forwarder, await forwardToNewGroup(forwarder, source));

    expect(copy).toMatchObject({ text: 'Original', forwardedFromName: 'Ada', senderId: forwarder.id });
  });

  it('names the channel of a post', async () => {
    const { chatId, owner, member } = await createChannel(server);

    const copy = await forwardToNewGroup(member, await owner.sendMessage({ chatId }));

    expect(copy.forwardedFromName).toBe('Test channel');
  });

  it('has no id from the source chat', async () => {
    const { chatId, sender, recipient } = await createDirectChat(server);
    const original = await sender.sendMessage({ chatId });
    const source = await sender.sendMessage({ chatId, replyToId: original.id });

    const copy = await forwardToNewGroup(recipient, source);

    for (const id of [chatId, sender.id, original.id, source.id]) {
      expect(JSON.stringify(copy)).not.toContain(id);
    }
  });

  it('is rejected when the source is in an unreadable chat', async () => {
    const { chatId, owner, member } = await createGroup(server);
    const source = await owner.sendMessage({ chatId });
    await removeMember(owner, chatId, member);

    await expect(forwardToNewGroup(member, source)).rejects.toThrow('message_not_found');
  });

  it('is rejected when the source is deleted', async () => {
    const { chatId, sender } = await createDirectChat(server);
    const source = await deleteMessage(sender, await sender.sendMessage({ chatId }));

    await expect(forwardToNewGroup(sender, source)).rejects.toThrow('message_not_found');
  });

  it('is rejected when the source is a system message', async () => {
    const user = await createTestUser(server);
    const { lastMessage } = await createTitledChat(user, 'group');

    await expect(forwardToNewGroup(user, lastMessage)).rejects.toThrow('message_not_found');
  });

  it('cannot be edited', async () => {
    const { chatId, sender, recipient } = await createDirectChat(server);
    const copy = await forwardToNewGroup(recipient, await sender.sendMessage({ chatId }));

    await expect(editMessage(recipient, copy, 'Edited')).rejects.toThrow('permission_denied');
  });
});
