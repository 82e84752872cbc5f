import type { Database } from '../database/connection';
import { isAnyOf } from '../database/expressions';
import { getVenueHours } from '../venues/venue-hours';
import { listOccurrences } from './occurrences';

const UPSERT_BATCH_SIZE = 2000;

/** Makes `specials` agree with the venues' recurring specials. An occurrence keeps its id. */
export async function materializeOccurrences(
  transaction: Database,
  venueIds: string[],
  now: Date,
): Promise<void> {
  const rules = await transaction
    .selectFrom('recurringSpecials')
    .innerJoin('venues', 'venues.id', 'recurringSpecials.venueId')
    .selectAll('recurringSpecials')
    .select(['venues.schedule', 'venues.state'])
    .where(isAnyOf('venueId', venueIds))
    .execute();
  if (rules.length === 0) return;

  const visibleRules = rules.filter((rule) => !rule.isHidden);
  const occurrences = visibleRules.flatMap((rule) =>
    listOccurrences(rule, getVenueHours(rule, now), now).map((occurrence) => ({
      ...occurrence,
      venueId: rule.venueId,
      recurringSpecialId: rule.id,
    })),
  );

  const currentIds: string[] = [];
  for (let offset = 0; offset < occurrences.length; offset += UPSERT_BATCH_SIZE) {
    const specials = await transaction
      .insertInto('specials')
      .values(occurrences.slice(offset, offset + UPSERT_BATCH_SIZE))
      .onConflict((conflict) =>
        conflict.columns(['recurringSpecialId', 'startsAt']).doUpdateSet((special) => ({
          title: special.ref('excluded.title'),
          details: special.ref('excluded.details'),
          priceCents: special.ref('excluded.priceCents'),
          endsAt: special.ref('excluded.endsAt'),
        })),
      )
      .returning('id')
      .execute();
    currentIds.push(...specials.map((special) => special.id));
  }

  await transaction
    .deleteFrom('specials')
    .where(
      isAnyOf(
        'recurringSpecialId',
        rules.map((rule) => rule.id),
      ),
    )
    .where((special) => special.not(isAnyOf('id', currentIds)))
    .execute();
}
