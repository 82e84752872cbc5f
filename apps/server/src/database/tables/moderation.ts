import type {
  ReportReason,
  ReportStatus,
  ReportTargetType,
  VenueStatus,
} from '@restaurant-finder/domain';
import type { Generated } from 'kysely';

export interface ModerationTables {
  operatorRequests: {
    id: Generated<string>;
    userId: string;
    /** Set where the request claims an imported venue. */
    venueId: string | null;
    companyName: string;
    proofNote: string;
    status: Generated<'open' | 'approved' | 'rejected'>;
    reason: string | null;
    createdAt: Date;
  };
  reports: {
    id: Generated<string>;
    venueId: string;
    targetType: ReportTargetType;
    targetId: string;
    reason: ReportReason;
    note: Generated<string>;
    /** At most one report of a target is `hidden`, and it holds the moderator's reason. */
    status: Generated<ReportStatus>;
    hiddenReason: string | null;
    /** The status that a hidden venue gets back when a moderator unhides it. */
    previousVenueStatus: VenueStatus | null;
    createdAt: Date;
  };
  moderationActions: {
    id: Generated<string>;
    moderatorId: string | null;
    action: 'approve' | 'reject' | 'hide' | 'dismiss' | 'unhide';
    targetType: ReportTargetType | 'operator_request';
    targetId: string;
    reason: string | null;
    createdAt: Date;
  };
}
