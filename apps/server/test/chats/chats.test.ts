import { randomUUID } from 'node:crypto';
import { chatEndpoints, getDirectChatId, MAX_UNREAD_COUNT } from '@messenger/protocol';
import { describe, expect, it } from 'vitest';
import {
  createDirectChat,
  createGroup,
  createTestUser,
  deleteMessage,
  getChat,
  removeMember,
  sendMessages,
  setUpServer,
} from '../support';

const server = setUpServer();

function createChat(user, body) {
  return user.sendRequest(chatEndpoints.createChat, { body });
}

function listChats(user, querystring = {}) {
  return user.callEndpoint(chatEndpoints.listChats, { querystring });
}

describe('chat creation', () => {
  it('returns one direct chat when both users create it concurrently', async () => {
    const [user, peer] = await Promise.all([createTestUser(server), createTestUser(server)]);

    const responses = await Promise.all([
      createChat(user, { type: 'direct', memberIds: [peer.id] }),
      createChat(peer, { type: 'direct', memberIds: [user.id.toUpperCase()] }),
    ]);

    const expectedId = getDirectChatId(user.id, peer.id);
    expect(responses.map((response) => response.body.chat.id)).toEqual([expectedId, expectedId]);
  });

  it('returns an existing direct chat unchanged', async () => {
    const { chatId, sender, recipient } = await createDirectChat(server);
    const lastMessage = await sender.sendMessage({ chatId });

    const { body } = await createChat(recipient, { type: 'direct', memberIds: [sender.id] });

    expect(body.chat).toMatchObject({ id: chatId, lastMessage });
  });

  it('rejects a direct chat with oneself', async () => {
    const user = await createTestUser(server);

    expect((await createChat(user, { type: 'direct', memberIds: [user.id] })).errorCode).toBe(
      'validation_failed',
    );
  });

  it('returns user_not_found for an unknown member', async () => {
    const user = await createTestUser(server);

    expect((await createChat(user, { type: 'direct', memberIds: [randomUUID()] })).errorCode).toBe(
      'user_not_found',
    );
  });

  it('makes only the creator of a group its owner', async () => {
    const { chatId, owner, member } = await createGroup(server);

    expect((await getChat(owner, chatId)).role).toBe('owner');
    expect((await getChat(member, chatId)).role).toBe('member');
  });

  it('ignores repeated memberIds', async () => {
    const [user, member] = await Promise.all([createTestUser(server), createTestUser(server)]);
    const memberIds = [member.id, member.id, user.id];

    expect((await createChat(user, { type: 'group', title: 'Team', memberIds })).status).toBe(200);
  });

  it('rejects a group of more than 1,000 members', async () => {
    const user = await createTestUser(server);
    const memberIds = Array.from({ length: 1000 }, () => randomUUID());

    expect((await createChat(user, { type: 'group', title: 'Team', memberIds })).errorCode).toBe(
      'validation_failed',
    );
  });

  it("subscribes a member's open socket to the new chat", async () => {
    const [user, peer] = await Promise.all([createTestUser(server), createTestUser(server)]);
    const connection = await peer.connectSocket();

    const { body } = await createChat(user, { type: 'direct', memberIds: [peer.id] });
    const message = await user.sendMessage({ chatId: body.chat.id });

    expect(await connection.listEvents('chatChanged')).toEqual([{ chatId: body.chat.id }]);
    expect(await connection.listEvents('messageAdded')).toEqual([{ message }]);
  });
});

describe('chat list', () => {
  it("omits other users' chats", async () => {
    await createDirectChat(server);

    expect(await listChats(await createTestUser(server))).toEqual({ chats: [], nextCursor: null });
  });

  it('returns each chat once across pages', async () => {
    const user = await createTestUser(server);
    const responses = await Promise.all(
      ['A', 'B', 'C'].map((title) => createChat(user, { type: 'group', title, memberIds: [] })),
    );

    const firstPage = await listChats(user, { limit: 2 });
    const lastPage = await listChats(user, { limit: 2, cursor: firstPage.nextCursor });

    const expectedIds = responses.map((response) => response.body.chat.id).sort();
    expect([...firstPage.chats, ...lastPage.chats].map((chat) => chat.id)).toEqual(expectedIds);
    expect(lastPage.nextCursor).toBeNull();
  });
});

describe('chat snapshot', () => {
  it('is refused to a user who is only in a chat with a greater id', async () => {
    const groups = await Promise.all([createGroup(server), createGroup(server)]);
    const [firstGroup, secondGroup] = groups.sort((left, right) => (left.chatId < right.chatId ? -1 : 1));

    await expect(getChat(secondGroup.member, firstGroup.chatId)).rejects.toThrow('not_a_member');
  });

  it("has the peer's public profile", async () => {
    const { chatId, sender, recipient } = await createDirectChat(server);

    expect((await getChat(sender, chatId)).peer).toEqual({
      id: recipient.id,
      displayName: recipient.displayName,
      username: null,
    });
  });

  it('excludes own messages from unreadCount', async () => {
    const { chatId, sender, recipient } = await createDirectChat(server);

    await recipient.sendMessage({ chatId });
    await sendMessages(sender, chatId, 2);

    expect(await getChat(recipient, chatId)).toMatchObject({ lastSeq: 3, unreadCount: 2 });
  });

  it('excludes a deleted message', async () => {
    const { chatId, sender, recipient } = await createDirectChat(server);
    const [firstMessage, secondMessage] = await sendMessages(sender, chatId, 2);

    await deleteMessage(sender, secondMessage);

    expect(await getChat(recipient, chatId)).toMatchObject({ unreadCount: 1, lastMessage: firstMessage });
  });

  it('caps unreadCount at MAX_UNREAD_COUNT', async () => {
    const { chatId, sender, recipient } = await createDirectChat(server);

    await sendMessages(sender, chatId, MAX_UNREAD_COUNT + 1);

    expect((await getChat(recipient, chatId)).unreadCount).toBe(MAX_UNREAD_COUNT);
  });
});

describe('member removal', () => {
  it("removes the chat from the member's list", async () => {
    const { chatId, owner, member } = await createGroup(server);

    await removeMember(owner, chatId, member);

    expect((await listChats(member)).chats).toEqual([]);
  });

  it("stops the chat's events on the member's open socket", async () => {
    const { chatId, owner, member } = await createGroup(server);
    const connection = await member.connectSocket();

    await removeMember(owner, chatId, member);
    await owner.sendMessage({ chatId });

    expect(await connection.listEvents('messageAdded')).toEqual([]);
  });

  it('emits one chatChanged to the member when the request is repeated', async () => {
    const { chatId, owner, member } = await createGroup(server);
    const connection = await member.connectSocket();

    await removeMember(owner, chatId, member);
    await removeMember(owner, chatId, member);

    expect(await connection.listEvents('chatChanged')).toEqual([{ chatId }]);
  });

  it('is denied in a direct chat', async () => {
    const { chatId, sender, recipient } = await createDirectChat(server);

    await expect(removeMember(sender, chatId, recipient)).rejects.toThrow('permission_denied');
  });
});
