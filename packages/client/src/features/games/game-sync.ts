import { type Chat, type Game, gameEndpoints, gameResponseSchema } from '@messenger/protocol';
import { hasErrorCode } from '../../api/errors';
import type { ClientContext } from '../../client';

/** Does nothing if the cached version is at least as new, or if the game's chat is not cached. */
export function storeGame({ database }: ClientContext, game: Game): Promise<void> {
  return database.runTransaction(async (transaction) => {
    if (!(await database.chats.findById(game.chatId))) return;
    const localGame = await database.games.findById(game.chatId);
    if (localGame && localGame.game.version >= game.version) return;
    transaction.saveValue(database.games, { ...localGame, id: game.chatId, game });
  });
}

async function fetchGame({ api, database }: ClientContext, chatId: string): Promise<void> {
  const versionBeforeRequest = (await database.games.findById(chatId))?.game.version ?? 0;
  const { game } = await api.sendRequest(gameEndpoints.getLatestGame, { params: { chatId } });
  await database.runTransaction(async (transaction) => {
    const localGame = await database.games.findById(chatId);
    // A lower version is stale only if the cache changed meanwhile. Otherwise the server restored a backup.
    if (localGame && localGame.game.version > Math.max(versionBeforeRequest, game?.version ?? 0)) return;
    if (game) transaction.saveValue(database.games, { ...localGame, id: chatId, game });
    else transaction.deleteValue(database.games, chatId);
  });
}

/** Fetches the game of each snapshot whose gameVersion differs from the cached version. */
export async function fetchStaleGames(context: ClientContext, snapshots: Chat[]): Promise<void> {
  const localGames = await context.database.games.findByIds(snapshots.map((snapshot) => snapshot.id));
  const versionByChatId = new Map(localGames.map(({ id, game }) => [id, game.version]));
  const staleChats = snapshots.filter(
    (chat) => (chat.gameVersion ?? 0) !== (versionByChatId.get(chat.id) ?? 0),
  );
  for (const { id } of staleChats) {
    try {
      await fetchGame(context, id);
    } catch (error) {
      if (!hasErrorCode(error, 'not_a_member')) throw error;
      context.chatInvalidated.next(id);
    }
  }
}

export function startGameSync(context: ClientContext): void {
  context.gateway.addEventListener('gameUpdated', gameResponseSchema, ({ game }) => storeGame(context, game));
}
