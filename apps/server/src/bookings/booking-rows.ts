import {
  type Booking,
  type BookingRole,
  getEffectiveStatus,
  type Photo,
} from '@restaurant-finder/domain';
import { type SelectQueryBuilder, sql } from 'kysely';

import type { Database } from '../database/connection';
import type { Row, Tables } from '../database/tables';

export interface BookingRow extends Row<'bookings'> {
  /** The owner of the venue; null after its deletion. */
  operatorId: string | null;
  coverPhoto: Photo | null;
}

export function selectBookings(
  database: Database,
): SelectQueryBuilder<Tables, 'bookings', BookingRow> {
  return database
    .selectFrom('bookings')
    .selectAll('bookings')
    .select([
      sql<string | null>`(select owner_id from venues where id = bookings.venue_id)`.as(
        'operatorId',
      ),
      sql<Photo | null>`(select summary -> 'coverPhoto' from venue_listings where id = bookings.venue_id)`.as(
        'coverPhoto',
      ),
    ]);
}

export function toBooking(row: BookingRow, viewerRole: BookingRole, now: Date): Booking {
  const status = getEffectiveStatus(row, now);
  const startsAt = row.startsAt.toISOString();
  return {
    id: row.id,
    venue: { ...row.venueSnapshot, id: row.venueId, coverPhoto: row.coverPhoto },
    type: row.type,
    date: row.date,
    endDate: row.endDate,
    time: row.time,
    endTime: row.endTime,
    startsAt,
    endsAt: row.endsAt.toISOString(),
    partySize: row.partySize,
    rooms: row.rooms,
    note: row.note,
    contactName: row.contactName,
    contactPhone: row.contactPhone,
    status,
    reason: row.reason,
    history:
      status === row.status
        ? row.history
        : [...row.history, { status, actor: 'system', changedAt: startsAt }],
    viewerRole,
    createdAt: row.createdAt.toISOString(),
  };
}
