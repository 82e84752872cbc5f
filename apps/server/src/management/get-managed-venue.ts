import type {
  ManagedEvent,
  ManagedOffer,
  ManagedPhoto,
  ManagedSpecial,
  ManagedVenue,
  ManagedVenueSummary,
  User,
} from '@restaurant-finder/domain';
import { sql } from 'kysely';

import { requireOwnedVenue } from '../auth/authorization';
import type { Database } from '../database/connection';
import type { Dependencies } from '../dependencies';
import { selectHiddenReason } from '../moderation/hidden-reason';
import {
  buildUnendedEventFilter,
  formatTimestamp,
  groupBySection,
  PHOTO_JSON,
  selectGalleryPhotos,
  selectMenuItems,
  toJsonArray,
} from '../venues/content-queries';

const SUMMARY_COLUMNS = ['id', 'name', 'areas', 'street', 'town', 'status'] as const;

const PERIOD_COLUMNS = sql`price_cents as "priceCents",
  ${formatTimestamp('starts_at')} as "startsAt", ${formatTimestamp('ends_at')} as "endsAt"`;

/** Reads in one statement, so that `version` matches the content. It does not authorize. */
export async function loadManagedVenue(
  database: Database,
  venueId: string,
  now: Date,
): Promise<ManagedVenue> {
  const { menuItems, ...venue } = await database
    .selectFrom('venues')
    .select(SUMMARY_COLUMNS)
    .select(['version', 'description', 'properties', 'bookingTypes', 'postcode', 'lat', 'lng'])
    .select([
      'phone',
      'website',
      'schedule',
      'instantConfirmation',
      selectHiddenReason('venues').as('hiddenReason'),
      selectMenuItems().as('menuItems'),
      toJsonArray<ManagedPhoto>(sql`
        select id, thumbhash, ${selectHiddenReason('photos')} as "hiddenReason" from photos
        where venue_id = venues.id and sort_order is not null
        order by sort_order`).as('photos'),
      toJsonArray<ManagedOffer>(sql`
        select id, title, price_cents as "priceCents", unit, is_active as "isActive" from offers
        where venue_id = venues.id
        order by sort_order`).as('offers'),
      toJsonArray<ManagedSpecial>(sql`
        select id, title, details, ${PERIOD_COLUMNS}, ${selectHiddenReason('specials')} as "hiddenReason"
        from specials
        where venue_id = venues.id and ends_at > ${now} and recurring_special_id is null
        order by starts_at, id`).as('specials'),
      toJsonArray<ManagedEvent>(sql`
        select id, title, description, ${PERIOD_COLUMNS}, ${selectHiddenReason('events')} as "hiddenReason",
          (select ${PHOTO_JSON} from photos where id = events.photo_id) as photo
        from events
        where venue_id = venues.id and ${buildUnendedEventFilter(now)}
        order by starts_at, id`).as('events'),
    ])
    .where('id', '=', venueId)
    .executeTakeFirstOrThrow();

  const coverPhoto = venue.photos.find((photo) => photo.hiddenReason === null) ?? null;
  return { ...venue, coverPhoto, menu: groupBySection(menuItems) };
}

export async function getManagedVenue(
  { database, clock }: Dependencies,
  user: User,
  venueId: string,
): Promise<ManagedVenue> {
  await requireOwnedVenue(database, user, venueId);
  return loadManagedVenue(database, venueId, clock.now());
}

export async function listManagedVenues(
  { database }: Dependencies,
  user: User,
): Promise<ManagedVenueSummary[]> {
  const rows = await database
    .selectFrom('venues')
    .select(SUMMARY_COLUMNS)
    .select(selectGalleryPhotos().as('photos'))
    .where('ownerId', '=', user.id)
    .orderBy('name')
    .execute();
  return rows.map(({ photos, ...venue }) => ({ ...venue, coverPhoto: photos[0] ?? null }));
}
