import { ApiError, type ReportRequest } from '@messenger/protocol';
import type { ServerContext } from '../../context';
import type { Database } from '../../database/connection';
import { getReportTarget } from './report-targets';
import type { ReportDecision, ReportRow } from './tables';

export const MAX_LISTED_REPORT_COUNT = 100;

export async function createReport(
  context: ServerContext,
  reporterId: string,
  request: ReportRequest,
): Promise<void> {
  const snapshot = await getReportTarget(request.targetType).getSnapshot(
    context,
    reporterId,
    request.targetId,
  );
  if (snapshot.authorId === reporterId) {
    throw new ApiError('validation_failed', `targetId ${request.targetId} belongs to the reporter`);
  }
  await context.database
    .insertInto('reports')
    .values({ ...request, ...snapshot, reporterId, createdAt: context.clock.now() })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export function listOpenReports(database: Database): Promise<Omit<ReportRow, 'decision'>[]> {
  return database
    .selectFrom('reports')
    .select(['id', 'createdAt', 'reason', 'targetType', 'targetId', 'authorId', 'reporterId', 'content'])
    .where('decision', 'is', null)
    .orderBy('createdAt')
    .limit(MAX_LISTED_REPORT_COUNT)
    .execute();
}

/** Returns false if reportId names no open report. */
export async function recordDecision(
  database: Database,
  reportId: string,
  decision: ReportDecision,
): Promise<boolean> {
  const { numUpdatedRows } = await database
    .updateTable('reports')
    .set({ decision })
    .where('id', '=', reportId)
    .where('decision', 'is', null)
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0n;
}
