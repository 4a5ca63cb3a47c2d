import type { Gateway } from './gateway-types';

const CHAT_ROOM_PREFIX = 'chat:';

export function getChatRoom(chatId: string): string {
  return CHAT_ROOM_PREFIX + chatId;
}

export function isChatRoom(room: string): boolean {
  return room.startsWith(CHAT_ROOM_PREFIX);
}

export function getUserRoom(userId: string): string {
  return `user:${userId}`;
}

/** The sockets that wait for the next change of userId's presence. */
export function getPresenceRoom(userId: string): string {
  return `presence:${userId}`;
}

export function getSessionRoom(sessionId: string): string {
  return `session:${sessionId}`;
}

/** Selects the sockets in any of rooms. Socket.IO treats an empty list as all sockets; this selects none. */
export function selectRooms(gateway: Gateway, rooms: string[]): ReturnType<Gateway['to']> {
  return gateway.to(rooms.length > 0 ? rooms : 'empty');
}

/** Selects the sockets of every device of userIds. */
export function selectUserSockets(gateway: Gateway, userIds: string[]): ReturnType<Gateway['to']> {
  return selectRooms(gateway, userIds.map(getUserRoom));
}
