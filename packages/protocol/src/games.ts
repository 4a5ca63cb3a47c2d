import { z } from 'zod';
import type { Endpoint } from './endpoint';
import type { ErrorResponse } from './errors';
import { gameSchema, shipSchema, shotSchema } from './game';
import { chatParamsSchema } from './messages';
import { idSchema } from './primitives';

export const gameResponseSchema = z.object({ game: gameSchema });
type GameResponse = z.infer<typeof gameResponseSchema>;

const gameParamsSchema = chatParamsSchema.extend({ gameId: idSchema });
export type GameLocation = z.infer<typeof gameParamsSchema>;

const openGameRequestSchema = z.object({
  clientId: idSchema,
  isRematch: z.boolean().describe("Adds the previous game's players, instead of the requesting admin."),
});
export type OpenGameRequest = z.infer<typeof openGameRequestSchema>;

export const fireShotRequestSchema = gameParamsSchema.extend(shotSchema.shape);
type FireShotRequest = z.infer<typeof fireShotRequestSchema>;

const actionSchemas = { params: gameParamsSchema, response: { 200: gameResponseSchema } };

/** Repeating a request changes nothing. */
export const gameEndpoints = {
  getLatestGame: {
    method: 'GET',
    url: '/chats/:chatId/game',
    schema: {
      summary: "Get a chat's latest game",
      params: chatParamsSchema,
      response: { 200: z.object({ game: gameSchema.nullable() }) },
    },
  },
  openGame: {
    method: 'POST',
    url: '/chats/:chatId/games',
    schema: {
      summary: "Open a game for a group's members to join",
      params: chatParamsSchema,
      body: openGameRequestSchema,
      response: { 200: gameResponseSchema },
    },
  },
  joinGame: {
    method: 'POST',
    url: '/chats/:chatId/games/:gameId/join',
    schema: { ...actionSchemas, summary: 'Join a game that has not started' },
  },
  startGame: {
    method: 'POST',
    url: '/chats/:chatId/games/:gameId/start',
    schema: { ...actionSchemas, summary: 'Start the placement phase' },
  },
  placeFleet: {
    method: 'PUT',
    url: '/chats/:chatId/games/:gameId/fleet',
    schema: {
      ...actionSchemas,
      summary: 'Set the own fleet',
      body: z.object({ ships: z.array(shipSchema) }),
    },
  },
  resignGame: {
    method: 'POST',
    url: '/chats/:chatId/games/:gameId/resign',
    schema: { ...actionSchemas, summary: 'Resign, or leave a game that has not started' },
  },
  cancelGame: {
    method: 'POST',
    url: '/chats/:chatId/games/:gameId/cancel',
    schema: { ...actionSchemas, summary: 'End a game without a winner' },
  },
} as const satisfies Record<string, Endpoint>;

export interface GameClientEvents {
  fireShot: (request: FireShotRequest, acknowledge: (response: GameResponse | ErrorResponse) => void) => void;
}

export interface GameServerEvents {
  gameUpdated: (event: GameResponse) => void;
}
