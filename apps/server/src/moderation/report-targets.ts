import type { ReportTargetType } from '@restaurant-finder/domain';
import { type AliasedRawBuilder, sql } from 'kysely';

export interface ReportTarget {
  type: ReportTargetType;
  id: string;
  venueId: string;
  /** Null for a venue or a photo, which go by the venue's name. */
  title: string | null;
  text: string;
  photoId: string | null;
  isHidden: boolean;
}

/** All reportable content as one relation. PostgreSQL pushes a condition on `id` into each branch. */
export function selectReportTargets(): AliasedRawBuilder<ReportTarget, 'target'> {
  return sql<ReportTarget>`(
    select 'venue' as type, id, id as venue_id, null::text as title, description as text,
      null::uuid as photo_id, status = 'hidden' as is_hidden from venues
    union all select 'photo', id, venue_id, null, '', id, is_hidden from photos
    union all select 'special', id, venue_id, title, details, null, is_hidden from specials
    union all select 'special', id, venue_id, title,
      (select string_agg(day ->> 'dish', ', ') from jsonb_array_elements(days) as day),
      null, is_hidden from recurring_specials
    union all select 'event', id, venue_id, title, description, photo_id, is_hidden from events
  )`.as('target');
}
