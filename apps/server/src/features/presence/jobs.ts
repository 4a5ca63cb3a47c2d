import { sql } from 'kysely';
import type { ServerContext } from '../../context';
import type { PeriodicJob } from '../../periodic-jobs';
import { updatePresences, type UserActivity } from './update-presences';

/** A user goes offline this long after the last connection left, or after its node's last heartbeat. */
export const OFFLINE_DELAY_MS = 30_000;
/** Announcing thousands of users as offline at once would delay every message on this node. */
export const EXPIRY_BATCH_SIZE = 100;

async function recordHeartbeat({ database, clock, presenceTracker }: ServerContext): Promise<void> {
  const node = { id: presenceTracker.nodeId, heartbeatAt: clock.now() };
  const { numUpdatedRows } = await database
    .updateTable('nodes')
    .set({ heartbeatAt: sql`greatest(heartbeat_at, ${node.heartbeatAt})` })
    .where('id', '=', node.id)
    .executeTakeFirstOrThrow();
  if (numUpdatedRows === 0n) {
    await database
      .insertInto('nodes')
      .values(node)
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    presenceTracker.restoreConnections();
  }
  await presenceTracker.flushChanges();
}

function deleteDeadNodes(context: ServerContext, cutoff: Date): Promise<void> {
  return updatePresences(context, async (transaction) => {
    const { rows } = await sql<UserActivity>`
      with dead_nodes as (delete from nodes where heartbeat_at <= ${cutoff} returning id, heartbeat_at)
      delete from connections where node_id = any(array(select id from dead_nodes))
      returning user_id, coalesce(left_at, (select heartbeat_at from dead_nodes where id = node_id)) as seen_at
    `.execute(transaction);
    return rows;
  });
}

/** Deletes up to EXPIRY_BATCH_SIZE connections that left before cutoff, and returns their count. */
async function deleteExpiredConnections(context: ServerContext, cutoff: Date): Promise<number> {
  let deletedCount = 0;
  await updatePresences(context, async (transaction) => {
    const { rows } = await sql<UserActivity>`
      delete from connections where id = any(array(
        select id from connections where left_at <= ${cutoff} order by left_at limit ${EXPIRY_BATCH_SIZE} for update
      ))
      returning user_id, left_at as seen_at
    `.execute(transaction);
    deletedCount = rows.length;
    return rows;
  });
  return deletedCount;
}

async function expireConnections(context: ServerContext): Promise<void> {
  const cutoff = new Date(context.clock.now().getTime() - OFFLINE_DELAY_MS);
  let deletedCount: number;
  do {
    // Without a heartbeat for each batch, other nodes would delete this node's row if the loop outlasted OFFLINE_DELAY_MS.
    await recordHeartbeat(context);
    deletedCount = await deleteExpiredConnections(context, cutoff);
  } while (deletedCount === EXPIRY_BATCH_SIZE);
  await deleteDeadNodes(context, cutoff);
}

export const presenceJobs: PeriodicJob[] = [{ intervalMs: 2000, runJob: expireConnections }];
