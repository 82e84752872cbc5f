import type { Uploader } from '@/adapters/uploader';

export const browserUploader: Uploader = {
  async uploadPhoto({ url, headers, photoUri, onProgress }) {
    const photo = await fetch(photoUri);
    const body = new FormData();
    body.append('file', await photo.blob());
    const response = await fetch(url, { method: 'POST', headers, body });
    onProgress(1);
    return { status: response.status, body: await response.text() };
  },
};
