import { ApiError, getMessageId, type StartCallRequest } from '@messenger/protocol';
import { sql } from 'kysely';
import type { ServerContext } from '../../context';
import type { Identity } from '../auth/tokens';
import { changeChatAsMember, type ChatChange } from '../chats/chat-change';
import { createChat } from '../chats/create-chat';
import { assertCanPost } from '../chats/memberships';
import { addMessage } from '../messages/add-message';
import { enqueueCallPush } from '../notifications/enqueue-push';
import { findOpenCall } from './call-queries';
import { closeCall, isRingingFor, summarizeCall } from './call-rules';
import { broadcastCall } from './serialize-call';
import type { CallRow } from './tables';

/** Serializes the calls of one user across chats. Locking in sorted order prevents deadlocks. */
async function lockParties({ transaction }: ChatChange, userIds: string[]): Promise<void> {
  for (const userId of [...userIds].sort()) {
    await sql`select pg_advisory_xact_lock(hashtextextended(${`call:${userId}`}, 0))`.execute(transaction);
  }
}

/** Returns the call that an earlier request with the same clientId created. */
async function findRepeatedCall(
  { transaction, chatId }: ChatChange,
  callId: string,
): Promise<CallRow | undefined> {
  const message = await transaction
    .selectFrom('messages')
    .select('id')
    .where('id', '=', callId)
    .executeTakeFirst();
  if (!message) return undefined;
  return transaction
    .selectFrom('calls')
    .selectAll()
    .where((builder) => builder.and({ id: callId, chatId }))
    .executeTakeFirstOrThrow(
      () => new ApiError('client_id_reused', `message ${callId} is not a call in chat ${chatId}`),
    );
}

function buildRingingCall(
  { chatId, now }: ChatChange,
  id: string,
  caller: Identity,
  calleeId: string,
): CallRow {
  return {
    id,
    chatId,
    callerId: caller.userId,
    calleeId,
    callerSessionId: caller.sessionId,
    calleeSessionId: null,
    state: 'ringing',
    version: 1,
    offer: null,
    answer: null,
    startedAt: now,
    answeredAt: null,
    heartbeatAt: now,
    endedAt: null,
  };
}

/** Creates a call, its message and, if necessary, the direct chat. Returns the callee's call if it rings the caller. */
export async function startCall(
  context: ServerContext,
  caller: Identity,
  { clientId, calleeId }: StartCallRequest,
): Promise<CallRow> {
  const { userId } = caller;
  await context.rateLimiter.consumePoint('callPerUser', userId);
  const chat = await createChat(context, userId, { type: 'direct', memberIds: [calleeId] });
  if (!chat.peer || chat.peer.isDeleted) throw new ApiError('user_not_found', `user ${calleeId} is deleted`);
  const callId = getMessageId(userId, clientId);

  return changeChatAsMember(context, chat.id, userId, async (change, membership) => {
    const { transaction } = change;
    const repeatedCall = await findRepeatedCall(change, callId);
    if (repeatedCall) return repeatedCall;
    await assertCanPost(transaction, membership);

    await lockParties(change, [userId, calleeId]);
    const ownCall = await findOpenCall(transaction, userId);
    if (ownCall?.callerId === calleeId && isRingingFor(ownCall, userId)) return ownCall;
    if (ownCall) throw new ApiError('already_in_call', `user ${userId} is in call ${ownCall.id}`);

    const ringingCall = buildRingingCall(change, callId, caller, calleeId);
    const isCalleeBusy = (await findOpenCall(transaction, calleeId)) !== undefined;
    const call = isCalleeBusy ? closeCall(ringingCall, 'busy', change.now) : ringingCall;
    await addMessage(
      change,
      userId,
      { kind: 'call', text: null, details: { call: summarizeCall(call) } },
      clientId,
    );
    await transaction.insertInto('calls').values(call).execute();
    await enqueueCallPush(change, call);
    broadcastCall(context, change, call);
    return call;
  });
}
