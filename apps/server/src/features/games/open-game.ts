import { ApiError, canManageGames, type Game, getMessageId, type OpenGameRequest } from '@messenger/protocol';
import {
  buildGameView,
  createLobby,
  type GameRecord,
  isGameOpen,
  summarizeGame,
} from '@messenger/sea-battle';
import type { ServerContext } from '../../context';
import type { Database } from '../../database/connection';
import { changeChatAsMember, type ChatChange } from '../chats/chat-change';
import { assertPermission } from '../chats/memberships';
import { addMessage } from '../messages/add-message';
import { broadcastGame } from './broadcast-game';
import { findLatestGame, listMemberPlayerIds, lockGame } from './game-queries';

async function assertMessageIdUnused(database: Database, id: string): Promise<void> {
  const message = await database
    .selectFrom('messages')
    .select('clientId')
    .where('id', '=', id)
    .executeTakeFirst();
  if (message) {
    throw new ApiError('client_id_reused', `clientId ${message.clientId} belongs to message ${id}`);
  }
}

async function insertGame(
  change: ChatChange,
  adminId: string,
  { clientId, isRematch }: OpenGameRequest,
): Promise<GameRecord> {
  const { transaction, chatId } = change;
  const id = getMessageId(adminId, clientId);
  await assertMessageIdUnused(transaction, id);
  const previousGame = await findLatestGame(transaction, chatId);
  if (previousGame && isGameOpen(previousGame.state)) {
    throw new ApiError('game_in_progress', `chat ${chatId} already has the open game ${previousGame.id}`);
  }

  const playerIds =
    isRematch && previousGame ? await listMemberPlayerIds(transaction, previousGame) : [adminId];
  const version = (previousGame?.version ?? 0) + 1;
  const game: GameRecord = { id, chatId, version, state: createLobby(playerIds) };
  await transaction.insertInto('games').values(game).execute();
  change.afterCommit((gateway) => broadcastGame(gateway, game));
  const details = { game: summarizeGame(buildGameView(game, null)) };
  await addMessage(change, adminId, { kind: 'game', text: null, details }, clientId);
  return game;
}

export function openGame(
  context: ServerContext,
  userId: string,
  chatId: string,
  request: OpenGameRequest,
): Promise<Game> {
  return changeChatAsMember(context, chatId, userId, async (change, membership) => {
    assertPermission(canManageGames(membership), membership, 'open a game');
    const existingGame = await lockGame(change.transaction, chatId, getMessageId(userId, request.clientId));
    return buildGameView(existingGame ?? (await insertGame(change, userId, request)), userId);
  });
}
