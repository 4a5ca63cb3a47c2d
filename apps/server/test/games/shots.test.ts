import { gameEndpoints } from '@messenger/protocol';
import { FIRST_EMPTY_CELL, FLEET } from '@messenger/sea-battle/test/support/sample-fleet';
import { expect, it } from 'vitest';
import { setUpServer } from '../support';
import { acquireRowLock, waitForBlockedQueries } from '../support/row-locks';
import { createGroupWithGame, fireShots, getGame } from '../support/test-games';

const server = setUpServer();

function sendShot({ params, players }, { shooter = players[0], ...fields } = {}) {
  return shooter.emitEvent('fireShot', {
    ...params,
    moveNumber: 1,
    targetId: players[1].id,
    cell: 0,
    ...fields,
  });
}

function resignThirdPlayer({ params, players }) {
  return players[2].callEndpoint(gameEndpoints.resignGame, { params });
}

it.each([
  ['not_your_turn', ({ players }) => ({ shooter: players[1], targetId: players[0].id })],
  ['not_a_player', ({ spectator }) => ({ shooter: spectator })],
  ['validation_failed', () => ({ cell: 'A1' })],
  ['cell_off_grid', () => ({ cell: 100 })],
  ['cell_already_marked', () => ({ cell: 1 })],
  ['wrong_move_number', () => ({ moveNumber: 3 })],
  ['target_is_self', ({ players }) => ({ targetId: players[0].id })],
  ['target_eliminated', ({ players }) => ({ targetId: players[2].id })],
  ['target_not_found', ({ spectator }) => ({ targetId: spectator.id })],
])('rejects a shot with %s without changing the game', async (expectedCode, getFields) => {
  const fixture = await createGroupWithGame(server, 3);
  const { chatId, params, players } = fixture;
  await resignThirdPlayer(fixture);
  const [expectedGame] = await fireShots(players[0], params, players[1], [1]);

  const { error } = await sendShot(fixture, { moveNumber: 2, ...getFields(fixture) });

  expect(error.code).toBe(expectedCode);
  expect(await getGame(players[0], chatId)).toEqual(expectedGame);
});

it('returns the same game for a retried shot', async () => {
  const fixture = await createGroupWithGame(server);
  const response = await sendShot(fixture, { cell: FIRST_EMPTY_CELL });

  const retryResponse = await sendShot(fixture, { cell: FIRST_EMPTY_CELL });

  expect(retryResponse).toEqual({ game: response.game });
});

it('counts one of several simultaneous shots', async () => {
  const fixture = await createGroupWithGame(server);

  const responses = await Promise.all([0, 1, 2].map((cell) => sendShot(fixture, { cell })));

  expect(responses.filter((response) => response.error?.code === 'wrong_move_number')).toHaveLength(2);
  expect((await getGame(fixture.spectator, fixture.chatId)).moveCount).toBe(1);
});

it.each([
  ['shot', [sendShot, resignThirdPlayer]],
  ['resignation', [resignThirdPlayer, sendShot]],
])('stores both of two concurrent changes when the %s is first', async (_description, operations) => {
  const fixture = await createGroupWithGame(server, 3);
  const { releaseLock } = await acquireRowLock(server, 'games', { id: fixture.params.gameId });
  const responses = [];
  for (const sendOperation of operations) {
    responses.push(sendOperation(fixture));
    await waitForBlockedQueries(server, responses.length);
  }

  await releaseLock();
  await Promise.all(responses);

  const game = await getGame(fixture.spectator, fixture.chatId);
  expect(game).toMatchObject({ moveCount: 1, boards: [{}, {}, { status: 'resigned' }] });
});

it("rejects a spectator's fleet", async () => {
  const { params, spectator } = await createGroupWithGame(server, 2, 'placing');

  const response = await spectator.sendRequest(gameEndpoints.placeFleet, { params, body: { ships: FLEET } });

  expect(response.errorCode).toBe('not_a_player');
});

it('does not find a game through another chat', async () => {
  const [fixture, otherFixture] = await Promise.all([
    createGroupWithGame(server),
    createGroupWithGame(server),
  ]);
  const params = { ...otherFixture.params, chatId: fixture.chatId };

  const response = await fixture.players[0].sendRequest(gameEndpoints.cancelGame, { params });

  expect(response.errorCode).toBe('game_not_found');
});
