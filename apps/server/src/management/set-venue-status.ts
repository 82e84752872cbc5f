import { listUnmetRequirements, type ManagedVenue, type User } from '@restaurant-finder/domain';

import { ApiError } from '../api/api-error';
import type { Row } from '../database/tables';
import type { Dependencies } from '../dependencies';
import { editVenue } from './edit-venue';

function assertPublishable(venue: Row<'venues'>, user: User): void {
  const requirements = listUnmetRequirements(venue, user.role);
  if (requirements.includes('verification')) {
    throw new ApiError('OPERATOR_NOT_VERIFIED', 'Only a verified operator can publish a venue');
  }
  if (requirements.length > 0) {
    throw new ApiError('VENUE_INCOMPLETE', `The venue lacks: ${requirements.join(', ')}`, {
      requirements,
    });
  }
}

export function setVenueStatus(
  dependencies: Dependencies,
  user: User,
  { id, status }: { id: string; status: 'draft' | 'published' },
): Promise<ManagedVenue> {
  return editVenue(dependencies, user, { venueId: id }, (transaction, venue) => {
    if (venue.status === 'hidden') {
      throw new ApiError('CONTENT_HIDDEN', `Venue ${id} was hidden by a moderator`);
    }
    if (status === 'published') assertPublishable(venue, user);
    return transaction.updateTable('venues').set({ status }).where('id', '=', id).execute();
  });
}
