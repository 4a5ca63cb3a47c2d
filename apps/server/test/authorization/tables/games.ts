import { randomUUID } from 'node:crypto';
import { gameEndpoints } from '@messenger/protocol';
import { FIRST_EMPTY_CELL, FLEET } from '@messenger/sea-battle/test/support/sample-fleet';
import { getChat } from '../../support';
import { createGame, fireShots } from '../../support/test-games';
import { ADMINS, MEMBERS, MEMBERS_EXCEPT_SUBSCRIBERS } from '../policies';

/** The actor is a player, so only the membership can refuse the request. A channel cannot have a game. */
async function createGameRequest({ server, chatId, owner, actor, otherMember }, phase, body?) {
  if ((await getChat(owner, chatId)).type === 'channel') {
    return { params: { chatId, gameId: randomUUID() }, body };
  }
  const opponent = actor.id ? actor : otherMember;
  const params = await createGame(server, chatId, [owner.id, opponent.id], phase);
  if (phase === 'playing') await fireShots(owner, params, opponent, [FIRST_EMPTY_CELL]);
  return { params, body };
}

export const gameRows = [
  {
    endpoint: gameEndpoints.getLatestGame,
    policy: MEMBERS,
    buildRequest: ({ chatId }) => ({ params: { chatId } }),
  },
  {
    endpoint: gameEndpoints.openGame,
    policy: ADMINS,
    buildRequest: ({ chatId }) => ({
      params: { chatId },
      body: { clientId: randomUUID(), isRematch: false },
    }),
  },
  {
    endpoint: gameEndpoints.joinGame,
    policy: MEMBERS_EXCEPT_SUBSCRIBERS,
    buildRequest: (fixture) => createGameRequest(fixture, 'lobby'),
  },
  {
    endpoint: gameEndpoints.startGame,
    policy: ADMINS,
    buildRequest: (fixture) => createGameRequest(fixture, 'lobby'),
  },
  {
    endpoint: gameEndpoints.placeFleet,
    policy: MEMBERS_EXCEPT_SUBSCRIBERS,
    buildRequest: (fixture) => createGameRequest(fixture, 'placing', { ships: FLEET }),
  },
  {
    eventName: 'fireShot',
    policy: MEMBERS_EXCEPT_SUBSCRIBERS,
    async buildRequest(fixture) {
      const { params } = await createGameRequest(fixture, 'playing');
      return { ...params, moveNumber: 2, targetId: fixture.owner.id, cell: 0 };
    },
  },
  {
    endpoint: gameEndpoints.resignGame,
    policy: MEMBERS_EXCEPT_SUBSCRIBERS,
    buildRequest: (fixture) => createGameRequest(fixture, 'placing'),
  },
  {
    endpoint: gameEndpoints.cancelGame,
    policy: ADMINS,
    buildRequest: (fixture) => createGameRequest(fixture, 'lobby'),
  },
];
