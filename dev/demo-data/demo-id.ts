import { createHash } from 'node:crypto';

/** Returns the UUID of the demo row that `keys` name. It is the same in every database. */
export function getDemoId(...keys: (string | number)[]): string {
  const hash = createHash('sha256').update(keys.join('/')).digest('hex');
  return hash.replace(/^(.{8})(.{4})(.{4})(.{4})(.{12}).*/, '$1-$2-$3-$4-$5');
}

export function getDemoVenueId(venueName: string): string {
  return getDemoId('venue', venueName);
}
