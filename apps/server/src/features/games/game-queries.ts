import type { Game } from '@messenger/protocol';
import { buildGameView, type GameRecord } from '@messenger/sea-battle';
import { sql } from 'kysely';
import type { Database, Transaction } from '../../database/connection';
import { requireMembership } from '../chats/memberships';

/** Returns the game under its row lock. The chat's row lock is not sufficient, because a shot does not take it. */
export function lockGame(
  transaction: Transaction,
  chatId: string,
  id: string,
): Promise<GameRecord | undefined> {
  return transaction
    .selectFrom('games')
    .selectAll()
    .where((builder) => builder.and({ id, chatId }))
    .forUpdate()
    .executeTakeFirst();
}

export function findLatestGame(database: Database, chatId: string): Promise<GameRecord | undefined> {
  return database
    .selectFrom('games')
    .selectAll()
    .where('chatId', '=', chatId)
    .orderBy('version', 'desc')
    .limit(1)
    .executeTakeFirst();
}

export async function findLatestGameView(
  database: Database,
  viewerId: string,
  chatId: string,
): Promise<Game | null> {
  await requireMembership(database, chatId, viewerId);
  const game = await findLatestGame(database, chatId);
  return game ? buildGameView(game, viewerId) : null;
}

/** Returns the players who are still members of the game's chat, in turn order. */
export async function listMemberPlayerIds(
  database: Database,
  { chatId, state }: GameRecord,
): Promise<string[]> {
  const playerIds = state.players.map((player) => player.userId);
  const members = await database
    .selectFrom('memberships')
    .select('userId')
    .where('chatId', '=', chatId)
    .where(sql<boolean>`user_id = any(${playerIds})`)
    .execute();
  return playerIds.filter((playerId) => members.some((member) => member.userId === playerId));
}
