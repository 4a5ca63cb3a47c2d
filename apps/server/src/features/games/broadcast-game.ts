import { buildGameView, type GameRecord, listPrivateViewerIds } from '@messenger/sea-battle';
import type { Gateway } from '../../gateway/gateway-types';
import { getChatRoom, getUserRoom } from '../../gateway/rooms';

/** Sends each member their view. A player with a private view is always a member, because leaving resigns. */
export function broadcastGame(gateway: Gateway, game: GameRecord): void {
  const playerIds = listPrivateViewerIds(game.state);
  gateway
    .to(getChatRoom(game.chatId))
    .except(playerIds.map(getUserRoom))
    .emit('gameUpdated', { game: buildGameView(game, null) });
  for (const playerId of playerIds) {
    gateway.to(getUserRoom(playerId)).emit('gameUpdated', { game: buildGameView(game, playerId) });
  }
}
