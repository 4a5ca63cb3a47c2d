import type { ServerContext } from '../../context';
import type { PeriodicJob } from '../../periodic-jobs';

async function purgeDeletedChats({ database }: ServerContext): Promise<void> {
  const deletedChats = database
    .selectFrom('chats')
    .select('id')
    .where('isDeleted', '=', true)
    .limit(100)
    .forUpdate()
    .skipLocked();
  await database.deleteFrom('chats').where('id', 'in', deletedChats).execute();
}

export const chatJobs: PeriodicJob[] = [{ intervalMs: 60_000, runJob: purgeDeletedChats }];
