import {
  type Game,
  gameEndpoints,
  type GameLocation,
  gameResponseSchema,
  type Ship,
  type Shot,
} from '@messenger/protocol';
import type { Observable } from 'rxjs';
import { hasErrorCode } from '../../api/errors';
import type { ClientContext } from '../../client';
import { queryUsers, type UserById } from '../users/user-queries';
import { storeGame } from './game-sync';

/** A game with the cached profiles of its players. */
export interface GameView extends Game {
  viewerId: string;
  userById: UserById;
  /** The ships that saveDraftFleet last stored for this game. */
  draftShips: Ship[] | undefined;
}

export type GameCommand = 'joinGame' | 'startGame' | 'resignGame' | 'cancelGame';

/** Emits the chat's latest game, or null if it has none. */
export function observeGame(context: ClientContext, chatId: string): Observable<GameView | null> {
  const { database } = context;
  return database.observeQuery([database.games, database.users], async () => {
    const localGame = await database.games.findById(chatId);
    if (!localGame) return null;
    const { game, draftFleet } = localGame;
    const playerIds = game.boards.map((board) => board.userId);
    return {
      ...game,
      viewerId: context.userId,
      userById: await queryUsers(context, playerIds),
      draftShips: draftFleet?.gameId === game.id ? draftFleet.ships : undefined,
    };
  });
}

function getLocation({ chatId, id }: Game): GameLocation {
  return { chatId, gameId: id };
}

async function storeResponse(
  context: ClientContext,
  chatId: string,
  response: Promise<{ game: Game }>,
): Promise<void> {
  try {
    await storeGame(context, (await response).game);
  } catch (error) {
    // The request may have been based on a stale game, or may have succeeded without a response.
    if (!hasErrorCode(error, 'rate_limited')) context.chatInvalidated.next(chatId);
    throw error;
  }
}

export function openGame(context: ClientContext, chatId: string, { isRematch = false } = {}): Promise<void> {
  const request = { params: { chatId }, body: { clientId: context.createUuid(), isRematch } };
  return storeResponse(context, chatId, context.api.sendRequest(gameEndpoints.openGame, request));
}

export function sendGameCommand(context: ClientContext, game: Game, command: GameCommand): Promise<void> {
  const request = { params: getLocation(game) };
  return storeResponse(context, game.chatId, context.api.sendRequest(gameEndpoints[command], request));
}

/** Stores a fleet on this device only. Unlike in placeFleet, its ships may touch. */
export function saveDraftFleet(
  { database }: ClientContext,
  { chatId, gameId }: GameLocation,
  ships: Ship[],
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const localGame = await database.games.findById(chatId);
    if (localGame) transaction.saveValue(database.games, { ...localGame, draftFleet: { gameId, ships } });
  });
}

export function placeFleet(context: ClientContext, game: Game, ships: Ship[]): Promise<void> {
  const request = { params: getLocation(game), body: { ships } };
  return storeResponse(context, game.chatId, context.api.sendRequest(gameEndpoints.placeFleet, request));
}

/** The server accepts at most one of the shots that are based on the same state of game. */
export function fireShot(context: ClientContext, game: Game, shot: Omit<Shot, 'moveNumber'>): Promise<void> {
  const request = { ...getLocation(game), ...shot, moveNumber: game.moveCount + 1 };
  const response = context.gateway.sendRequest('fireShot', request, gameResponseSchema);
  return storeResponse(context, game.chatId, response);
}
