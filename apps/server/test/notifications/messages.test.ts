import { blockEndpoints, userEndpoints } from '@messenger/protocol';
import { describe, expect, it } from 'vitest';
import { CHAT_READ_DELAY_MS } from '../../src/features/notifications/enqueue-push';
import { createMessageJobs } from '../../src/features/notifications/push-queue';
import {
  acquireRowLock,
  createDirectChat,
  createGroup,
  createTestSession,
  deleteMessage,
  saveContact,
  sendMediaMessage,
  setUpServer,
  updateChatSettings,
  updateReceipts,
} from '../support';
import { createNotifiedChat, flushPushes, registerToken } from '../support/test-pushes';

const PUBLIC_URL = 'https://chat.example.com';
const server = setUpServer({ PUBLIC_URL });

function updateSettings(user, body) {
  return user.callEndpoint(userEndpoints.updateAccount, { body });
}

async function createNotifiedGroup(type = 'group') {
  const { chatId, owner, member } = await createGroup(server, 1, type);
  return { chatId, sender: owner, recipient: member, token: await registerToken(member) };
}

/** Keeps the periodic job from pushing the chat's messages until releaseLock is called. */
async function suspendPushes(chatId) {
  const { databasePool } = server.context;
  await databasePool.query('insert into unpushed_chats values ($1, 1)', [chatId]);
  const lock = await acquireRowLock(server, 'unpushedChats', { chatId });
  const { rowCount } = await databasePool.query('select from unpushed_chats where chat_id = $1', [chatId]);
  return rowCount === 1 ? lock : suspendPushes(chatId);
}

it('creates no job for a direct chat in which no device can receive a push', async () => {
  const { chatId, sender } = await createDirectChat(server);
  await sender.sendMessage({ chatId });

  await createMessageJobs(server.context);

  const jobs = server.context.database.selectFrom('pushJobs').selectAll().where('chatId', '=', chatId);
  expect(await jobs.execute()).toEqual([]);
});

describe('the content of a push', () => {
  it("has the text under the recipient's name for the sender", async () => {
    const { chatId, sender, recipient, token } = await createNotifiedChat(server);
    await saveContact(recipient, sender, 'Mum');

    await sender.sendMessage({ chatId, text: 'Dinner?' });

    expect(await flushPushes(server, token)).toMatchObject([
      { title: 'Mum', body: 'Dinner?', channelId: 'messages', badgeCount: 1, data: { chatId } },
    ]);
  });

  it.each([
    ['group', 'Test User: Hello'],
    ['channel', 'Hello'],
  ])('has the title of a %s with the body "%s"', async (type, body) => {
    const { chatId, sender, token } = await createNotifiedGroup(type);

    await sender.sendMessage({ chatId });

    expect(await flushPushes(server, token)).toMatchObject([{ title: `Test ${type}`, body }]);
  });

  it('adds nothing to the badge of either platform for a channel post', async () => {
    const { chatId, sender, token } = await createNotifiedGroup('channel');

    await sender.sendMessage({ chatId });

    expect(await flushPushes(server, token)).toMatchObject([
      { channelId: 'other', badgeCount: 0, unreadCount: 0 },
    ]);
  });

  it('links to a JPEG thumbnail that needs no access token', async () => {
    const { chatId, sender, token } = await createNotifiedChat(server);
    await sendMediaMessage(sender, chatId);
    const [{ imageUrl }] = await flushPushes(server, token);

    const response = await fetch(server.url + imageUrl.slice(PUBLIC_URL.length));

    expect((await response.blob()).type).toBe('image/jpeg');
  });

  it('has no text or photo when previews are off', async () => {
    const { chatId, sender, recipient, token } = await createNotifiedChat(server);
    await updateSettings(recipient, { showsPreviews: false });

    await sendMediaMessage(sender, chatId);

    expect(await flushPushes(server, token)).toMatchObject([{ body: 'New message', imageUrl: undefined }]);
  });

  it('has no sender, text or photo for a hidden chat', async () => {
    const { chatId, sender, recipient, token } = await createNotifiedChat(server);
    await updateChatSettings(recipient, chatId, { isHidden: true });

    await sendMediaMessage(sender, chatId);

    const [{ title, body, imageUrl }] = await flushPushes(server, token);
    expect([title, body, imageUrl]).toEqual(['Messaging Stories', 'New notification', undefined]);
  });

  it('is the newest message of a burst', async () => {
    const { chatId, sender, token } = await createNotifiedChat(server);
    const { releaseLock } = await suspendPushes(chatId);

    for (const text of ['One', 'Two']) await sender.sendMessage({ chatId, text });
    await releaseLock();

    expect(await flushPushes(server, token)).toMatchObject([{ body: 'Two', badgeCount: 2 }]);
  });
});

describe('the recipients of a push', () => {
  it("exclude the sender's other devices", async () => {
    const { chatId, sender } = await createNotifiedChat(server);
    const token = await registerToken(await createTestSession(server, sender));

    await sender.sendMessage({ chatId });

    expect(await flushPushes(server, token)).toEqual([]);
  });

  it.each([
    [0, true],
    [1, false],
  ])('get %i pushes with a socket whose isForeground is %s', async (expectedCount, isForeground) => {
    const { chatId, sender, recipient, token } = await createNotifiedChat(server);
    await recipient.emitEvent('setForeground', { isForeground });
    await server.context.presenceTracker.flushChanges();

    await sender.sendMessage({ chatId });

    expect(await flushPushes(server, token)).toHaveLength(expectedCount);
  });

  it('exclude a member who muted the chat', async () => {
    const { chatId, sender, recipient, token } = await createNotifiedChat(server);
    await updateChatSettings(recipient, chatId, { isMuted: true });

    await sender.sendMessage({ chatId });

    expect(await flushPushes(server, token)).toEqual([]);
  });

  it('exclude a group member who blocked the sender', async () => {
    const { chatId, sender, recipient, token } = await createNotifiedGroup();
    await recipient.callEndpoint(blockEndpoints.blockUser, { params: { userId: sender.id } });

    await sender.sendMessage({ chatId });

    expect(await flushPushes(server, token)).toEqual([]);
  });

  it.each([
    ['notifiesDirectChats', () => createNotifiedChat(server)],
    ['notifiesGroups', () => createNotifiedGroup()],
    ['notifiesChannels', () => createNotifiedGroup('channel')],
  ])('exclude a user who turned off %s', async (setting, createFixture) => {
    const { chatId, sender, recipient, token } = await createFixture();
    await updateSettings(recipient, { [setting]: false });

    await sender.sendMessage({ chatId });

    expect(await flushPushes(server, token)).toEqual([]);
  });

  it('are empty for a system message', async () => {
    const { chatId, token } = await createNotifiedGroup();

    await (await suspendPushes(chatId)).releaseLock();

    expect(await flushPushes(server, token)).toEqual([]);
  });

  it.each([
    ['deleted', ({ sender }, message) => deleteMessage(sender, message)],
    ['read', ({ recipient, chatId }, { seq }) => updateReceipts(recipient, { chatId, lastReadSeq: seq })],
  ])('are empty for a message that is already %s', async (_state, changeMessage) => {
    const fixture = await createNotifiedChat(server);
    const { releaseLock } = await suspendPushes(fixture.chatId);

    await changeMessage(fixture, await fixture.sender.sendMessage({ chatId: fixture.chatId }));
    await releaseLock();

    expect(await flushPushes(server, fixture.token)).toEqual([]);
  });
});

it('sends a silent push after the chat is read on another device', async () => {
  const { chatId, sender, recipient, token } = await createNotifiedChat(server);
  const { seq } = await sender.sendMessage({ chatId });

  await updateReceipts(await createTestSession(server, recipient), { chatId, lastReadSeq: seq });
  server.advanceClock(CHAT_READ_DELAY_MS);

  await expect
    .poll(() => flushPushes(server, token))
    .toContainEqual({ type: 'chatRead', data: { readChatId: chatId, badgeCount: 0 } });
});
