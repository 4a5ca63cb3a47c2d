import { CHAT_PAGE_SIZE } from '@messenger/protocol';
import { beforeAll, describe, expect, it, onTestFinished } from 'vitest';
import { DEMO_ACCOUNTS, DEMO_PASSWORD } from '../dev/seed/demo-accounts';
import { seedEmptyDatabase } from '../dev/seed/seed';
import { signInWithPassword } from '../src/features/auth/password-auth';
import { listChats } from '../src/features/chats/chat-queries';
import { findUserByLogin } from '../src/features/users/accounts';
import { setUpServer } from './support';

/** The dev entry point seeds before the jobs start. A running job can deadlock with the seed's truncate. */
function setUpStoppedServer() {
  const testServer = setUpServer();
  beforeAll(() => testServer.http.close());
  return testServer;
}

const server = setUpStoppedServer();

it("seeds the chats of Alex's demo account", async () => {
  await seedEmptyDatabase(server.context);

  const credentials = { login: DEMO_ACCOUNTS.alex.login, password: DEMO_PASSWORD };
  const { user } = await signInWithPassword(server.context, credentials);
  const { chats } = await listChats(server.context, user.id, { limit: CHAT_PAGE_SIZE });
  expect(Object.fromEntries(chats.map((chat) => [chat.title ?? chat.peer.contactName, chat]))).toMatchObject({
    'Maya Chen': { unreadCount: 2, pinnedMessage: { kind: 'text' } },
    'Weekend trip': { role: 'owner', memberCount: 4, pinnedMessage: { kind: 'text' } },
    Family: { role: 'member' },
    'Design Weekly': { role: 'subscriber', unreadCount: 3, settings: { isMuted: true } },
  });
});

describe('after a seed that failed halfway', () => {
  const failedServer = setUpStoppedServer();

  it('starts again instead of keeping the incomplete data', async () => {
    const { context } = failedServer;
    const getFirstUser = () => findUserByLogin(context.database, DEMO_ACCOUNTS.alex.login);
    await context.databasePool.query('alter table users add constraint no_profile check (username is null)');
    onTestFinished(() =>
      context.databasePool.query('alter table users drop constraint no_profile; drop table incomplete_seed'),
    );
    await expect(seedEmptyDatabase(context)).rejects.toThrow('no_profile');
    const incompleteUser = await getFirstUser();

    await expect(seedEmptyDatabase(context)).rejects.toThrow('no_profile');

    expect((await getFirstUser()).id).not.toBe(incompleteUser.id);
  });
});
