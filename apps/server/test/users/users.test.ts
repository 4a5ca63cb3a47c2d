import { randomUUID } from 'node:crypto';
import { userEndpoints } from '@messenger/protocol';
import { describe, expect, it } from 'vitest';
import {
  createDirectChat,
  createTestSession,
  createTestUser,
  createUniquePhoneNumber,
  setUpServer,
} from '../support';

const server = setUpServer();

function updateAccount(user, body) {
  return user.sendRequest(userEndpoints.updateAccount, { body });
}

async function getProfile(userId) {
  const viewer = await createTestUser(server);
  return viewer.sendRequest(userEndpoints.getUser, { params: { userId } });
}

async function searchUserIds(query, viewer?) {
  viewer ??= await createTestUser(server);
  const { users } = await viewer.callEndpoint(userEndpoints.searchUsers, { querystring: { query } });
  return users.map((user) => user.id);
}

describe('account update', () => {
  it('changes only the given fields', async () => {
    const user = await createTestUser(server, { username: 'unchanged' });

    const { body } = await updateAccount(user, { displayName: ' Ada  Lovelace ' });

    expect(body.user).toMatchObject({ displayName: 'Ada Lovelace', username: 'unchanged' });
  });

  it('ignores fields that the schema does not list', async () => {
    const user = await createTestUser(server, { isEmailVerified: false });

    const { body } = await updateAccount(user, { isEmailVerified: true, email: 'other@example.com' });

    expect(body.user).toMatchObject({ isEmailVerified: false, email: user.email });
  });

  it('sanitizes characters that PostgreSQL cannot store', async () => {
    const user = await createTestUser(server);

    expect((await updateAccount(user, { displayName: 'A\0da\ud800' })).body.user.displayName).toBe(
      'Ada\ufffd',
    );
  });

  it('returns username_taken for a username that differs only in case', async () => {
    await createTestUser(server, { username: 'hopper' });
    const user = await createTestUser(server);

    expect((await updateAccount(user, { username: 'HOPPER' })).errorCode).toBe('username_taken');
  });

  it('removes the username when it is null', async () => {
    const user = await createTestUser(server, { username: 'removable' });

    expect((await updateAccount(user, { username: null })).body.user.username).toBeNull();
  });

  it("emits accountChanged to the user's other device", async () => {
    const user = await createTestUser(server);
    const connection = await (await createTestSession(server, user)).connectSocket();

    await updateAccount(user, { displayName: 'Ada' });

    expect(await connection.listEvents('accountChanged')).toHaveLength(1);
  });

  it('emits userChanged to the peer of a direct chat', async () => {
    const { sender, recipient } = await createDirectChat(server);
    const connection = await recipient.connectSocket();

    await updateAccount(sender, { displayName: 'Ada' });

    expect(await connection.listEvents('userChanged')).toEqual([{ userId: sender.id }]);
  });
});

describe('profile', () => {
  it.each(['contacts', 'nobody'])(
    'has only the public fields when phoneVisible is %s',
    async (phoneVisible) => {
      const { id, displayName } = await createTestUser(server, {
        phone: createUniquePhoneNumber(),
        phoneVisible,
      });

      expect((await getProfile(id)).body.user).toEqual({ id, displayName, username: null });
    },
  );

  it('has the phone number when phoneVisible is everyone', async () => {
    const phone = createUniquePhoneNumber();
    const user = await createTestUser(server, { phone, phoneVisible: 'everyone' });

    expect((await getProfile(user.id)).body.user.phone).toBe(phone);
  });

  it('returns user_not_found for an unknown id', async () => {
    expect((await getProfile(randomUUID())).errorCode).toBe('user_not_found');
  });
});

describe('user search', () => {
  it('matches a username prefix without regard to case', async () => {
    const user = await createTestUser(server, { username: 'Lovelace' });

    expect(await searchUserIds('@lOVE')).toEqual([user.id]);
  });

  it('lists an exact match first', async () => {
    const prefixMatch = await createTestUser(server, { username: 'turing_1' });
    const exactMatch = await createTestUser(server, { username: 'turing' });

    expect(await searchUserIds('turing')).toEqual([exactMatch.id, prefixMatch.id]);
  });

  it('returns at most 20 users', async () => {
    await Promise.all(
      Array.from({ length: 21 }, (_, index) => createTestUser(server, { username: `paged${index}` })),
    );

    expect(await searchUserIds('paged')).toHaveLength(20);
  });

  it('omits the requesting user', async () => {
    const user = await createTestUser(server, { username: 'requester' });

    expect(await searchUserIds('requester', user)).toEqual([]);
  });

  it.each(['%', '_', '@', '\\', "'", '\ud800', '\u200b'])('matches no username for %j', async (query) => {
    await createTestUser(server, { username: `user${randomUUID().slice(0, 8)}` });

    expect(await searchUserIds(query)).toEqual([]);
  });

  it('matches a complete phone number that is visible', async () => {
    const user = await createTestUser(server, { phone: '+442079460958', phoneVisible: 'everyone' });

    expect(await searchUserIds('0044 20 7946 0958')).toEqual([user.id]);
  });

  it('does not match a prefix of a phone number', async () => {
    const { phone } = await createTestUser(server, {
      phone: createUniquePhoneNumber(),
      phoneVisible: 'everyone',
    });

    expect(await searchUserIds(phone.slice(0, -1))).toEqual([]);
  });

  it('does not match a phone number when phoneVisible is nobody', async () => {
    const { phone } = await createTestUser(server, {
      phone: createUniquePhoneNumber(),
      phoneVisible: 'nobody',
    });

    expect(await searchUserIds(phone)).toEqual([]);
  });

  it('does not match an e-mail address', async () => {
    const { email } = await createTestUser(server);

    expect(await searchUserIds(email)).toEqual([]);
  });

  it('does not log the query', async () => {
    await searchUserIds('private_query');

    expect(server.logLines.join('')).not.toContain('private_query');
  });
});
