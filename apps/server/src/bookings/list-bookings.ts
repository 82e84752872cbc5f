import type {
  Booking,
  BookingRole,
  GuestBookingsQuery,
  InboxQuery,
  Page,
  User,
} from '@restaurant-finder/domain';
import { type RawBuilder, sql, type SqlBool } from 'kysely';

import { PAGE_SIZE } from '../api/paging';
import { buildCursorFilter, type SortDirection, toTimePage } from '../api/time-paging';
import { requireOwnedVenue } from '../auth/authorization';
import type { Dependencies } from '../dependencies';
import { buildDateFilter, buildSectionFilter } from './booking-filters';
import { selectBookings, toBooking } from './booking-rows';

/** Selects the ids of one page of the bookings that satisfy `filter`, in index order. */
function selectPageIds(
  filter: RawBuilder<unknown>,
  direction: SortDirection,
  cursor: string | undefined,
): RawBuilder<unknown> {
  return sql`
    select id, starts_at from bookings
    where ${filter} and ${buildCursorFilter('bookings', 'startsAt', direction, cursor)}
    ${buildPageOrder(direction)}`;
}

function buildPageOrder(direction: SortDirection): RawBuilder<unknown> {
  return sql.raw(`order by starts_at ${direction}, id ${direction} limit ${PAGE_SIZE + 1}`);
}

async function loadPage(
  { database, clock }: Dependencies,
  pageIds: RawBuilder<unknown>,
  direction: SortDirection,
  viewerRole: BookingRole,
): Promise<Page<Booking>> {
  const rows = await selectBookings(database)
    .where(sql<SqlBool>`id = any(array(select id from (${pageIds}) page))`)
    .orderBy('startsAt', direction)
    .orderBy('id', direction)
    .execute();
  const now = clock.now();
  return toTimePage(
    rows.map((row) => toBooking(row, viewerRole, now)),
    'startsAt',
  );
}

export function listGuestBookings(
  dependencies: Dependencies,
  user: User,
  { period = 'upcoming', cursor }: GuestBookingsQuery,
): Promise<Page<Booking>> {
  const direction = period === 'upcoming' ? 'asc' : 'desc';
  const filter = sql`user_id = ${user.id} and ${buildSectionFilter(period, dependencies.clock.now())}`;
  return loadPage(dependencies, selectPageIds(filter, direction, cursor), direction, 'guest');
}

export async function listInbox(
  dependencies: Dependencies,
  user: User,
  { section = 'open', venueId, date, cursor }: InboxQuery,
): Promise<Page<Booking>> {
  if (venueId) await requireOwnedVenue(dependencies.database, user, venueId);
  const direction = section === 'done' ? 'desc' : 'asc';
  const filter = sql`bookings.venue_id = owned.venue_id and ${buildSectionFilter(section, dependencies.clock.now())}
    and ${date ? buildDateFilter(date) : sql`true`}`;

  // Reading one page for each venue keeps the work independent of the venues' history.
  const pageIds = sql`
    select id
    from (select id as venue_id from venues where owner_id = ${user.id} and ${venueId ? sql`id = ${venueId}` : sql`true`}) owned,
      lateral (${selectPageIds(filter, direction, cursor)}) candidates
    ${buildPageOrder(direction)}`;
  return loadPage(dependencies, pageIds, direction, 'operator');
}
