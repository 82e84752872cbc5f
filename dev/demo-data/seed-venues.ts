import { readFile } from 'node:fs/promises';
import {
  addDays,
  getBerlinDate,
  type HoursException,
  type MenuSectionInput,
} from '@restaurant-finder/domain';

import type { Database } from '../../apps/server/src/database/connection';
import { insertRows } from '../../apps/server/src/database/insert-rows';
import { insertMenu } from '../../apps/server/src/management/insert-menu';
import { parseMenu } from '../../apps/server/src/menu-import/parse-menu';
import { getDemoId } from './demo-id';
import { getUserId, type UserIds } from './seed-accounts';
import { DEMO_VENUES, type DemoVenue } from './venues';

/** Each further venue of a concept charges this much more for each menu item. */
const PRICE_STEP_CENTS = 20;

async function loadMenu({ concept, variantIndex }: DemoVenue): Promise<MenuSectionInput[]> {
  if (!concept.menu) return [];
  const text = await readFile(new URL(`menus/${concept.menu}.csv`, import.meta.url), 'utf8');
  const { sections, errors } = parseMenu(text, 'Speisekarte');
  if (errors.length > 0) throw new Error(`${concept.menu}.csv: ${JSON.stringify(errors)}`);
  for (const variant of sections
    .flatMap(({ items }) => items)
    .flatMap(({ variants }) => variants)) {
    variant.priceCents += (variantIndex % 4) * PRICE_STEP_CENTS;
  }
  return sections;
}

function createExceptions({ row, variantIndex }: DemoVenue, now: Date): HoursException[] {
  if (variantIndex % 4 !== 0 || !row.bookingTypes.includes('table')) return [];
  const getDate = (dayOffset: number): string => addDays(getBerlinDate(now), dayOffset);
  return [
    {
      startDate: getDate(13),
      endDate: getDate(13),
      intervals: [{ opens: '11:30', closes: '15:00' }],
    },
    { startDate: getDate(32), endDate: getDate(45), intervals: [] },
  ];
}

export async function seedVenues(
  transaction: Database,
  userIds: UserIds,
  now: Date,
): Promise<void> {
  await insertRows(
    transaction,
    'venues',
    DEMO_VENUES.map((venue) => ({
      ...venue.row,
      ownerId: venue.row.ownerId && getUserId(userIds, venue.row.ownerId),
      schedule: { ...venue.row.schedule, exceptions: createExceptions(venue, now) },
      createdAt: now,
      updatedAt: now,
    })),
  );
  await insertRows(
    transaction,
    'offers',
    DEMO_VENUES.flatMap(({ row, concept }) =>
      concept.offers.map(([title, priceCents, unit = null], sortOrder) => ({
        venueId: row.id,
        title,
        priceCents,
        unit,
        sortOrder,
        updatedAt: now,
      })),
    ),
  );
  await insertRows(
    transaction,
    'recurringSpecials',
    DEMO_VENUES.filter(
      ({ concept, variantIndex }) => concept.lunches && variantIndex % 2 === 0,
    ).map(({ row, concept }) => ({
      id: getDemoId('lunch', row.name),
      venueId: row.id,
      title: 'Mittagstisch',
      startTime: '12:00',
      endTime: '14:00',
      days: concept.lunches?.map(([dish, priceCents], weekday) => ({ weekday, dish, priceCents })),
    })),
  );
  for (const venue of DEMO_VENUES)
    await insertMenu(transaction, venue.row.id, await loadMenu(venue));
}
