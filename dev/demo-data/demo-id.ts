import { hashToUuid } from '../../apps/server/src/management/creation-id';

/** Returns the UUID of the demo row that `keys` name. It is the same in every database. */
export function getDemoId(...keys: (string | number)[]): string {
  return hashToUuid(keys.join('/'));
}

export function getDemoVenueId(venueName: string): string {
  return getDemoId('venue', venueName);
}
