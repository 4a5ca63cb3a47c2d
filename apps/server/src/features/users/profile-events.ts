import type { ServerContext } from '../../context';
import { getChatRoom, getUserRoom, selectRooms } from '../../gateway/rooms';
import { invalidatePresence } from '../presence/presence-queries';
import { invalidateStoriesBetween } from '../stories/story-events';

/** Tells the users who share a direct chat or group with userId, or have saved userId, to fetch the profile again. */
export async function invalidateProfile(context: ServerContext, userId: string): Promise<void> {
  const { database, gateway } = context;
  const chats = await database
    .selectFrom('memberships')
    .innerJoin('chats', 'chats.id', 'memberships.chatId')
    .select('chats.id')
    .where('memberships.userId', '=', userId)
    .where('chats.type', '!=', 'channel')
    .execute();
  const contacts = await database
    .selectFrom('contacts')
    .select('ownerId')
    .where('userId', '=', userId)
    .execute();
  const rooms = [
    ...chats.map((chat) => getChatRoom(chat.id)),
    ...contacts.map((contact) => getUserRoom(contact.ownerId)),
  ];
  selectRooms(gateway, rooms).emit('userChanged', { userId });
  invalidatePresence(gateway, userId);
}

/** Call after a change of a contact or block, which alters what each of the two users sees of the other. */
export function invalidateRelationship(
  { gateway }: ServerContext,
  actorId: string,
  otherUserId: string,
): void {
  gateway.to(getUserRoom(actorId)).emit('userChanged', { userId: otherUserId });
  gateway.to(getUserRoom(otherUserId)).emit('userChanged', { userId: actorId });
  invalidatePresence(gateway, actorId);
  invalidateStoriesBetween(gateway, actorId, otherUserId);
}
