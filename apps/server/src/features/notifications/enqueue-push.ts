import { isCallMissed, type Message } from '@messenger/protocol';
import { type RawBuilder, sql } from 'kysely';
import type { CallRow } from '../calls/tables';
import type { ChatChange } from '../chats/chat-change';
import { isSessionInBackground } from './push-tokens';

/** Reads within this delay share one silent push, because iOS allows few of them. */
export const CHAT_READ_DELAY_MS = 5000;

/** The caller holds the chat's row lock. insertMessages does the same within its own statement. */
export async function enqueueMessagePush(
  { transaction }: ChatChange,
  { chatId, seq, kind }: Message,
): Promise<void> {
  if (kind === 'system' || kind === 'call') return;
  await transaction
    .insertInto('unpushedChats')
    .values({ chatId, firstSeq: seq })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/** Queues the callee's push for the state that call has just entered, if that state has one. */
export async function enqueueCallPush(
  { transaction, chatId, now }: ChatChange,
  call: CallRow,
): Promise<void> {
  if (call.state !== 'ringing' && !isCallMissed(call)) return;
  const type = call.state === 'ringing' ? 'incomingCall' : 'missedCall';
  const seq = transaction.selectFrom('messages').select('seq').where('id', '=', call.id);
  await transaction
    .insertInto('pushJobs')
    .values({ type, chatId, userId: call.calleeId, firstSeq: seq, lastSeq: seq, dueAt: now })
    .execute();
}

/** Returns a statement that queues a silent push for each of chatIds, if userId has a device to receive it. */
export function buildChatReadInsert(
  userId: string,
  chatIds: RawBuilder<unknown>,
  now: Date,
): RawBuilder<unknown> {
  return sql`
    insert into push_jobs (type, chat_id, user_id, due_at)
    select 'chatRead', read_chats.id, ${userId}, ${new Date(now.getTime() + CHAT_READ_DELAY_MS)}
    from (${chatIds}) read_chats (id)
    where exists (
      select from sessions join push_tokens on push_tokens.session_id = sessions.id
      where sessions.user_id = ${userId} and ${isSessionInBackground}
    )
    on conflict do nothing`;
}
