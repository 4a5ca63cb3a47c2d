import { randomUUID } from 'node:crypto';
import { gameEndpoints } from '@messenger/protocol';
import { applyFleet, applyJoin, applyStart } from '@messenger/sea-battle';
import { FLEET } from '@messenger/sea-battle/test/support/sample-fleet';
import { openGame } from '../../src/features/games/open-game';
import { updateGame } from '../../src/features/games/update-game';
import { createGroup } from './test-chats';

/** Returns the location of a new game in phase. playerIds[0] must be an admin. Every placed fleet is FLEET. */
export async function createGame({ context }, chatId, playerIds, phase = 'playing') {
  const { id } = await openGame(context, playerIds[0], chatId, { clientId: randomUUID(), isRematch: false });
  const location = { chatId, gameId: id };
  await updateGame(context, playerIds[0], location, (initialState) => {
    const lobbyState = playerIds.reduce(applyJoin, initialState);
    if (phase === 'lobby') return lobbyState;
    if (phase === 'placing') return applyStart(lobbyState);
    return playerIds.reduce((state, playerId) => applyFleet(state, playerId, FLEET), applyStart(lobbyState));
  });
  return location;
}

/** Creates a group with a game and one spectator. players[0] owns the group and has the first turn. */
export async function createGroupWithGame(server, playerCount = 2, phase = 'playing') {
  const { chatId, owner, members } = await createGroup(server, playerCount);
  const [spectator, ...opponents] = members;
  const players = [owner, ...opponents];
  const playerIds = players.map((player) => player.id);
  return { chatId, params: await createGame(server, chatId, playerIds, phase), players, spectator };
}

export async function getGame(user, chatId) {
  return (await user.callEndpoint(gameEndpoints.getLatestGame, { params: { chatId } })).game;
}

/** Returns the game in each response. */
export async function fireShots(shooter, params, target, cells) {
  const { moveCount } = await getGame(shooter, params.chatId);
  const games = [];
  for (const [index, cell] of cells.entries()) {
    const request = { ...params, moveNumber: moveCount + index + 1, targetId: target.id, cell };
    const { game, error } = await shooter.emitEvent('fireShot', request);
    if (error) throw new Error(`fireShot returned ${error.code}: ${error.message}`);
    games.push(game);
  }
  return games;
}
