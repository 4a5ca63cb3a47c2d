import { CALL_HEARTBEAT_TIMEOUT_MS, RING_TIMEOUT_MS } from '@messenger/protocol';
import { sql } from 'kysely';
import type { ServerContext } from '../../context';
import type { PeriodicJob } from '../../periodic-jobs';
import type { CallLocation } from './call-queries';
import { updateCall } from './update-call';

/** updateCall checks each call again under its lock, so nodes that select the same call close it once. */
async function closeDueCalls(context: ServerContext): Promise<void> {
  const now = context.clock.now().getTime();
  const { rows } = await sql<CallLocation>`
    select id, chat_id from calls
    where ended_at is null and (
      (state = 'ringing' and started_at <= ${new Date(now - RING_TIMEOUT_MS)})
      or heartbeat_at <= ${new Date(now - CALL_HEARTBEAT_TIMEOUT_MS)}
      or exists (select from blocks where direct_chat_id = calls.chat_id)
    )
  `.execute(context.database);
  for (const location of rows) await updateCall(context, location);
}

export const callJobs: PeriodicJob[] = [{ intervalMs: 1000, runJob: closeDueCalls }];
