import { File, UploadType } from 'expo-file-system';

import type { Uploader } from '../uploader';

export const nativeUploader: Uploader = {
  uploadPhoto: ({ url, headers, photoUri, onProgress }) =>
    new File(photoUri).upload(url, {
      uploadType: UploadType.MULTIPART,
      fieldName: 'file',
      mimeType: 'image/jpeg',
      // An iOS background session waits for the network indefinitely instead of failing.
      sessionType: 'foreground',
      headers,
      onProgress: ({ bytesSent, totalBytes }) => onProgress(bytesSent / totalBytes),
    }),
};
