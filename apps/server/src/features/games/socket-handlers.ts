import { fireShotRequestSchema, type GameClientEvents } from '@messenger/protocol';
import type { ServerContext } from '../../context';
import { type EventHandlers, parseEventPayload } from '../../gateway/event-dispatch';
import { fireShot } from './fire-shot';

export function createGameEventHandlers(context: ServerContext): EventHandlers<GameClientEvents> {
  return {
    async fireShot(socket, payload) {
      const { chatId, gameId, ...shot } = parseEventPayload(fireShotRequestSchema, payload);
      return { game: await fireShot(context, socket.data.userId, { chatId, gameId }, shot) };
    },
  };
}
