import { readFile } from 'node:fs/promises';

import type { Uploader } from '@/adapters/uploader';

const BOUNDARY = 'test-boundary';

/** Uploads the file at the path `photoUri` to the real server. */
export function createFakeUploader(fetchResponse: typeof fetch): Uploader {
  return {
    async uploadPhoto({ url, headers, photoUri, onProgress }) {
      // jest-expo replaces FormData with a class that Node's fetch cannot serialize.
      const body = Buffer.concat([
        Buffer.from(`--${BOUNDARY}\r\n`),
        Buffer.from('Content-Disposition: form-data; name="file"; filename="photo.jpg"\r\n'),
        Buffer.from('Content-Type: image/jpeg\r\n\r\n'),
        await readFile(photoUri),
        Buffer.from(`\r\n--${BOUNDARY}--\r\n`),
      ]);
      const response = await fetchResponse(url, {
        method: 'POST',
        headers: { ...headers, 'content-type': `multipart/form-data; boundary=${BOUNDARY}` },
        body,
      });
      onProgress(1);
      return { status: response.status, body: await response.text() };
    },
  };
}
