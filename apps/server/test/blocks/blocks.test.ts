import { blockEndpoints, chatEndpoints, userEndpoints } from '@messenger/protocol';
import { expect, it } from 'vitest';
import {
  buildSendRequest,
  createDirectChat,
  createTestUser,
  createUniquePhoneNumber,
  setUpServer,
} from '../support';
import { blockUser, getProfile } from '../support/account-settings';

const server = setUpServer();

async function createBlock() {
  const { chatId, sender, recipient } = await createDirectChat(server);
  await blockUser(recipient, sender);
  return { chatId, blocker: recipient, blockedUser: sender };
}

it.each(['blocker', 'blockedUser'])('rejects a direct message from the %s', async (senderName) => {
  const block = await createBlock();

  const { error } = await block[senderName].emitEvent(
    'sendMessage',
    buildSendRequest({ chatId: block.chatId }),
  );

  expect(error.code).toBe('blocked');
});

it('accepts direct messages after unblocking', async () => {
  const { chatId, blocker, blockedUser } = await createBlock();

  await blocker.callEndpoint(blockEndpoints.unblockUser, { params: { userId: blockedUser.id } });

  expect(await blockedUser.sendMessage({ chatId })).toMatchObject({ seq: 1 });
});

it('keeps a block when the blocked user unblocks the blocker', async () => {
  const { blocker, blockedUser } = await createBlock();

  await blockedUser.callEndpoint(blockEndpoints.unblockUser, { params: { userId: blocker.id } });

  const { users } = await blocker.callEndpoint(blockEndpoints.listBlockedUsers);
  expect(users).toMatchObject([{ id: blockedUser.id, isBlocked: true }]);
});

it('prevents the blocked user from adding the blocker to a group', async () => {
  const { blocker, blockedUser } = await createBlock();

  const response = await blockedUser.sendRequest(chatEndpoints.createChat, {
    body: { type: 'group', title: 'Group', memberIds: [blocker.id] },
  });

  expect(response.errorCode).toBe('blocked');
});

it.each(['everyone', 'contacts'])(
  "hides the blocker's presence when lastSeenVisible is %s",
  async (lastSeenVisible) => {
    const { chatId, sender: blocker, recipient: blockedUser } = await createDirectChat(server);
    await blocker.callEndpoint(userEndpoints.updateAccount, { body: { lastSeenVisible } });
    await blocker.sendMessage({ chatId });

    await blockUser(blocker, blockedUser);

    expect(await blockedUser.emitEvent('watchPresence', { userIds: [blocker.id] })).toEqual({
      presences: [],
    });
  },
);

it('hides a phone number that everyone else can see', async () => {
  const blocker = await createTestUser(server, {
    phone: createUniquePhoneNumber(),
    phoneVisible: 'everyone',
  });
  const blockedUser = await createTestUser(server);

  await blockUser(blocker, blockedUser);

  expect(await getProfile(blockedUser, blocker)).not.toHaveProperty('phone');
});

it('rejects blocking the own account', async () => {
  const user = await createTestUser(server);

  await expect(blockUser(user, user)).rejects.toThrow('validation_failed');
});
