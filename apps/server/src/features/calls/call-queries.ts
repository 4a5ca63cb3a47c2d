import { ApiError } from '@messenger/protocol';
import type { Database } from '../../database/connection';
import type { CallRow } from './tables';

export type CallLocation = Pick<CallRow, 'id' | 'chatId'>;

/** A user is a party to at most one open call. */
export function findOpenCall(database: Database, userId: string): Promise<CallRow | undefined> {
  return database
    .selectFrom('calls')
    .selectAll()
    .where('endedAt', 'is', null)
    .where((builder) => builder.or({ callerId: userId, calleeId: userId }))
    .executeTakeFirst();
}

/** Throws call_not_found unless userId is the caller or the callee. */
export function locateOwnCall(database: Database, userId: string, callId: string): Promise<CallLocation> {
  return database
    .selectFrom('calls')
    .select(['id', 'chatId'])
    .where('id', '=', callId)
    .where((builder) => builder.or({ callerId: userId, calleeId: userId }))
    .executeTakeFirstOrThrow(() => new ApiError('call_not_found', `user ${userId} has no call ${callId}`));
}
