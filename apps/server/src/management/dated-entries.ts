import {
  type EventUpsert,
  MAX_DATED_ENTRIES,
  type PeriodIssue,
  type SpecialUpsert,
} from '@restaurant-finder/domain';

import { ApiError } from '../api/api-error';
import { getCreationId } from './creation-id';
import { assertVersionPresent } from './edit-venue';

/**
 * Returns the id under which `input` is stored, and the start of that entry if it exists already.
 * For a new entry, it enforces `MAX_DATED_ENTRIES`.
 */
export function resolveEntry(
  entries: { id: string; startsAt: string }[],
  input: SpecialUpsert | EventUpsert,
): { id: string; savedStart?: Date } {
  assertVersionPresent(input);
  const id = input.id ?? getCreationId(input.venueId, input.idempotencyKey);
  const savedEntry = entries.find((entry) => entry.id === id);
  if (savedEntry) return { id, savedStart: new Date(savedEntry.startsAt) };
  if (input.id) throw new ApiError('NOT_FOUND', `The venue has no current entry ${id}`);
  if (entries.length >= MAX_DATED_ENTRIES) {
    throw new ApiError(
      'CONTENT_LIMIT_REACHED',
      `The venue has ${MAX_DATED_ENTRIES} current entries`,
    );
  }
  return { id };
}

export function assertNoIssue(issue: PeriodIssue | undefined): void {
  if (issue) throw new ApiError(issue.code, `${issue.field} is invalid`, { field: issue.field });
}
