import { ApiError, canManageGames, type Game, type GameLocation } from '@messenger/protocol';
import {
  applyResignation,
  buildGameView,
  findPlayer,
  type GameRecord,
  type GameState,
  isGameOpen,
  summarizeGame,
} from '@messenger/sea-battle';
import { CompiledQuery } from 'kysely';
import type { ServerContext } from '../../context';
import { changeChatAsMember, type ChatChange } from '../chats/chat-change';
import { assertPermission, type Membership } from '../chats/memberships';
import { mergeDetails, updateMessage } from '../messages/update-message';
import { broadcastGame } from './broadcast-game';
import { findLatestGame, lockGame } from './game-queries';
import { buildGameUpdateQuery } from './game-update-query';

async function updateGameMessage(change: ChatChange, game: GameRecord): Promise<void> {
  const message = await change.transaction
    .selectFrom('messages')
    .select('id')
    .where((builder) => builder.and({ id: game.id, isDeleted: false }))
    .executeTakeFirst();
  if (!message) return;
  const details = mergeDetails({ game: summarizeGame(buildGameView(game, null)) });
  await updateMessage(change, message.id, { details });
}

/** Stores and publishes state as the game's next version. The caller holds the row locks of the chat and the game. */
async function saveGameState(
  change: ChatChange,
  previousGame: GameRecord,
  state: GameState,
): Promise<GameRecord> {
  const previousState = previousGame.state;
  if (state === previousState) return previousGame;

  const game = { ...previousGame, state, version: previousGame.version + 1 };
  const { text, values } = buildGameUpdateQuery(previousGame, game, change.now);
  await change.transaction.executeQuery(CompiledQuery.raw(text, values));
  change.afterCommit((gateway) => broadcastGame(gateway, game));
  const isSummaryChanged = state.phase !== previousState.phase || state.phase === 'lobby';
  if (isSummaryChanged) await updateGameMessage(change, game);
  return game;
}

/** Applies a rule under the chat's row lock, and returns the resulting view of userId. */
export function updateGame(
  context: ServerContext,
  userId: string,
  { chatId, gameId }: GameLocation,
  applyRule: (state: GameState, membership: Membership) => GameState,
): Promise<Game> {
  return changeChatAsMember(context, chatId, userId, async (change, membership) => {
    assertPermission(membership.type === 'group', membership, 'play games');
    const game = await lockGame(change.transaction, chatId, gameId);
    if (!game) throw new ApiError('game_not_found', `chat ${chatId} has no game ${gameId}`);
    return buildGameView(await saveGameState(change, game, applyRule(game.state, membership)), userId);
  });
}

export function updateGameAsAdmin(
  context: ServerContext,
  userId: string,
  location: GameLocation,
  applyRule: (state: GameState) => GameState,
): Promise<Game> {
  return updateGame(context, userId, location, (state, membership) => {
    assertPermission(canManageGames(membership), membership, 'start or cancel a game');
    return applyRule(state);
  });
}

/** Does nothing unless userId plays in an open game of the chat. The caller holds the chat's row lock. */
export async function resignOpenGame(change: ChatChange, userId: string): Promise<void> {
  const { transaction, chatId } = change;
  const latestGame = await findLatestGame(transaction, chatId);
  const game = latestGame && (await lockGame(transaction, chatId, latestGame.id));
  if (game && isGameOpen(game.state) && findPlayer(game.state, userId)) {
    await saveGameState(change, game, applyResignation(game.state, userId));
  }
}
