import {
  type Chat,
  MAX_BADGE_COUNT,
  type Message,
  type PushToken,
  RING_TIMEOUT_MS,
} from '@messenger/protocol';
import { type RawBuilder, sql } from 'kysely';
import type { ServerServices } from '../../context';
import { buildUnreadCount, selectUnreadMessages } from '../chats/chat-queries';
import { isVisibleToMember, messageRowJson } from '../messages/message-columns';
import { type MessageRow, serializeMessage } from '../messages/message-view';
import { type ClaimedJob, isRemainingMember } from './push-queue';
import { isSessionInBackground } from './push-tokens';
import type { PushJob } from './tables';

/** One device that a job addresses, with the current state from which its push is built. */
export interface Recipient extends Pick<
  PushJob,
  'type' | 'chatId' | 'firstSeq' | 'lastSeq' | 'attemptCount'
> {
  userId: string;
  sessionId: string;
  pushToken: PushToken;
  chatType: Chat['type'];
  chatTitle: string | null;
  isHidden: boolean;
  showsPreviews: boolean;
  /** 0 for a channel: no badge shows its count, which is costly to compute for every subscriber. */
  unreadCount: number;
  badgeCount: number;
  message: Message | null;
  /** The recipient's name for the sender of message. */
  senderName: string | null;
}

const unreadCount = buildUnreadCount(MAX_BADGE_COUNT);

// Equals observeBadgeCount of packages/client. The inner `memberships` and `chats` shadow the outer ones.
const badgeCount = sql<number>`(
  select count(*)::integer from (
    select from memberships
    join chats on chats.id = memberships.chat_id
    cross join lateral ${selectUnreadMessages(MAX_BADGE_COUNT)} unread_messages
    where memberships.user_id = users.id and chats.type <> 'channel' and chats.last_seq > memberships.last_read_seq
      and not memberships.is_muted and not memberships.is_hidden
    limit ${MAX_BADGE_COUNT}
  ) badge_messages
)`;

const senderName = sql<string | null>`(
  select coalesce(
    (select name from contacts where contacts.owner_id = users.id and contacts.user_id = senders.id),
    nullif(senders.display_name, '')
  )
  from users senders where senders.id = newest.sender_id
)`;

const isPushRequired = sql<boolean>`(
  case
    when jobs.type = 'chatRead' then ${unreadCount} = 0
    when jobs.type in ('gameTurn', 'gameReminder') then users.notifies_games
    when newest.message is null then false
    when jobs.type in ('incomingCall', 'missedCall') then true
    when chats.type = 'direct' then users.notifies_direct_chats
    when chats.type = 'group' then users.notifies_groups
    else users.notifies_channels
  end
)`;

function selectNewestMessage(now: Date): RawBuilder<unknown> {
  return sql`
    select ${messageRowJson} as message, messages.sender_id from messages
    where messages.chat_id = jobs.chat_id and messages.seq between jobs.first_seq and jobs.last_seq
      and messages.sender_id <> memberships.user_id and ${isVisibleToMember}
      and (select true from blocks where blocker_id = memberships.user_id and blocked_id = messages.sender_id) is null
      and case jobs.type
        when 'incomingCall' then messages.details #>> '{call,state}' = 'ringing'
          and messages.created_at > ${new Date(now.getTime() - RING_TIMEOUT_MS)}
        when 'missedCall' then messages.seq > memberships.last_read_seq
        else messages.seq > memberships.last_read_seq and messages.kind not in ('system', 'call')
      end
    order by messages.seq desc limit 1`;
}

/** Returns the devices to notify in the current page of each job. Every attempt applies the rules again. */
export async function listRecipients(
  { database, clock }: ServerServices,
  jobs: ClaimedJob[],
): Promise<Recipient[]> {
  const { rows } = await sql<Omit<Recipient, 'message'> & { message: MessageRow | null }>`
    select jobs.type, jobs.chat_id, jobs.first_seq, jobs.last_seq, jobs.attempt_count,
      memberships.user_id, memberships.is_hidden, memberships.session_id, memberships.push_token,
      chats.type as chat_type, chats.title as chat_title, users.shows_previews, newest.message,
      ${senderName} as sender_name, ${badgeCount} as badge_count,
      case when chats.type = 'channel' then 0 else ${unreadCount} end as unread_count
    from unnest(${jobs.map((job) => job.id)}::uuid[], ${jobs.map((job) => job.pageEndUserId)}::uuid[])
      as pages (job_id, end_user_id)
    join push_jobs jobs on jobs.id = pages.job_id
    join chats on chats.id = jobs.chat_id and not chats.is_deleted
    -- "offset 0" keeps the subquery an index range per job, however large the chat is.
    cross join lateral (
      select memberships.*, sessions.id as session_id,
        json_build_object('type', push_tokens.type, 'token', push_tokens.token) as push_token
      from memberships
      join sessions on sessions.user_id = memberships.user_id
      join push_tokens on push_tokens.session_id = sessions.id
      where ${isRemainingMember}
        and memberships.user_id <= coalesce(pages.end_user_id, 'ffffffff-ffff-ffff-ffff-ffffffffffff')
        and push_tokens.type in ('fcm', case jobs.type when 'incomingCall' then 'apnsVoip' else 'apns' end)
        and (jobs.session_id is null or sessions.id = jobs.session_id)
        and not memberships.is_muted and ${isSessionInBackground}
      offset 0
    ) memberships
    join users on users.id = memberships.user_id
    left join lateral (${selectNewestMessage(clock.now())}) newest on true
    where ${isPushRequired}
  `.execute(database);
  return rows.map((row) => ({ ...row, message: row.message && serializeMessage(row.message) }));
}
