import { type } from 'arktype';

import { Id } from './primitives';
import { Photo } from './venue-content';
import { defineText, MAX_DETAILS_LENGTH, Retryable, Title } from './venue-input';

export const MIN_PROOF_NOTE_LENGTH = 10;

/** With `venueId`, the request claims that imported venue. */
export const OperatorRequestInput = type({
  companyName: Title,
  proofNote: defineText(MIN_PROOF_NOTE_LENGTH, MAX_DETAILS_LENGTH),
  'venueId?': Id,
});
export type OperatorRequestInput = typeof OperatorRequestInput.infer;

export const OperatorRequest = type({
  id: 'string',
  applicantEmail: 'string',
  companyName: 'string',
  proofNote: 'string',
  status: "'open' | 'approved' | 'rejected'",
  reason: 'string | null',
  claimedVenue: type({ id: 'string', name: 'string', town: 'string' }).or('null'),
  createdAt: 'string',
});
export type OperatorRequest = typeof OperatorRequest.infer;

export const ReportTargetType = type("'venue' | 'photo' | 'special' | 'event'");
export type ReportTargetType = typeof ReportTargetType.infer;

export const REPORT_REASONS = [
  'incorrect',
  'closed',
  'offensive',
  'rights',
  'spam',
  'other',
] as const;
export const ReportReason = type.enumerated(...REPORT_REASONS);
export type ReportReason = typeof ReportReason.infer;

export const ReportInput = Retryable.merge({
  targetType: ReportTargetType,
  targetId: Id,
  reason: ReportReason,
  'note?': defineText(0, MAX_DETAILS_LENGTH),
});
export type ReportInput = typeof ReportInput.infer;

/** `restored` follows `hidden` when a moderator unhides the content. */
export const ReportStatus = type("'open' | 'hidden' | 'dismissed' | 'restored'");
export type ReportStatus = typeof ReportStatus.infer;

export const ContentReport = type({
  id: 'string',
  targetType: ReportTargetType,
  venue: { id: 'string', name: 'string', town: 'string' },
  /** The title and the text of the reported venue, special or event. */
  title: 'string',
  text: 'string',
  photo: Photo.or('null'),
  reason: ReportReason,
  note: 'string',
  status: ReportStatus,
  hiddenReason: 'string | null',
  createdAt: 'string',
});
export type ContentReport = typeof ContentReport.infer;

export const FeedbackEntry = type({
  id: 'string',
  text: 'string',
  appVersion: 'string',
  senderEmail: 'string | null',
  createdAt: 'string',
});
export type FeedbackEntry = typeof FeedbackEntry.infer;
