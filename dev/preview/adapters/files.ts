import type { Files } from '@/adapters/files';
import type { PhotoPicker } from '@/adapters/photo-picker';

function pickFiles(options: { accept: string; multiple: boolean }): Promise<File[]> {
  const input = Object.assign(document.createElement('input'), { type: 'file', ...options });
  return new Promise((resolve) => {
    input.onchange = () => resolve([...(input.files ?? [])]);
    input.oncancel = () => resolve([]);
    input.click();
  });
}

export const browserFiles: Files = {
  async pickTextFile() {
    const [file] = await pickFiles({ accept: '.csv,.tsv,.txt', multiple: false });
    return file ? { name: file.name, sizeBytes: file.size, readBytes: () => file.bytes() } : null;
  },

  async shareFile({ name, mimeType, text }) {
    const href = URL.createObjectURL(new Blob([text], { type: mimeType }));
    Object.assign(document.createElement('a'), { href, download: name }).click();
  },
};

export const browserPhotoPicker: PhotoPicker = {
  async pickPhotos(maxCount) {
    const files = await pickFiles({ accept: 'image/jpeg,image/png', multiple: maxCount > 1 });
    return files.slice(0, maxCount).map((file) => ({ uri: URL.createObjectURL(file) }));
  },
};
