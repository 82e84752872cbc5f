import { oc } from '@orpc/contract';
import { type } from 'arktype';

import { MAX_REASON_LENGTH } from '../schemas/booking';
import {
  ContentReport,
  FeedbackEntry,
  OperatorRequest,
  OperatorRequestInput,
  ReportInput,
} from '../schemas/moderation';
import { Cursor, IdInput, pageOf } from '../schemas/primitives';
import { defineText } from '../schemas/venue-input';

const PageQuery = type({ 'cursor?': Cursor });
const Decision = IdInput.merge({ 'reason?': defineText(0, MAX_REASON_LENGTH) });

/** A rejection needs a `reason`. */
export const RequestDecision = Decision.merge({ status: "'approved' | 'rejected'" });
export type RequestDecision = typeof RequestDecision.infer;

/** `hide` needs a `reason`. */
export const ReportDecision = Decision.merge({ action: "'hide' | 'dismiss' | 'unhide'" });
export type ReportDecision = typeof ReportDecision.infer;

export const ReportsQuery = PageQuery.merge({ status: "'open' | 'hidden'" });
export type ReportsQuery = typeof ReportsQuery.infer;

export const moderationContract = {
  operatorRequests: {
    create: oc.route({ method: 'POST', path: '/operator-requests' }).input(OperatorRequestInput),
    listForCurrentUser: oc
      .route({
        method: 'GET',
        path: '/operator-requests',
        summary: 'List own requests, newest first',
      })
      .output(pageOf(OperatorRequest)),
  },
  reports: {
    create: oc.route({ method: 'POST', path: '/reports' }).input(ReportInput),
  },
  moderation: {
    listOpenRequests: oc
      .route({ method: 'GET', path: '/moderation/operator-requests' })
      .input(PageQuery)
      .output(pageOf(OperatorRequest)),
    decideRequest: oc
      .route({ method: 'POST', path: '/moderation/operator-requests/{id}/decision' })
      .input(RequestDecision),
    listReports: oc
      .route({ method: 'GET', path: '/moderation/reports' })
      .input(ReportsQuery)
      .output(pageOf(ContentReport)),
    decideReport: oc
      .route({ method: 'POST', path: '/moderation/reports/{id}/decision' })
      .input(ReportDecision),
    listFeedback: oc
      .route({ method: 'GET', path: '/moderation/feedback' })
      .input(PageQuery)
      .output(pageOf(FeedbackEntry)),
  },
};
