import { buildGameView, type GameRecord } from '@messenger/sea-battle';
import { getChatRoom, getUserRoom } from '../../gateway/rooms';
import type { ChatChange } from '../chats/chat-change';
import { listMemberPlayerIds } from './game-queries';

/** After the commit, sends each player their own view, and the other members the spectators' view. */
export async function broadcastGame(change: ChatChange, game: GameRecord): Promise<void> {
  const playerIds = await listMemberPlayerIds(change.transaction, game);
  change.afterCommit((gateway) => {
    for (const playerId of playerIds) {
      gateway.to(getUserRoom(playerId)).emit('gameUpdated', { game: buildGameView(game, playerId) });
    }
    gateway
      .to(getChatRoom(game.chatId))
      .except(playerIds.map(getUserRoom))
      .emit('gameUpdated', { game: buildGameView(game, null) });
  });
}
