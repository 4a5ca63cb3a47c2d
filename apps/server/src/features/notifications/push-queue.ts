import { type Insertable, sql } from 'kysely';
import type { ServerServices } from '../../context';
import type { Database } from '../../database/connection';
import { isSessionInBackground } from './push-tokens';
import type { NotificationTables, PushJob } from './tables';

export const MEMBER_PAGE_SIZE = 500;
export const MAX_PUSH_ATTEMPT_COUNT = 12;
export const JOB_LEASE_MS = 120_000;
const CALL_JOB_LEASE_MS = 15_000;
const JOB_BATCH_SIZE = 20;
const CHAT_BATCH_SIZE = 2000;

/** Calls have their own queue, so that they never wait for a channel's pages. */
export type PushQueueName = 'calls' | 'notifications';

export interface ClaimedJob extends PushJob {
  /** The last member of the current page, or null if the page is not full. */
  pageEndUserId: string | null;
}

export type NewPushJob = Insertable<NotificationTables['pushJobs']>;

/** Selects the rows of `memberships` that the current row of `jobs` has yet to address, as an index range. */
export const isRemainingMember = sql<boolean>`(
  memberships.chat_id = jobs.chat_id
  and memberships.user_id > coalesce(jobs.after_user_id, '00000000-0000-0000-0000-000000000000')
  and memberships.user_id >= coalesce(jobs.user_id, '00000000-0000-0000-0000-000000000000')
  and memberships.user_id <= coalesce(jobs.user_id, 'ffffffff-ffff-ffff-ffff-ffffffffffff')
)`;

/** False for a direct chat in which no device can receive a push, as when both members have the app open. */
const mayNeedPush = sql<boolean>`(
  chats.type <> 'direct' or (
    select true from memberships
    join sessions on sessions.user_id = memberships.user_id
    join push_tokens on push_tokens.session_id = sessions.id
    where memberships.chat_id = chats.id and ${isSessionInBackground} limit 1
  ) is true
)`;

/**
 * Replaces rows of unpushed_chats with jobs. The chat's lock, held for this statement only, excludes a send in
 * progress: each message is either within last_seq, or finds the row deleted and inserts a new one.
 */
export async function createMessageJobs({ database, clock }: ServerServices): Promise<void> {
  await sql`
    with locked as (
      select unpushed_chats.chat_id, chat.last_seq, chat.may_need_push
      from unpushed_chats
      left join lateral (
        select last_seq, ${mayNeedPush} as may_need_push
        from chats where chats.id = unpushed_chats.chat_id for share skip locked
      ) chat on true
      where chat.last_seq is not null or (select true from chats where chats.id = unpushed_chats.chat_id) is null
      limit ${CHAT_BATCH_SIZE} for update of unpushed_chats skip locked
    ),
    deleted as (
      delete from unpushed_chats using locked where unpushed_chats.chat_id = locked.chat_id
      returning locked.chat_id, first_seq, last_seq, may_need_push
    )
    insert into push_jobs (type, chat_id, first_seq, last_seq, due_at)
    select 'messages', chat_id, first_seq, last_seq, ${clock.now()} from deleted where may_need_push
  `.execute(database);
}

/** Leases due jobs to this node. If it crashes, they are due again when the lease ends. */
export async function claimJobs(
  { database, clock }: ServerServices,
  queueName: PushQueueName,
): Promise<ClaimedJob[]> {
  const now = clock.now();
  const leaseMs = queueName === 'calls' ? CALL_JOB_LEASE_MS : JOB_LEASE_MS;
  const isInQueue = queueName === 'calls' ? sql`type = 'incomingCall'` : sql`type <> 'incomingCall'`;
  const { rows } = await sql<ClaimedJob>`
    update push_jobs jobs set due_at = ${new Date(now.getTime() + leaseMs)}, attempt_count = attempt_count + 1
    where id = any(array(
      select id from push_jobs where due_at <= ${now} and ${isInQueue}
      order by due_at limit ${JOB_BATCH_SIZE} for update skip locked
    ))
    returning jobs.*, (
      select memberships.user_id from memberships where ${isRemainingMember}
      order by memberships.user_id offset ${MEMBER_PAGE_SIZE - 1} limit 1
    ) as page_end_user_id
  `.execute(database);
  return rows;
}

/** Returns 2, 4, 8… seconds for attemptCount 1, 2, 3… */
export function getPushRetryDelayMs(attemptCount: number): number {
  return 2 ** attemptCount * 1000;
}

export async function insertJobs(database: Database, jobs: NewPushJob[]): Promise<void> {
  if (jobs.length > 0) await database.insertInto('pushJobs').values(jobs).execute();
}

/** Deletes each job, or queues its next page behind the jobs that are already due. */
export async function completePages({ database, clock }: ServerServices, jobs: ClaimedJob[]): Promise<void> {
  const finishedJobIds = jobs.filter((job) => job.pageEndUserId === null).map((job) => job.id);
  await sql`delete from push_jobs where id = any(${finishedJobIds})`.execute(database);
  for (const { id, pageEndUserId } of jobs.filter((job) => job.pageEndUserId !== null)) {
    await database
      .updateTable('pushJobs')
      .set({ afterUserId: pageEndUserId, attemptCount: 0, dueAt: clock.now() })
      .where('id', '=', id)
      .execute();
  }
}
