import { expect, it } from 'vitest';
import {
  createChannel,
  editMessage,
  fetchMessage,
  getChat,
  listMessages,
  setPinnedMessage,
  setUpServer,
  syncChat,
} from '../support';

const server = setUpServer();

it("omits the admin's id from a subscriber's events and responses", async () => {
  const { chatId, owner, member: subscriber } = await createChannel(server);
  const connection = await subscriber.connectSocket();

  const post = await owner.sendMessage({ chatId });
  await owner.sendMessage({ chatId, replyToId: post.id });
  await editMessage(owner, post, 'edited');
  await setPinnedMessage(owner, chatId, post.id);

  const receivedJson = JSON.stringify([
    await connection.listEvents('messageAdded'),
    await connection.listEvents('messageUpdated'),
    await getChat(subscriber, chatId),
    await listMessages(subscriber, chatId),
    await syncChat(subscriber, chatId, 0),
  ]);
  expect(receivedJson).toContain(post.id);
  expect(receivedJson).not.toContain(owner.id);
  expect(receivedJson).not.toContain(post.clientId);
});

it.each(['owner', 'member'] as const)(
  'sends the %s of a channel the same post as a fetch returns',
  async (reader) => {
    const channel = await createChannel(server);
    const { chatId, owner } = channel;
    const original = await owner.sendMessage({ chatId });
    const connection = await channel[reader].connectSocket();

    const reply = await owner.sendMessage({ chatId, replyToId: original.id });

    expect(await connection.listEvents('messageAdded')).toEqual([
      { message: await fetchMessage(channel[reader], reply) },
    ]);
  },
);

it('shows the sender of a post to an admin', async () => {
  const { chatId, owner } = await createChannel(server);

  const post = await owner.sendMessage({ chatId });

  expect((await fetchMessage(owner, post)).senderId).toBe(owner.id);
});
