import { addMinutes, type InstantConfirmation } from '@restaurant-finder/domain';

import type { Database } from '../database/connection';
import type { Row } from '../database/tables';

export interface TableParty {
  startsAt: Date;
  partySize: number;
}

/** Returns the most seats that `parties` hold at any one time from `start` until `end`. */
function countPeakSeats(
  parties: TableParty[],
  durationMinutes: number,
  start: Date,
  end: Date,
): number {
  // Occupancy rises only when a party arrives.
  const arrivals = parties
    .map((party) => party.startsAt)
    .filter((time) => start < time && time < end);
  const seatCounts = [start, ...arrivals].map((time) =>
    parties
      .filter(({ startsAt }) => startsAt <= time && time < addMinutes(startsAt, durationMinutes))
      .reduce((seatCount, party) => seatCount + party.partySize, 0),
  );
  return Math.max(...seatCounts);
}

function canConfirm(
  settings: InstantConfirmation,
  confirmed: TableParty[],
  { startsAt, partySize }: TableParty,
  now: Date,
): boolean {
  const { seatCount, durationMinutes, maxPartySize, leadMinutes } = settings;
  const endsAt = addMinutes(startsAt, durationMinutes);
  return (
    partySize <= maxPartySize &&
    startsAt >= addMinutes(now, leadMinutes) &&
    countPeakSeats(confirmed, durationMinutes, startsAt, endsAt) + partySize <= seatCount
  );
}

/** Returns whether each of `requests`, ordered by time, would on its own be confirmed at once. */
export async function checkInstantConfirmation(
  database: Database,
  { id, instantConfirmation: settings }: Row<'venues'>,
  requests: TableParty[],
  now: Date,
): Promise<boolean[]> {
  const [first, last] = [requests.at(0), requests.at(-1)];
  if (!settings || !first || !last) return requests.map(() => false);

  const confirmed = await database
    .selectFrom('bookings')
    .select(({ fn }) => ['startsAt', fn.sum<number>('partySize').as('partySize')])
    .where('venueId', '=', id)
    .where('type', '=', 'table')
    .where('status', '=', 'confirmed')
    .where('startsAt', '>', addMinutes(first.startsAt, -settings.durationMinutes))
    .where('startsAt', '<', addMinutes(last.startsAt, settings.durationMinutes))
    .groupBy('startsAt')
    .execute();
  return requests.map((request) => canConfirm(settings, confirmed, request, now));
}
