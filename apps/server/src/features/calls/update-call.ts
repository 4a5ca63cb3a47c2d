import type { ServerServices } from '../../context';
import { type ChatChange, lockChat, runChatChange } from '../chats/chat-change';
import { mergeDetails, updateMessage } from '../messages/update-message';
import { enqueueCallPush } from '../notifications/enqueue-push';
import type { CallLocation } from './call-queries';
import { applyBlock, applyTimeouts, summarizeCall } from './call-rules';
import { broadcastCall } from './serialize-call';
import type { CallRow } from './tables';

export type CallTransition = (call: CallRow, now: Date) => CallRow;

function readCall(
  { transaction }: ChatChange,
  callId: string,
): Promise<CallRow & { isMessageDeleted: boolean; blockerId: string | null }> {
  return transaction
    .selectFrom('calls')
    .innerJoin('messages', 'messages.id', 'calls.id')
    .leftJoin('blocks', 'blocks.directChatId', 'calls.chatId')
    .selectAll('calls')
    .select(['messages.isDeleted as isMessageDeleted', 'blocks.blockerId'])
    .where('calls.id', '=', callId)
    .executeTakeFirstOrThrow();
}

/**
 * Under the chat's row lock, applies a due timeout or a block and then transition, so the result does not
 * depend on when the periodic job runs. Updates the call's message and notifies both parties.
 */
export function updateCall(
  services: ServerServices,
  { id, chatId }: CallLocation,
  transition: CallTransition = (call) => call,
): Promise<CallRow> {
  return runChatChange(services, chatId, async (change) => {
    const { transaction, now } = change;
    await lockChat(change);
    const { isMessageDeleted, blockerId, ...stored } = await readCall(change, id);
    const next = transition(blockerId ? applyBlock(stored, now) : applyTimeouts(stored, now), now);
    if (next === stored) return stored;

    const hasNewState = next.state !== stored.state;
    const isVisibleChange = hasNewState || next.offer !== stored.offer || next.answer !== stored.answer;
    const call = isVisibleChange ? { ...next, version: stored.version + 1 } : next;
    await transaction.updateTable('calls').set(call).where('id', '=', id).execute();
    if (isVisibleChange) broadcastCall(services, change, call);
    if (hasNewState && !isMessageDeleted) {
      await enqueueCallPush(change, call);
      await updateMessage(change, id, { details: mergeDetails({ call: summarizeCall(call) }) });
    }
    return call;
  });
}
