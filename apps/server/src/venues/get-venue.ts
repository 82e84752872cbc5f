import {
  getBerlinDate,
  type MenuItem,
  type User,
  type VenueDetail,
} from '@restaurant-finder/domain';
import { sql } from 'kysely';

import { ApiError } from '../api/api-error';
import { canViewUnpublished } from '../auth/authorization';
import { executePrepared } from '../database/prepared-statement';
import type { Row } from '../database/tables';
import type { Dependencies } from '../dependencies';
import {
  groupBySection,
  selectActiveOffers,
  selectBlockedDates,
  selectGalleryPhotos,
  selectMenuItems,
  selectUpcomingEvents,
  selectVisibleSpecials,
} from './content-queries';
import { getVenueHours } from './venue-hours';

type DetailRow = Omit<VenueDetail, 'hours' | 'coverPhoto' | 'menu' | 'updatedAt'> &
  Pick<Row<'venues'>, 'ownerId' | 'schedule' | 'state' | 'updatedAt'> & {
    menuItems: (MenuItem & { section: string })[];
  };

/** Only its owner and moderators can get an unpublished venue; they see what guests would. */
export async function getVenue(
  dependencies: Dependencies,
  user: User | undefined,
  venueId: string,
): Promise<VenueDetail> {
  const now = dependencies.clock.now();
  const [row] = await executePrepared(
    dependencies,
    sql<DetailRow>`
      select id, status, name, areas, description, street, postcode, town, state, lat, lng, phone,
        website, properties, schedule,
        owner_id as "ownerId",
        booking_types as "bookingTypes",
        updated_at as "updatedAt",
        instant_confirmation is not null as "hasInstantConfirmation",
        osm_id is not null as "isImported",
        owner_id is null as "isClaimable",
        ${selectBlockedDates(getBerlinDate(now))} as "blockedDates",
        ${selectGalleryPhotos()} as photos,
        ${selectActiveOffers()} as offers,
        ${selectMenuItems()} as "menuItems",
        ${selectVisibleSpecials(now)} as specials,
        ${selectUpcomingEvents(now)} as events
      from venues where id = ${venueId}`,
  );
  if (!row || !(row.status === 'published' || canViewUnpublished(user, row.ownerId))) {
    throw new ApiError('NOT_FOUND', `Venue ${venueId} does not exist`);
  }

  const { ownerId: _ownerId, schedule, state, menuItems, updatedAt, ...venue } = row;
  return {
    ...venue,
    hours: getVenueHours({ schedule, state }, now),
    coverPhoto: venue.photos[0] ?? null,
    menu: groupBySection(menuItems),
    updatedAt: updatedAt.toISOString(),
  };
}
