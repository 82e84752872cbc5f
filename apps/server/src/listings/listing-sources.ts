import type { MenuItem, Offer, Photo, Special } from '@restaurant-finder/domain';
import { sql } from 'kysely';

import type { Database } from '../database/connection';
import { isAnyOf } from '../database/expressions';
import type { Row } from '../database/tables';
import {
  selectActiveOffers,
  selectGalleryPhotos,
  selectMenuItems,
  selectVisibleSpecials,
} from '../venues/content-queries';

export interface ListingSource extends Row<'venues'> {
  photos: Photo[];
  menuItems: (MenuItem & { section: string })[];
  offers: Offer[];
  specials: Special[];
  hasRecurringSpecials: boolean;
}

/** Loads the published venues among `venueIds`, with their visible content. */
export function loadListingSources(
  database: Database,
  venueIds: string[],
  now: Date,
): Promise<ListingSource[]> {
  return database
    .selectFrom('venues')
    .selectAll()
    .select([
      selectGalleryPhotos().as('photos'),
      selectMenuItems().as('menuItems'),
      selectActiveOffers().as('offers'),
      selectVisibleSpecials(now).as('specials'),
      sql<boolean>`exists (select from recurring_specials where venue_id = venues.id)`.as(
        'hasRecurringSpecials',
      ),
    ])
    .where(isAnyOf('id', venueIds))
    .where('status', '=', 'published')
    .execute();
}
