import type { SpecialSummary } from '../schemas/venue-content';

type SpecialPeriod = Pick<SpecialSummary, 'startsAt' | 'endsAt'>;

export function isSpecialActive({ startsAt, endsAt }: SpecialPeriod, now: Date): boolean {
  return Date.parse(startsAt) <= now.getTime() && now.getTime() < Date.parse(endsAt);
}

/** Returns the active special that ends first. */
export function findActiveSpecial<Item extends SpecialPeriod>(
  specials: Item[],
  now: Date,
): Item | undefined {
  return specials
    .filter((special) => isSpecialActive(special, now))
    .sort((first, second) => Date.parse(first.endsAt) - Date.parse(second.endsAt))[0];
}
