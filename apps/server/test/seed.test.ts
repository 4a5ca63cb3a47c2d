import { chatEndpoints } from '@messenger/protocol';
import { describe, expect, it } from 'vitest';
import { DEMO_ACCOUNTS, DEMO_PASSWORD } from '../dev/seed/demo-accounts';
import { seedEmptyDatabase } from '../dev/seed/seed';
import { findUserByLogin } from '../src/features/users/accounts';
import { createSessionClient, sendSignInRequest, setUpServer } from './support';

const server = setUpServer();

it("seeds the chats of Alex's demo account", async () => {
  await seedEmptyDatabase(server.context);

  const { body } = await sendSignInRequest(server, DEMO_ACCOUNTS.alex.login, DEMO_PASSWORD);
  const { chats } = await createSessionClient(server, body).callEndpoint(chatEndpoints.listChats);
  expect(Object.fromEntries(chats.map((chat) => [chat.title ?? chat.peer.contactName, chat]))).toMatchObject({
    'Maya Chen': { unreadCount: 2, pinnedMessage: { kind: 'text' } },
    'Weekend trip': { role: 'owner', memberCount: 4, pinnedMessage: { kind: 'text' } },
    Family: { role: 'member' },
    'Design Weekly': { role: 'subscriber', unreadCount: 3, settings: { isMuted: true } },
  });
});

describe('after a seed that failed halfway', () => {
  const failedServer = setUpServer();

  it('starts again instead of keeping the incomplete data', async () => {
    const { context } = failedServer;
    const getFirstUser = () => findUserByLogin(context.database, DEMO_ACCOUNTS.alex.login);
    await context.databasePool.query('alter table users add constraint no_profile check (username is null)');
    await expect(seedEmptyDatabase(context)).rejects.toThrow('no_profile');
    const incompleteUser = await getFirstUser();

    await expect(seedEmptyDatabase(context)).rejects.toThrow('no_profile');

    expect((await getFirstUser()).id).not.toBe(incompleteUser.id);
  });
});
