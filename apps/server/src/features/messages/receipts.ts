import type { ReadHorizonEvent, Receipt } from '@messenger/protocol';
import { type RawBuilder, sql } from 'kysely';
import type { ServerContext } from '../../context';
import { getChatRoom, getUserRoom } from '../../gateway/rooms';
import { buildChatReadInsert } from '../notifications/enqueue-push';

// Ticks show the highest receipt among the other members. Once two members have reached a seq, every
// member has seen it, so later receipts are not broadcast and a message costs no event per pair of members.
function isAmongFirstTwo(column: 'last_delivered_seq' | 'last_read_seq'): RawBuilder<boolean> {
  return sql`(${sql.id('memberships', column)} > memberships.joined_seq and not exists (
    select from memberships peers
    where peers.chat_id = memberships.chat_id and ${sql.id('peers', column)} > peers.joined_seq
      and ${sql.id('peers', column)} >= ${sql.id('memberships', column)}
    offset 1
  ))`;
}

/** Raises the receipts of userId, capped at each chat's last_seq. A read message also counts as delivered. */
export async function updateReceipts(
  context: ServerContext,
  userId: string,
  receipts: Receipt[],
): Promise<void> {
  const chatIds = receipts.map((receipt) => receipt.chatId);
  const deliveredSeqs = receipts.map((receipt) => Math.max(receipt.lastDeliveredSeq, receipt.lastReadSeq));
  const readSeqs = receipts.map((receipt) => receipt.lastReadSeq);
  const readChatIds = sql`select id from locked where is_newly_read`;
  const { rows } = await sql<ReadHorizonEvent & { joinedSeq: number; changesTicks: boolean }>`
    with capped as (
      select chats.id, chats.type,
        least(max(receipts.delivered_seq), chats.last_seq) as delivered_seq,
        least(max(receipts.read_seq), chats.last_seq) as read_seq
      from unnest(${chatIds}::uuid[], ${deliveredSeqs}::integer[], ${readSeqs}::integer[])
        as receipts (chat_id, delivered_seq, read_seq)
      join chats on chats.id = receipts.chat_id
      group by chats.id
    ),
    -- Locking in chat_id order prevents a deadlock between two devices of one user.
    locked as (
      select capped.*, last_read_seq < capped.read_seq as is_newly_read
      from capped join memberships on chat_id = capped.id and user_id = ${userId}
      where last_delivered_seq < capped.delivered_seq or last_read_seq < capped.read_seq
      order by chat_id for no key update of memberships
    ),
    queued_pushes as (${buildChatReadInsert(userId, readChatIds, context.clock.now())})
    update memberships set
      last_delivered_seq = greatest(last_delivered_seq, locked.delivered_seq),
      last_read_seq = greatest(last_read_seq, locked.read_seq)
    from locked
    where chat_id = locked.id and user_id = ${userId}
    returning chat_id, user_id, last_delivered_seq, last_read_seq, joined_seq,
      locked.type <> 'channel' and (${isAmongFirstTwo('last_delivered_seq')} or ${isAmongFirstTwo('last_read_seq')})
        as changes_ticks
  `.execute(context.database);

  for (const { joinedSeq, changesTicks, ...event } of rows) {
    context.gateway.to(getUserRoom(userId)).emit('readHorizonUpdated', event);
    if (!changesTicks) continue;
    // lastReadSeq starts at joinedSeq, which does not mean that the member has read the earlier messages.
    const lastReadSeq = event.lastReadSeq > joinedSeq ? event.lastReadSeq : 0;
    context.gateway
      .to(getChatRoom(event.chatId))
      .except(getUserRoom(userId))
      .emit('readHorizonUpdated', { ...event, lastReadSeq });
  }
}
