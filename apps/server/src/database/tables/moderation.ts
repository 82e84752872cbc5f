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
    targetType: 'venue' | 'photo' | 'special' | 'event';
    targetId: string;
    reason: string;
    note: string | null;
    status: Generated<string>;
    createdAt: Date;
  };
  moderationActions: {
    id: Generated<string>;
    moderatorId: string | null;
    action: string;
    targetType: string;
    targetId: string;
    reason: string | null;
    createdAt: Date;
  };
}
