import { inspect, parseArgs } from 'node:util';
import { idSchema } from '@messenger/protocol';
import { z } from 'zod';
import { ConfigError } from '../../config';
import type { Database } from '../../database/connection';
import { unsuspendAccount } from '../auth/suspension';
import { listOpenReports, MAX_LISTED_REPORT_COUNT, recordDecision } from './reports';
import type { ReportDecision } from './tables';

const USAGE = `Usage:
  moderate list                  print the ${MAX_LISTED_REPORT_COUNT} oldest open reports
  moderate resolve <report id>   close a report
      --remove-content           also remove the reported content
      --suspend                  also suspend its author
  moderate unsuspend <user id>   let a suspended account sign in again`;

const argumentsSchema = z.object({
  positionals: z.union([
    z.tuple([z.literal('list')]),
    z.tuple([z.literal('resolve'), idSchema]),
    z.tuple([z.literal('unsuspend'), idSchema]),
  ]),
  values: z.strictObject({
    'remove-content': z.boolean().default(false),
    suspend: z.boolean().default(false),
  }),
});

async function formatOpenReports(database: Database): Promise<string> {
  const reports = await listOpenReports(database);
  // inspect escapes control characters, so reported text cannot send escape sequences to the terminal.
  return reports.length === 0 ? 'No open reports.' : reports.map((report) => inspect(report)).join('\n');
}

async function resolveReport(
  database: Database,
  reportId: string,
  decision: ReportDecision,
): Promise<string> {
  const isRecorded = await recordDecision(database, reportId, decision);
  if (!isRecorded) throw new ConfigError(`Report ${reportId} does not exist or is already resolved.`);
  return `Resolved report ${reportId}. A running server applies the decision within a few seconds.`;
}

async function unsuspendUser(database: Database, userId: string): Promise<string> {
  const wasSuspended = await unsuspendAccount(database, userId);
  if (!wasSuspended) throw new ConfigError(`User ${userId} does not exist or is not suspended.`);
  return `User ${userId} can sign in again.`;
}

/** Returns the text to print. Throws a ConfigError for invalid commandArguments. */
export async function runOperatorCommand(database: Database, commandArguments: string[]): Promise<string> {
  const result = argumentsSchema.safeParse(parseArgs({ args: commandArguments, strict: false }));
  if (!result.success) throw new ConfigError(USAGE);
  const { positionals, values } = result.data;
  switch (positionals[0]) {
    case 'list':
      return formatOpenReports(database);
    case 'resolve':
      return resolveReport(database, positionals[1], {
        removesContent: values['remove-content'],
        suspendsAuthor: values.suspend,
      });
    case 'unsuspend':
      return unsuspendUser(database, positionals[1]);
  }
}
