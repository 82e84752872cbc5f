import { MAX_PHOTO_PIXELS } from '@restaurant-finder/domain';
import pLimit from 'p-limit';
import sharp, { type Sharp } from 'sharp';
import { rgbaToThumbHash } from 'thumbhash';

import { ApiError } from '../api/api-error';
import type { PhotoFiles } from './photo-store';

const LONG_EDGE_PIXELS = 1600;
/** Fills a full-width card on a phone with a pixel ratio of 3. */
const THUMBNAIL_SIZE = { width: 1020, height: 680 };
const THUMBHASH_EDGE_PIXELS = 64;

// No image is read twice, so the cache would only hold memory.
sharp.cache(false);
/** Decoding takes tens of megabytes, so concurrent uploads wait for each other. */
const runSerially = pLimit(1);

export interface ProcessedPhoto {
  files: PhotoFiles;
  /** Base64. */
  thumbhash: string;
}

function rejectFormat(cause?: unknown): never {
  const detail = cause instanceof Error ? `: ${cause.message}` : '';
  throw new ApiError('PHOTO_FORMAT_UNSUPPORTED', `file is not a valid JPEG or PNG${detail}`);
}

/** Reads only the header, so that an oversized image is refused before it is decoded. */
async function assertAcceptable(bytes: Buffer): Promise<void> {
  if (bytes.length === 0) rejectFormat();
  const { format, width, height } = await sharp(bytes, { limitInputPixels: false })
    .metadata()
    .catch(rejectFormat);
  if (format !== 'jpeg' && format !== 'png') rejectFormat();
  if (width * height > MAX_PHOTO_PIXELS) {
    throw new ApiError(
      'PHOTO_TOO_LARGE',
      `file has ${width}×${height} pixels, expected at most ${MAX_PHOTO_PIXELS}`,
    );
  }
}

async function computeThumbhash(image: Sharp): Promise<string> {
  const { data, info } = await image
    .resize(THUMBHASH_EDGE_PIXELS, THUMBHASH_EDGE_PIXELS, { fit: 'inside' })
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return Buffer.from(rgbaToThumbHash(info.width, info.height, data)).toString('base64');
}

/** sharp writes no metadata unless it is asked to. */
async function convertPhoto(bytes: Buffer): Promise<ProcessedPhoto> {
  const { data, info } = await sharp(bytes, { autoOrient: true, failOn: 'error' })
    .resize(LONG_EDGE_PIXELS, LONG_EDGE_PIXELS, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .raw()
    .toBuffer({ resolveWithObject: true })
    .catch(rejectFormat);

  const image = sharp(data, { raw: info });
  const [full, thumbnail, thumbhash] = await Promise.all([
    image.clone().jpeg({ quality: 84 }).toBuffer(),
    image
      .clone()
      .resize({ ...THUMBNAIL_SIZE, withoutEnlargement: true })
      .jpeg({ quality: 78 })
      .toBuffer(),
    computeThumbhash(image.clone()),
  ]);
  return { files: { full, thumbnail }, thumbhash };
}

/** Returns upright JPEG files without metadata. */
export async function processPhoto(bytes: Buffer): Promise<ProcessedPhoto> {
  await assertAcceptable(bytes);
  return runSerially(convertPhoto, bytes);
}
