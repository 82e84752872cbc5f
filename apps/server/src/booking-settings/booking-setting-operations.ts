import {
  addDays,
  type BookingSettings,
  getBerlinDate,
  type InstantConfirmation,
  type ManagedVenue,
  MAX_ADVANCE_DAYS,
  MAX_NIGHTS,
  type User,
  type VenueEdit,
} from '@restaurant-finder/domain';

import { ApiError } from '../api/api-error';
import { requireOwnedVenue } from '../auth/authorization';
import type { Database } from '../database/connection';
import type { Dependencies } from '../dependencies';
import { editVenue } from '../management/edit-venue';
import { selectBlockedDates } from '../venues/content-queries';

function loadSettings(database: Database, venueId: string, now: Date): Promise<BookingSettings> {
  return database
    .selectFrom('venues')
    .select(selectBlockedDates(getBerlinDate(now)).as('blockedDates'))
    .where('id', '=', venueId)
    .executeTakeFirstOrThrow();
}

export async function getBookingSettings(
  { database, clock }: Dependencies,
  user: User,
  venueId: string,
): Promise<BookingSettings> {
  await requireOwnedVenue(database, user, venueId);
  return loadSettings(database, venueId, clock.now());
}

export function setInstantConfirmation(
  dependencies: Dependencies,
  user: User,
  edit: VenueEdit & { instantConfirmation: InstantConfirmation | null },
): Promise<ManagedVenue> {
  const { venueId, instantConfirmation } = edit;
  return editVenue(dependencies, user, edit, (transaction) =>
    transaction
      .updateTable('venues')
      .set({ instantConfirmation: instantConfirmation && JSON.stringify(instantConfirmation) })
      .where('id', '=', venueId)
      .execute(),
  );
}

function assertBlockableDate(date: string, now: Date): void {
  const today = getBerlinDate(now);
  const lastDate = addDays(today, MAX_ADVANCE_DAYS + MAX_NIGHTS);
  if (date < today) throw new ApiError('DATE_IN_PAST', `date ${date} is before ${today}`);
  if (date > lastDate)
    throw new ApiError('DATE_TOO_FAR_AHEAD', `date ${date} is after ${lastDate}`);
}

/** Existing bookings for the date stay as they are. */
export function setDateBlocked(
  { database, clock }: Dependencies,
  user: User,
  { venueId, date, isBlocked }: { venueId: string; date: string; isBlocked: boolean },
): Promise<BookingSettings> {
  const now = clock.now();
  return database.transaction().execute(async (transaction) => {
    await requireOwnedVenue(transaction, user, venueId);
    await transaction
      .deleteFrom('blockedDates')
      .where('venueId', '=', venueId)
      .where('date', '=', date)
      .execute();
    if (isBlocked) {
      assertBlockableDate(date, now);
      await transaction.insertInto('blockedDates').values({ venueId, date }).execute();
    }
    return loadSettings(transaction, venueId, now);
  });
}
