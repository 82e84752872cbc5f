import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { PhotoSize } from '@restaurant-finder/domain';

const PHOTO_SIZES: PhotoSize[] = ['full', 'thumbnail'];

export type PhotoFiles = Record<PhotoSize, Buffer>;

export interface PhotoStore {
  write(photoId: string, files: PhotoFiles): Promise<void>;
  read(photoId: string, size: PhotoSize): Promise<Buffer>;
  /** Succeeds if the photo does not exist. */
  delete(photoId: string): Promise<void>;
}

export function createDiskPhotoStore(rootDirectory: string): PhotoStore {
  // The first two characters of the id distribute the files over 256 directories.
  function getDirectory(photoId: string): string {
    return path.join(rootDirectory, photoId.slice(0, 2));
  }

  function getFilePath(photoId: string, size: PhotoSize): string {
    return path.join(getDirectory(photoId), `${photoId}.${size}.jpg`);
  }

  return {
    async write(photoId, files) {
      await mkdir(getDirectory(photoId), { recursive: true });
      await Promise.all(
        PHOTO_SIZES.map((size) => writeFile(getFilePath(photoId, size), files[size])),
      );
    },
    read(photoId, size) {
      return readFile(getFilePath(photoId, size));
    },
    async delete(photoId) {
      await Promise.all(PHOTO_SIZES.map((size) => rm(getFilePath(photoId, size), { force: true })));
    },
  };
}
