import {
  type InstantConfirmation,
  type MenuItem,
  type OpeningSchedule,
  UNKNOWN_SCHEDULE,
} from '@restaurant-finder/domain';

import type { NewRow, Row } from '../../src/database/tables';
import { refreshListings } from '../../src/listings/refresh-listings';
import type { FactoryContext } from './user-factories';
import { buildWeeklyHours, HEIDELBERG } from './venue-values';

export interface VenueValues extends Partial<
  Omit<NewRow<'venues'>, 'schedule' | 'instantConfirmation'>
> {
  schedule?: Partial<OpeningSchedule>;
  instantConfirmation?: InstantConfirmation;
}

function refreshListing(server: FactoryContext, venueId: string): Promise<void> {
  return refreshListings(server.database, [venueId], server.dependencies.clock.now());
}

/** Defaults to a published restaurant at `HEIDELBERG`, open daily from 11:00 to 23:00. */
export async function createVenue(
  server: FactoryContext,
  values: VenueValues = {},
): Promise<Row<'venues'>> {
  const { schedule, instantConfirmation, ...columns } = values;
  const now = server.dependencies.clock.now();
  const venue = await server.database
    .insertInto('venues')
    .values({
      ...HEIDELBERG,
      status: 'published',
      name: 'Zur Alten Kelter',
      areas: ['restaurant'],
      street: 'Kelterweg 4',
      postcode: '69117',
      town: 'Heidelberg',
      state: 'BW',
      phone: '+49 30 23125000',
      bookingTypes: values.ownerId ? ['table', 'lodging', 'catering', 'event_room'] : [],
      schedule: JSON.stringify({
        ...UNKNOWN_SCHEDULE,
        weekly: buildWeeklyHours('11:00', '23:00'),
        ...schedule,
      }),
      instantConfirmation: instantConfirmation ? JSON.stringify(instantConfirmation) : null,
      createdAt: now,
      updatedAt: now,
      ...columns,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
  await refreshListing(server, venue.id);
  return venue;
}

export function createVenues(
  server: FactoryContext,
  valuesList: VenueValues[],
): Promise<Row<'venues'>[]> {
  return Promise.all(valuesList.map((values) => createVenue(server, values)));
}

export type MenuItemValues = Partial<MenuItem> & {
  name: string;
  section?: string;
  priceCents?: number;
};

export async function createMenu(
  server: FactoryContext,
  venueId: string,
  items: MenuItemValues[],
): Promise<void> {
  const rows = items.map(
    ({ priceCents = 1250, variants = [{ label: null, priceCents }], ...item }, sortOrder) => ({
      section: 'Hauptgerichte',
      ...item,
      variants: JSON.stringify(variants),
      venueId,
      sortOrder,
    }),
  );
  await server.database.insertInto('menuItems').values(rows).execute();
  await refreshListing(server, venueId);
}

export async function createOffer(
  server: FactoryContext,
  venueId: string,
  values: Partial<NewRow<'offers'>> = {},
): Promise<Row<'offers'>> {
  const updatedAt = server.dependencies.clock.now();
  const offer = await server.database
    .insertInto('offers')
    .values({ venueId, title: 'Doppelzimmer', priceCents: 9800, updatedAt, ...values })
    .returningAll()
    .executeTakeFirstOrThrow();
  await refreshListing(server, venueId);
  return offer;
}

/** Defaults to 12:00–14:00 on the day of `TEST_START_TIME`. */
export async function createSpecial(
  server: FactoryContext,
  venueId: string,
  values: Partial<NewRow<'specials'>> = {},
): Promise<Row<'specials'>> {
  const special = await server.database
    .insertInto('specials')
    .values({
      venueId,
      title: 'Mittagstisch',
      priceCents: 1190,
      startsAt: new Date('2027-01-14T12:00+01:00'),
      endsAt: new Date('2027-01-14T14:00+01:00'),
      ...values,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
  await refreshListing(server, venueId);
  return special;
}

/** Defaults to 20:00 on the Saturday after `TEST_START_TIME`. */
export async function createEvent(
  server: FactoryContext,
  venueId: string,
  values: Partial<NewRow<'events'>> = {},
): Promise<Row<'events'>> {
  const event = await server.database
    .insertInto('events')
    .values({
      venueId,
      title: 'Weinprobe',
      startsAt: new Date('2027-01-16T20:00+01:00'),
      ...values,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
  await refreshListing(server, venueId);
  return event;
}

/** Creates the row of a gallery photo, without its files. */
export async function createPhoto(
  server: FactoryContext,
  venueId: string,
  values: Partial<NewRow<'photos'>> = {},
): Promise<Row<'photos'>> {
  const photo = await server.database
    .insertInto('photos')
    .values({ venueId, thumbhash: 'HBkSHYSIeHiPiHh8eJd4eTN0EEQG', sortOrder: 0, ...values })
    .returningAll()
    .executeTakeFirstOrThrow();
  await refreshListing(server, venueId);
  return photo;
}
