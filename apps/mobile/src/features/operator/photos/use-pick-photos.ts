import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '@/adapters/context';

interface PhotoPicking {
  /** Resolves to the URIs of the picked photos. */
  pickPhotos: (maxCount: number) => Promise<string[]>;
  /** Stays true while the picked photos are converted, which takes seconds for several. */
  isPicking: boolean;
}

export function usePickPhotos(): PhotoPicking {
  const { t } = useTranslation();
  const { photoPicker, toast } = useAdapters();
  const [isPicking, setIsPicking] = useState(false);

  async function pickPhotos(maxCount: number): Promise<string[]> {
    setIsPicking(true);
    try {
      return (await photoPicker.pickPhotos(maxCount)).map((photo) => photo.uri);
    } catch {
      toast.show(t('operator.photos.unreadable'), 'error');
      return [];
    } finally {
      setIsPicking(false);
    }
  }

  return { pickPhotos, isPicking };
}
