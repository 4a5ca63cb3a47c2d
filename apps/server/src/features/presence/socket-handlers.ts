import {
  ApiError,
  foregroundRequestSchema,
  type PresenceClientEvents,
  userIdsSchema,
} from '@messenger/protocol';
import type { ServerContext } from '../../context';
import { type EventHandlers, parseEventPayload } from '../../gateway/event-dispatch';
import { getPresenceRoom, isChatRoom } from '../../gateway/rooms';
import { listPresences } from './presence-queries';

export const MAX_WATCHED_USER_COUNT = 5000;

export function createPresenceEventHandlers(context: ServerContext): EventHandlers<PresenceClientEvents> {
  return {
    async setForeground(socket, payload) {
      const { isForeground } = parseEventPayload(foregroundRequestSchema, payload);
      await context.presenceTracker.setForeground(socket, isForeground);
      return {};
    },

    async watchPresence(socket, payload) {
      const { userIds } = parseEventPayload(userIdsSchema, payload);
      if ([...socket.rooms].filter((room) => !isChatRoom(room)).length > MAX_WATCHED_USER_COUNT) {
        throw new ApiError('rate_limited', `a socket can watch at most ${MAX_WATCHED_USER_COUNT} users`);
      }
      // Joining before the read means that no change is missed between the two.
      await socket.join(userIds.map(getPresenceRoom));
      const presences = await listPresences(context.database, socket.data.userId, userIds);
      for (const userId of userIds) {
        if (!presences.some((presence) => presence.userId === userId)) {
          await socket.leave(getPresenceRoom(userId));
        }
      }
      return { presences };
    },
  };
}
