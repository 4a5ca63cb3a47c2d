import { gameEndpoints } from '@messenger/protocol';
import {
  FIRST_EMPTY_CELL,
  FLEET,
  FLEET_CELLS,
  SINGLE_SHIP_CELL,
} from '@messenger/sea-battle/test/support/sample-fleet';
import { expect, it } from 'vitest';
import { getChat, listMessages, removeMember, setUpServer } from '../support';
import { createGroupWithGame, fireShots, getGame } from '../support/test-games';
import { flushPushes, registerToken } from '../support/test-pushes';

const server = setUpServer();

// FLEET is horizontal, so a vertical ship in any payload comes from this fleet.
const VERTICAL_FLEET = FLEET.map((ship) => ({
  ...ship,
  row: ship.column,
  column: ship.row,
  isVertical: true,
}));

/** Returns a function that lists all events and pushes to user so far, and what user can fetch about the chat. */
async function recordPayloads(user, chatId) {
  const payloads = [];
  const token = await registerToken(user);
  const { socket, listEvents } = await user.connectSocket({ isForeground: false });
  socket.onAny((_name, payload) => payloads.push(payload));
  return async () => {
    await listEvents('gameUpdated');
    const responses = [getGame, getChat, listMessages].map((fetchValue) => fetchValue(user, chatId));
    return [payloads, await Promise.all(responses), await flushPushes(server, token)];
  };
}

it("puts a player's remaining ships in no response, event or push to anyone else", async () => {
  const { chatId, params, players, spectator } = await createGroupWithGame(server, 2, 'placing');
  const [shooter, target] = players;
  const listShooterPayloads = await recordPayloads(shooter, chatId);
  const listSpectatorPayloads = await recordPayloads(spectator, chatId);
  const listTargetPayloads = await recordPayloads(target, chatId);

  await target.callEndpoint(gameEndpoints.placeFleet, { params, body: { ships: VERTICAL_FLEET } });
  const responses = [
    await shooter.callEndpoint(gameEndpoints.placeFleet, { params, body: { ships: FLEET } }),
    await fireShots(shooter, params, target, [0, 10, 99]),
  ];

  const payloads = [responses, await listShooterPayloads(), await listSpectatorPayloads()];
  expect(JSON.stringify(payloads)).not.toContain('"isVertical":true');
  expect(JSON.stringify(await listTargetPayloads())).toContain('"isVertical":true');
});

it('describes a board to a spectator only by the results of shots', async () => {
  const { chatId, params, players, spectator } = await createGroupWithGame(server);

  await fireShots(players[0], params, players[1], [0, SINGLE_SHIP_CELL, FIRST_EMPTY_CELL]);

  expect((await getGame(spectator, chatId)).boards[1]).toEqual({
    userId: players[1].id,
    status: 'ready',
    ships: [{ row: 4, column: 3, length: 1, isVertical: false }],
    remainingShipCount: 9,
    hitCells: [0, SINGLE_SHIP_CELL],
    emptyCells: [FIRST_EMPTY_CELL, 32, 33, 34, 42, 44, 52, 53, 54],
  });
});

it('sends each member one event per shot, equal to what that member would fetch', async () => {
  const { chatId, params, players, spectator } = await createGroupWithGame(server);
  const members = [...players, spectator];
  const sockets = await Promise.all(members.map((member) => member.connectSocket()));

  await fireShots(players[0], params, players[1], [0]);

  for (const [index, member] of members.entries()) {
    expect(await sockets[index].listEvents('gameUpdated')).toEqual([{ game: await getGame(member, chatId) }]);
  }
});

it('sends no event to a player who was removed from the group', async () => {
  const { chatId, params, players } = await createGroupWithGame(server, 3);
  const socket = await players[2].connectSocket();

  await removeMember(players[0], chatId, players[2]);
  await fireShots(players[0], params, players[1], [0]);

  expect(await socket.listEvents('gameUpdated')).toEqual([]);
});

it("gives a resigned player the spectators' view", async () => {
  const { chatId, params, players, spectator } = await createGroupWithGame(server, 3);

  const { game } = await players[2].callEndpoint(gameEndpoints.resignGame, { params });

  expect(game).toEqual(await getGame(spectator, chatId));
});

it('reveals every fleet when the game is finished', async () => {
  const { chatId, params, players, spectator } = await createGroupWithGame(server);

  await fireShots(players[0], params, players[1], FLEET_CELLS);

  expect((await getGame(spectator, chatId)).boards).toMatchObject([{ ships: FLEET }, { ships: FLEET }]);
});
