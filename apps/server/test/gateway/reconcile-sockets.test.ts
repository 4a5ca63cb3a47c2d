import { describe, expect, it } from 'vitest';
import { createGroup, createTestUser, setUpServer } from '../support';

const server = setUpServer();

// These tests change the database directly, like a node that commits a change and then fails to publish it.
function runQuery(query, ...values) {
  return server.context.databasePool.query(query, values);
}

describe('the periodic check of sockets', () => {
  it('disconnects a revoked session', async () => {
    const user = await createTestUser(server);
    const { socket } = await user.connectSocket();
    await runQuery('delete from sessions where user_id = $1', user.id);

    await server.runJobs();

    await expect.poll(() => socket.connected).toBe(false);
  });

  it('stops the messages to a removed member', async () => {
    const { chatId, owner, member } = await createGroup(server);
    const connection = await member.connectSocket();
    await runQuery('delete from memberships where user_id = $1', member.id);

    await server.runJobs();

    await owner.sendMessage({ chatId });
    expect(await connection.listEvents('messageAdded')).toEqual([]);
  });

  it('starts the messages to an added member', async () => {
    const { chatId, owner } = await createGroup(server);
    const user = await createTestUser(server);
    const connection = await user.connectSocket();
    await runQuery(
      `insert into memberships (chat_id, user_id, role, joined_at) values ($1, $2, 'member', now())`,
      chatId,
      user.id,
    );

    await server.runJobs();

    const message = await owner.sendMessage({ chatId });
    expect(await connection.listEvents('messageAdded')).toEqual([{ message }]);
  });
});
