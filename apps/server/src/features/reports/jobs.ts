import type { ServerContext } from '../../context';
import type { PeriodicJob } from '../../periodic-jobs';
import { suspendAccount } from '../auth/suspension';
import { getReportTarget } from './report-targets';

/**
 * The operator command has no gateway, so a server node applies its decisions. Every step is idempotent,
 * so the rows need no claim, and a run that is interrupted is repeated.
 */
async function applyDecisions(context: ServerContext): Promise<void> {
  const { database } = context;
  const reports = await database
    .selectFrom('reports')
    .selectAll()
    .where('decision', 'is not', null)
    .execute();
  for (const { id, targetType, targetId, authorId, decision } of reports) {
    if (decision?.suspendsAuthor) await suspendAccount(context, authorId);
    if (decision?.removesContent) await getReportTarget(targetType).removeContent(context, targetId);
    await database.deleteFrom('reports').where('id', '=', id).execute();
  }
}

export const reportJobs: PeriodicJob[] = [{ intervalMs: 2000, runJob: applyDecisions }];
