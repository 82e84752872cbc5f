import { useTranslation } from 'react-i18next';
import { useAdapters } from '@/adapters/context';

/** Returns a function that resolves to the addresses of the picked photos. */
export function usePickPhotos(): (maxCount: number) => Promise<string[]> {
  const { t } = useTranslation();
  const { photoPicker, toast } = useAdapters();
  return async (maxCount) => {
    try {
      const photos = await photoPicker.pickPhotos(maxCount);
      return photos.slice(0, maxCount).map((photo) => photo.uri);
    } catch {
      toast.show(t('operator.photos.unreadable'), 'error');
      return [];
    }
  };
}
