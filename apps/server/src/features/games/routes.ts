import { gameEndpoints } from '@messenger/protocol';
import {
  applyCancellation,
  applyFleet,
  applyJoin,
  applyResignation,
  applyStart,
} from '@messenger/sea-battle';
import type { ServerContext } from '../../context';
import type { HttpServer } from '../../http/http-server';
import { findLatestGameView } from './game-queries';
import { openGame } from './open-game';
import { updateGame, updateGameAsAdmin } from './update-game';

export function registerGameRoutes(http: HttpServer, context: ServerContext): void {
  http.route({
    ...gameEndpoints.getLatestGame,
    handler: async ({ identity: { userId }, params }) => ({
      game: await findLatestGameView(context.database, userId, params.chatId),
    }),
  });

  http.route({
    ...gameEndpoints.openGame,
    handler: async ({ identity: { userId }, params, body }) => ({
      game: await openGame(context, userId, params.chatId, body),
    }),
  });

  http.route({
    ...gameEndpoints.joinGame,
    handler: async ({ identity: { userId }, params }) => ({
      game: await updateGame(context, userId, params, (state) => applyJoin(state, userId)),
    }),
  });

  http.route({
    ...gameEndpoints.startGame,
    handler: async ({ identity: { userId }, params }) => ({
      game: await updateGameAsAdmin(context, userId, params, applyStart),
    }),
  });

  http.route({
    ...gameEndpoints.placeFleet,
    handler: async ({ identity: { userId }, params, body }) => ({
      game: await updateGame(context, userId, params, (state) => applyFleet(state, userId, body.ships)),
    }),
  });

  http.route({
    ...gameEndpoints.resignGame,
    handler: async ({ identity: { userId }, params }) => ({
      game: await updateGame(context, userId, params, (state) => applyResignation(state, userId)),
    }),
  });

  http.route({
    ...gameEndpoints.cancelGame,
    handler: async ({ identity: { userId }, params }) => ({
      game: await updateGameAsAdmin(context, userId, params, applyCancellation),
    }),
  });
}
