import {
  addDays,
  addMinutes,
  getBerlinDate,
  getBerlinMinute,
  isOpenAtLocalMinute,
  toBerlinInstant,
} from '@restaurant-finder/domain';

import type { Database } from '../../apps/server/src/database/connection';
import { isAnyOf } from '../../apps/server/src/database/expressions';
import type { NewRow } from '../../apps/server/src/database/tables';
import { getDemoId } from './demo-id';
import { getCyclic } from './get-cyclic';
import type { DemoVenue } from './venues';

const MILLISECONDS_PER_HOUR = 3_600_000;

/** A special starts in the first full hour in which the venue is open; some start later today. */
function createSpecials(
  { row, concept, variantIndex }: DemoVenue,
  now: Date,
): NewRow<'specials'>[] {
  const hasLunch = concept.lunches && variantIndex % 2 === 0;
  if (!concept.special || hasLunch || variantIndex % 3 === 2) return [];

  const currentHour = new Date(now.getTime() - (now.getTime() % MILLISECONDS_PER_HOUR));
  const delayHours = variantIndex % 3 === 0 ? 0 : getCyclic([0, 3, 5], concept.hue);
  const hours = { ...row.schedule, state: row.state };
  const startsAt = Array.from({ length: 48 }, (_, offset) =>
    addMinutes(currentHour, (delayHours + offset) * 60),
  ).find((instant) => isOpenAtLocalMinute(hours, getBerlinMinute(instant)));
  if (!startsAt) return [];

  const [title, details, priceCents] = concept.special;
  const endsAt = addMinutes(startsAt, getCyclic([2, 3, 1, 4], concept.hue + variantIndex) * 60);
  return [
    {
      id: getDemoId('special', row.name),
      venueId: row.id,
      title,
      details,
      priceCents,
      startsAt,
      endsAt,
    },
  ];
}

function createEvents(
  { row, concept, variantIndex }: DemoVenue,
  photoIds: Set<string>,
  now: Date,
): NewRow<'events'>[] {
  if (variantIndex % 3 !== 0) return [];
  const photoId = getDemoId('event-photo', row.name);
  return (concept.events ?? []).map(([title, description, priceCents], index) => {
    const date = addDays(
      getBerlinDate(now),
      1 + ((concept.hue + variantIndex * 3 + index * 5) % 12),
    );
    const startsAt = toBerlinInstant({ date, time: getCyclic(['19:00', '20:00', '18:30'], index) });
    return {
      id: getDemoId('event', row.name, index),
      venueId: row.id,
      photoId: index === 0 && photoIds.has(photoId) ? photoId : null,
      title,
      description,
      priceCents,
      startsAt,
      endsAt: priceCents === null ? null : addMinutes(startsAt, 180),
    };
  });
}

/** Moves each demo special and event that has ended to a current date, and keeps its other values. */
export async function renewDatedContent(
  transaction: Database,
  venues: DemoVenue[],
  now: Date,
): Promise<void> {
  const photos = await transaction
    .selectFrom('photos')
    .select('id')
    .where(
      isAnyOf(
        'venueId',
        venues.map(({ row }) => row.id),
      ),
    )
    .execute();
  const photoIds = new Set(photos.map((photo) => photo.id));

  for (const special of venues.flatMap((venue) => createSpecials(venue, now))) {
    const { startsAt, endsAt } = special;
    await transaction
      .insertInto('specials')
      .values(special)
      .onConflict((conflict) =>
        conflict.column('id').doUpdateSet({ startsAt, endsAt }).where('specials.endsAt', '<=', now),
      )
      .execute();
  }
  for (const event of venues.flatMap((venue) => createEvents(venue, photoIds, now))) {
    const { startsAt, endsAt } = event;
    await transaction
      .insertInto('events')
      .values(event)
      .onConflict((conflict) =>
        conflict.column('id').doUpdateSet({ startsAt, endsAt }).where('events.startsAt', '<=', now),
      )
      .execute();
  }
}
