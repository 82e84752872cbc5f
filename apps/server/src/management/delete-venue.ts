import type { User } from '@restaurant-finder/domain';

import { requireOwnedVenue } from '../auth/authorization';
import type { Dependencies } from '../dependencies';
import { deleteVenues } from '../venues/delete-venues';

export function deleteVenue(
  { database, clock }: Dependencies,
  user: User,
  venueId: string,
): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    await requireOwnedVenue(transaction, user, venueId);
    await deleteVenues(transaction, [venueId], clock.now());
  });
}
