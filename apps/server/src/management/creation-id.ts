import { createHash, randomUUID } from 'node:crypto';

/**
 * Returns the id of a new row, which is the same for each retry of a request. `parentId` is part
 * of the hash, so that no key can address a row of another user or venue.
 */
export function getCreationId(parentId: string, idempotencyKey: string = randomUUID()): string {
  return hashToUuid(`${parentId}/${idempotencyKey}`);
}

export function hashToUuid(text: string): string {
  const hash = createHash('sha256').update(text).digest('hex');
  return hash.replace(/^(.{8})(.{4})(.{4})(.{4})(.{12}).*/, '$1-$2-$3-$4-$5');
}
