import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { Files } from '../files';

// Android providers report a CSV file under any of these types.
const TEXT_MIME_TYPES = ['text/*', 'application/csv', 'application/vnd.ms-excel'];

export const nativeFiles: Files = {
  async pickTextFile() {
    const { assets } = await getDocumentAsync({ type: TEXT_MIME_TYPES });
    const asset = assets?.[0];
    if (!asset) return null;
    const file = new File(asset.uri);
    return { name: asset.name, sizeBytes: file.size, readBytes: () => file.bytes() };
  },

  async shareFile({ name, mimeType, text }) {
    const file = new File(Paths.cache, name);
    file.create({ overwrite: true });
    file.write(text);
    await shareAsync(file.uri, { mimeType });
  },
};
