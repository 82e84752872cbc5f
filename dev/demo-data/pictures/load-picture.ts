import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readdir, readFile, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { deserialize, serialize } from 'node:v8';

import { type ProcessedPhoto, processPhoto } from '../../../apps/server/src/photos/process-photo';
import type { Concept } from '../concepts/concept';
import { getCyclic } from '../get-cyclic';
import { composePicture, type PictureRecipe } from './compose-picture';

const CACHE_DIRECTORY = path.join(
  import.meta.dirname,
  '../../../node_modules/.cache/demo-pictures',
);
const PICTURES_PER_CONCEPT = 5;
const HUE_OFFSETS = [0, 18, -16, 150, 36];

const picturesByKey = new Map<string, Promise<ProcessedPhoto>>();

async function readOrCreate(
  key: string,
  createBytes: () => Promise<Buffer>,
): Promise<ProcessedPhoto> {
  const cachePath = path.join(CACHE_DIRECTORY, createHash('sha256').update(key).digest('hex'));
  if (existsSync(cachePath)) return deserialize(await readFile(cachePath)) as ProcessedPhoto;

  const picture = await processPhoto(await createBytes());
  await mkdir(CACHE_DIRECTORY, { recursive: true });
  // The rename keeps a concurrent seeding from reading a partial file.
  await writeFile(`${cachePath}.${process.pid}`, serialize(picture));
  await rename(`${cachePath}.${process.pid}`, cachePath);
  return picture;
}

function loadCached(key: string, createBytes: () => Promise<Buffer>): Promise<ProcessedPhoto> {
  const picture = picturesByKey.get(key) ?? readOrCreate(key, createBytes);
  picturesByKey.set(key, picture);
  return picture;
}

function createRecipe(concept: Concept, pictureIndex: number): PictureRecipe {
  const codes = concept.illustrations.split(' ');
  const subject = getCyclic(codes.slice(0, 3), pictureIndex);
  const otherCodes = codes.filter((code) => code !== subject);
  return {
    illustrations: [
      subject,
      ...[0, 1, 2, 3].map((offset) => getCyclic(otherCodes, pictureIndex + offset)),
    ],
    hue: (concept.hue + getCyclic(HUE_OFFSETS, pictureIndex) + 360) % 360,
    layoutIndex: pictureIndex,
  };
}

/** `photoDirectory` holds one directory of JPEG or PNG files for each area. */
export async function loadPicture(
  concept: Concept,
  pictureIndex: number,
  photoDirectory?: string,
): Promise<ProcessedPhoto> {
  if (!photoDirectory) {
    const recipe = createRecipe(concept, pictureIndex % PICTURES_PER_CONCEPT);
    return loadCached(JSON.stringify(recipe), () => composePicture(recipe));
  }
  const areaDirectory = path.resolve(photoDirectory, concept.areas[0]);
  const fileNames = (await readdir(areaDirectory)).filter((name) => /\.(jpe?g|png)$/i.test(name));
  const filePath = path.join(areaDirectory, getCyclic(fileNames.sort(), pictureIndex));
  return loadCached(filePath, () => readFile(filePath));
}
