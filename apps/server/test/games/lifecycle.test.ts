import { randomUUID } from 'node:crypto';
import { gameEndpoints, settingsEndpoints } from '@messenger/protocol';
import { expect, it } from 'vitest';
import {
  createGroup,
  deleteMessage,
  fetchMessage,
  getChat,
  removeMember,
  setUpServer,
  TEST_PASSWORD,
} from '../support';
import { createGroupWithGame, getGame } from '../support/test-games';

const server = setUpServer();

function sendOpenRequest(admin, chatId, fields = {}) {
  const body = { clientId: randomUUID(), isRematch: false, ...fields };
  return admin.sendRequest(gameEndpoints.openGame, { params: { chatId }, body });
}

it('opens one game at a time', async () => {
  const { chatId, owner } = await createGroup(server);

  const responses = await Promise.all([sendOpenRequest(owner, chatId), sendOpenRequest(owner, chatId)]);

  expect(responses.map((response) => response.errorCode).sort()).toEqual(['game_in_progress', undefined]);
});

it('returns the same game for a repeated clientId', async () => {
  const { chatId, owner } = await createGroup(server);
  const clientId = randomUUID();
  const { body } = await sendOpenRequest(owner, chatId, { clientId });

  expect(await sendOpenRequest(owner, chatId, { clientId })).toMatchObject({ status: 200, body });
});

it('rejects the clientId of another message', async () => {
  const { chatId, owner } = await createGroup(server);
  const { clientId } = await owner.sendMessage({ chatId });

  expect((await sendOpenRequest(owner, chatId, { clientId })).errorCode).toBe('client_id_reused');
});

it("records the winner in the game's message", async () => {
  const { chatId, params, players, spectator } = await createGroupWithGame(server);

  await players[0].callEndpoint(gameEndpoints.resignGame, { params });

  const { lastMessage } = await getChat(spectator, chatId);
  expect(lastMessage.game).toMatchObject({ phase: 'finished', winnerId: players[1].id });
});

it('finishes a game without changing its deleted message', async () => {
  const { chatId, params, players } = await createGroupWithGame(server);
  const tombstone = await deleteMessage(players[0], { chatId, id: params.gameId }, 'everyone');

  await players[0].callEndpoint(gameEndpoints.resignGame, { params });

  expect(await fetchMessage(players[0], tombstone)).toEqual(tombstone);
});

it('fills a rematch with the previous players who are still members', async () => {
  const { chatId, params, players } = await createGroupWithGame(server, 3);
  await removeMember(players[0], chatId, players[1]);
  await players[2].callEndpoint(gameEndpoints.resignGame, { params });

  const { body } = await sendOpenRequest(players[0], chatId, { isRematch: true });

  expect(body.game.boards).toMatchObject([{ userId: players[0].id }, { userId: players[2].id }]);
});

it('continues the version in the next game', async () => {
  const { chatId, params, players } = await createGroupWithGame(server);
  const { game } = await players[0].callEndpoint(gameEndpoints.cancelGame, { params });

  await sendOpenRequest(players[0], chatId);

  expect((await getChat(players[0], chatId)).gameVersion).toBe(game.version + 1);
});

it.each([
  ['leaving the group', ({ chatId, players }) => removeMember(players[1], chatId, players[1])],
  ['removal from the group', ({ chatId, players }) => removeMember(players[0], chatId, players[1])],
  [
    'account deletion',
    ({ players }) =>
      players[1].callEndpoint(settingsEndpoints.deleteAccount, { body: { password: TEST_PASSWORD } }),
  ],
])('treats %s as resigning', async (_description, removePlayer) => {
  const fixture = await createGroupWithGame(server);

  await removePlayer(fixture);
  await server.runJobs();

  expect((await getGame(fixture.spectator, fixture.chatId)).winnerId).toBe(fixture.players[0].id);
});
