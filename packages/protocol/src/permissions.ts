import type { Chat, Role } from './chat';
import type { Message } from './message';

// The server enforces these rules. The app uses them to decide which actions to offer.

export const EDIT_PERIOD_MS = 48 * 3600_000;

const EDITABLE_KINDS: Message['kind'][] = ['text', 'photo', 'video', 'album', 'file'];

type ChatAccess = Pick<Chat, 'type' | 'role'>;

export function isAdminRole(role: Role): boolean {
  return role === 'owner' || role === 'admin';
}

export function canPost({ role }: ChatAccess): boolean {
  return role !== 'subscriber';
}

export function canPinMessages({ type, role }: ChatAccess): boolean {
  return type === 'direct' || isAdminRole(role);
}

export function canManageGames({ type, role }: ChatAccess): boolean {
  return type === 'group' && isAdminRole(role);
}

export function canListMembers({ type, role }: ChatAccess): boolean {
  return type !== 'channel' || isAdminRole(role);
}

/** An admin can promote or remove an ordinary member. Only the owner can demote or remove an admin. */
export function canManageMember(actorRole: Role, memberRole: Role): boolean {
  return isAdminRole(memberRole) ? actorRole === 'owner' && memberRole === 'admin' : isAdminRole(actorRole);
}

/** False for the messages that the server writes to record an event. */
export function hasUserContent({ kind }: Pick<Message, 'kind'>): boolean {
  return kind !== 'system' && kind !== 'call' && kind !== 'game';
}

export function canDeleteForEveryone(
  chat: ChatAccess,
  message: Pick<Message, 'kind' | 'senderId'>,
  userId: string,
): boolean {
  return (
    isAdminRole(chat.role) || (canPost(chat) && message.senderId === userId && message.kind !== 'system')
  );
}

/** Does not check EDIT_PERIOD_MS. */
export function canEditMessage(
  chat: ChatAccess,
  message: Pick<Message, 'kind' | 'senderId' | 'forwardedFromName'>,
  userId: string,
): boolean {
  return (
    canPost(chat) &&
    message.senderId === userId &&
    EDITABLE_KINDS.includes(message.kind) &&
    message.forwardedFromName === undefined
  );
}
