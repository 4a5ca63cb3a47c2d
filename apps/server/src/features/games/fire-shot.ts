import type { Game, GameLocation, Shot } from '@messenger/protocol';
import { applyShot, buildGameView, type GameRecord } from '@messenger/sea-battle';
import type { ServerContext } from '../../context';
import { broadcastGame } from './broadcast-game';
import { buildGameUpdateQuery } from './game-update-query';
import { updateGame } from './update-game';

const READ_GAME_SQL = `
  select id, chat_id as "chatId", version, state from games
  where id = $1 and chat_id = $2 and exists (select from memberships where chat_id = $2 and user_id = $3)`;

/**
 * The fast path: two prepared statements without the chat's row lock. Returns undefined if shooterId is not a
 * member of the game's chat, or if the shot is repeated, finishes the game or conflicts with another change.
 */
async function fireWithoutLock(
  { databasePool, gateway, clock }: ServerContext,
  shooterId: string,
  { chatId, gameId }: GameLocation,
  shot: Shot,
): Promise<Game | undefined> {
  const { rows } = await databasePool.query<GameRecord>({
    name: 'read_game',
    text: READ_GAME_SQL,
    values: [gameId, chatId, shooterId],
  });
  const [previousGame] = rows;
  if (!previousGame) return undefined;

  const state = applyShot(previousGame.state, shooterId, shot);
  if (state === previousGame.state || state.phase === 'finished') return undefined;

  const game = { ...previousGame, state, version: previousGame.version + 1 };
  const { rowCount } = await databasePool.query(buildGameUpdateQuery(previousGame, game, clock.now()));
  if (rowCount === 0) return undefined;

  broadcastGame(gateway, game);
  return buildGameView(game, shooterId);
}

/** Stores and broadcasts shot. A repeated shot returns the current game and broadcasts nothing. */
export async function fireShot(
  context: ServerContext,
  shooterId: string,
  location: GameLocation,
  shot: Shot,
): Promise<Game> {
  const game = await fireWithoutLock(context, shooterId, location, shot);
  return game ?? updateGame(context, shooterId, location, (state) => applyShot(state, shooterId, shot));
}
