import type { ServerServices } from '../../context';
import type { Transaction } from '../../database/connection';
import type { Gateway } from '../../gateway/gateway-types';
import { getChatRoom, selectUserSockets } from '../../gateway/rooms';
import { type Membership, requireMembership } from './memberships';

/** A transaction on one chat, with the events to emit if it commits. */
export interface ChatChange {
  chatId: string;
  transaction: Transaction;
  now: Date;
  afterCommit: (emitEvents: (gateway: Gateway) => void) => void;
}

export async function runChatChange<Result>(
  { database, gateway, clock }: ServerServices,
  chatId: string,
  operation: (change: ChatChange) => Promise<Result>,
): Promise<Result> {
  const callbacks: ((gateway: Gateway) => void)[] = [];
  const result = await database.transaction().execute((transaction) =>
    operation({
      chatId,
      transaction,
      now: clock.now(),
      afterCommit: (callback) => callbacks.push(callback),
    }),
  );
  for (const callback of callbacks) callback(gateway);
  return result;
}

/** The chat's row lock orders all changes to the chat. It is taken before any lock on its memberships or messages. */
export async function lockChat({ transaction, chatId }: ChatChange): Promise<void> {
  await transaction.selectFrom('chats').select('id').where('id', '=', chatId).forNoKeyUpdate().execute();
}

/** Runs operation under the chat's row lock. Throws not_a_member unless userId is a member. */
export function changeChatAsMember<Result>(
  services: ServerServices,
  chatId: string,
  userId: string,
  operation: (change: ChatChange, membership: Membership) => Promise<Result>,
): Promise<Result> {
  return runChatChange(services, chatId, async (change) => {
    await lockChat(change);
    return operation(change, await requireMembership(change.transaction, chatId, userId));
  });
}

/** Makes the devices of userIds, or of all members, fetch the chat again. */
export function invalidateChat({ chatId, afterCommit }: ChatChange, userIds?: string[]): void {
  afterCommit((gateway) => {
    const sockets = userIds ? selectUserSockets(gateway, userIds) : gateway.to(getChatRoom(chatId));
    sockets.emit('chatChanged', { chatId });
  });
}
