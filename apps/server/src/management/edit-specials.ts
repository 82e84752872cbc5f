import {
  type ContentId,
  findSpecialPeriodIssue,
  type ManagedVenue,
  type SpecialUpsert,
  type User,
} from '@restaurant-finder/domain';

import type { Dependencies } from '../dependencies';
import { assertNoIssue, resolveEntry } from './dated-entries';
import { editVenue } from './edit-venue';
import { loadManagedVenue } from './get-managed-venue';

export function upsertSpecial(
  dependencies: Dependencies,
  user: User,
  input: SpecialUpsert,
): Promise<ManagedVenue> {
  const { venueId, title, details, priceCents } = input;
  const period = { startsAt: new Date(input.startsAt), endsAt: new Date(input.endsAt) };
  return editVenue(dependencies, user, input, async (transaction, _venue, now) => {
    const { specials } = await loadManagedVenue(transaction, venueId, now);
    const { id, savedStart } = resolveEntry(specials, input);
    assertNoIssue(findSpecialPeriodIssue(period, now, savedStart));

    const columns = { ...period, title, details, priceCents };
    await transaction
      .insertInto('specials')
      .values({ ...columns, id, venueId })
      .onConflict((conflict) => conflict.column('id').doUpdateSet(columns))
      .execute();
  });
}

export function deleteSpecial(
  dependencies: Dependencies,
  user: User,
  { venueId, id }: ContentId,
): Promise<ManagedVenue> {
  return editVenue(dependencies, user, { venueId }, (transaction) =>
    transaction
      .deleteFrom('specials')
      .where('id', '=', id)
      .where('venueId', '=', venueId)
      .where('recurringSpecialId', 'is', null)
      .execute(),
  );
}
