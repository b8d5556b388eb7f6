import type { Generated } from 'kysely';
import type { ReportReason, ReportTarget } from '../../model/moderation/report';

export interface ModerationTables {
  reports: {
    id: Generated<number>;
    /** Null once the reporter's account is deleted. */
    reporterId: string | null;
    authorId: string;
    targetKind: ReportTarget['kind'];
    targetId: string;
    reason: ReportReason;
    /** The target's text when it was reported. */
    text: string;
    status: 'open' | 'closed' | 'removed';
    createdAt: string;
  };
}
