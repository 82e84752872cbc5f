import type {
  BookingType,
  ManagedVenue,
  MenuSectionInput,
  OfferInput,
  OpeningSchedule,
  User,
  VenueEdit,
} from '@restaurant-finder/domain';

import { insertRows } from '../database/insert-rows';
import type { Dependencies } from '../dependencies';
import { editVenue } from './edit-venue';
import { insertMenu } from './insert-menu';

export function replaceSchedule(
  dependencies: Dependencies,
  user: User,
  edit: VenueEdit & { schedule: OpeningSchedule },
): Promise<ManagedVenue> {
  const { weekly, holiday, exceptions } = edit.schedule;
  return editVenue(dependencies, user, edit, (transaction) =>
    transaction
      .updateTable('venues')
      .set({ schedule: JSON.stringify({ weekly, holiday, exceptions }) })
      .where('id', '=', edit.venueId)
      .execute(),
  );
}

export function replaceBookingTypes(
  dependencies: Dependencies,
  user: User,
  edit: VenueEdit & { bookingTypes: BookingType[] },
): Promise<ManagedVenue> {
  const { venueId, bookingTypes } = edit;
  return editVenue(dependencies, user, edit, (transaction) =>
    transaction.updateTable('venues').set({ bookingTypes }).where('id', '=', venueId).execute(),
  );
}

export function replaceOffers(
  dependencies: Dependencies,
  user: User,
  edit: VenueEdit & { offers: OfferInput[] },
): Promise<ManagedVenue> {
  const { venueId, offers } = edit;
  return editVenue(dependencies, user, edit, async (transaction, _venue, now) => {
    await transaction.deleteFrom('offers').where('venueId', '=', venueId).execute();
    await insertRows(
      transaction,
      'offers',
      offers.map(({ title, priceCents, unit, isActive }, sortOrder) => ({
        venueId,
        title,
        priceCents,
        unit: unit || null,
        isActive,
        sortOrder,
        updatedAt: now,
      })),
    );
  });
}

export function replaceMenu(
  dependencies: Dependencies,
  user: User,
  edit: VenueEdit & { sections: MenuSectionInput[] },
): Promise<ManagedVenue> {
  return editVenue(dependencies, user, edit, async (transaction) => {
    await transaction.deleteFrom('menuItems').where('venueId', '=', edit.venueId).execute();
    await insertMenu(transaction, edit.venueId, edit.sections);
  });
}
