import { useTranslation } from 'react-i18next';

import { useAdapters } from '@/adapters/context';
import type { Links } from '@/adapters/links';

type HandledLinks = { [Name in keyof Links]: (...parameters: Parameters<Links[Name]>) => void };

/** The links adapter, with a toast where no installed app handles the request. */
export function useLinks(): HandledLinks {
  const { links, toast } = useAdapters();
  const { t } = useTranslation();
  const showFailure = (): void => toast.show(t('common.linkUnavailable'), 'error');
  return {
    openUrl: (url) => void links.openUrl(url).catch(showFailure),
    callPhoneNumber: (phoneNumber) => void links.callPhoneNumber(phoneNumber).catch(showFailure),
    openDirections: ({ lat, lng, name }) =>
      void links.openDirections({ lat, lng, name }).catch(showFailure),
    shareText: (text) => void links.shareText(text).catch(showFailure),
    openSettings: () => void links.openSettings().catch(showFailure),
  };
}
