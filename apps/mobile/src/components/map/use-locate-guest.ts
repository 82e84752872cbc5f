import type { Coordinates } from '@restaurant-finder/domain';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '@/adapters/context';
import { useServices } from '@/state/services';

/** Returns a function that asks for the permission if needed, and resolves to a fresh position. */
export function useLocateGuest(): () => Promise<Coordinates | null> {
  const { t } = useTranslation();
  const { toast } = useAdapters();
  const { locator, stores } = useServices();

  return async () => {
    if (!(await locator.requestAccess())) return null;
    await locator.refreshPosition();
    if (stores.location.getState().status === 'available')
      return stores.settings.getState().lastPosition;
    toast.show(t('map.positionUnavailable'), 'error');
    return null;
  };
}
