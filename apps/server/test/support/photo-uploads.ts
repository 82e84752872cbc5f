import { randomUUID } from 'node:crypto';
import { getPhotoUploadPath } from '@restaurant-finder/domain';
import sharp from 'sharp';

import type { PhotoUpload } from '../../src/photos/add-photo';
import type { FactoryContext } from './user-factories';

export function createImage(width = 40, height = 30): ReturnType<typeof sharp> {
  return sharp({ create: { width, height, channels: 3, background: 'tomato' } });
}

/** Sends `bytes` as "room.jpg" of type image/jpeg. They default to a small JPEG. */
export async function uploadPhoto(
  server: FactoryContext,
  token: string | undefined,
  {
    venueId,
    usage = 'gallery',
    idempotencyKey = randomUUID(),
    bytes,
  }: Partial<PhotoUpload> & { venueId: string },
): Promise<{ id: string; thumbhash: string }> {
  const body = new FormData();
  const content = new Uint8Array(bytes ?? (await createImage().jpeg().toBuffer()));
  body.append('file', new Blob([content], { type: 'image/jpeg' }), 'room.jpg');
  const url = `${server.url}${getPhotoUploadPath(venueId, usage)}?idempotencyKey=${idempotencyKey}`;
  const response = await fetch(url, {
    method: 'POST',
    headers: token ? { authorization: `Bearer ${token}` } : {},
    body,
  });
  const result = (await response.json()) as { id: string; thumbhash: string };
  if (!response.ok) throw Object.assign(new Error('The upload was refused'), result);
  return result;
}
