import type { ReportReason, ReportTargetType } from '@messenger/protocol';
import type { Generated, Selectable } from 'kysely';

export interface ReportDecision {
  removesContent: boolean;
  suspendsAuthor: boolean;
}

export interface ReportTables {
  reports: {
    id: Generated<string>;
    reporterId: string;
    targetType: ReportTargetType;
    targetId: string;
    /** The reported user, or the author of the reported content. */
    authorId: string;
    reason: ReportReason;
    /** A copy from the time of the report, which a later edit or deletion does not change. */
    content: object;
    /** null while the report is open. The row is deleted once its decision is applied. */
    decision: ReportDecision | null;
    createdAt: Date;
  };
}

export type ReportRow = Selectable<ReportTables['reports']>;
