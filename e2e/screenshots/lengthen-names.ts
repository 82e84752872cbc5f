import { sql } from 'kysely';

import { refreshListings } from '../../apps/server/src/listings/refresh-listings';
import type { DemoServer } from '../support/demo-server';

const VENUE_SUFFIX = ' – Traditionsgaststätte und Weinhandlung am Schlossberg';
const DISH_SUFFIX = ' mit hausgemachten Kartoffelklößen und Preiselbeerrahm';
const PERSON_SUFFIX = ' Müller-Lüdenscheidt von Hohenschwangau';
const MAX_ORIGINAL_LENGTH = 30;

const SUFFIXES = {
  'venues.name': VENUE_SUFFIX,
  'bookings.contact_name': PERSON_SUFFIX,
  'users.display_name': PERSON_SUFFIX,
  'menu_items.name': DISH_SUFFIX,
  'specials.title': DISH_SUFFIX,
  'recurring_specials.title': ' nach Art des Hauses mit wechselnden Tagesgerichten',
  'offers.title': ' einschließlich Begrüßungsgetränk und Tiefgaragenstellplatz',
  'events.title': ' mit Live-Musik und anschließender Jahrgangsverkostung',
};

/** Appends to every name, so that a scenario still finds its controls by the original text. */
export async function lengthenNames({ database, dependencies }: DemoServer): Promise<void> {
  for (const [path, suffix] of Object.entries(SUFFIXES)) {
    const [table, column] = path.split('.').map((name) => sql.id(name));
    await sql`
      update ${table} set ${column} = ${column} || ${suffix}
      where length(${column}) between 1 and ${MAX_ORIGINAL_LENGTH}`.execute(database);
  }
  await sql`
    update bookings set venue_snapshot = jsonb_set(venue_snapshot, '{name}', to_jsonb(venues.name))
    from venues where venues.id = venue_id`.execute(database);
  const venues = await database.selectFrom('venues').select('id').execute();
  await refreshListings(
    database,
    venues.map(({ id }) => id),
    dependencies.clock.now(),
  );
}
