import { readdir, rm } from 'node:fs/promises';
import path from 'node:path';

export async function listStoredFiles({ photoDirectory }) {
  const paths = await readdir(photoDirectory, { recursive: true });
  return paths.filter((filePath) => filePath.endsWith('.jpg'));
}

export async function deleteStoredFiles(server) {
  for (const filePath of await listStoredFiles(server)) {
    await rm(path.join(server.photoDirectory, filePath));
  }
}
