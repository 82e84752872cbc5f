import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { navigateBack } from '@/components/navigate-back';
import { useServices } from '@/state/services';
import { useLocationState, useSearchOrigin } from '@/state/use-location';
import { useSetting } from '@/state/use-settings';

import { LocationRow } from './location-row';

export function NearMeRow(): ReactElement {
  const { t } = useTranslation();
  const { locator } = useServices();
  const { permission, status } = useLocationState();
  const [, setPrefersTown] = useSetting('prefersTown');
  const isActive = useSearchOrigin()?.town === null;
  const hasNoSignal = permission?.status === 'granted' && status === 'unavailable';

  async function selectPosition(): Promise<void> {
    setPrefersTown(false);
    if ((await locator.requestAccess()) && !hasNoSignal) navigateBack();
  }

  return (
    <LocationRow
      icon={LocateFixed}
      title={t('discover.nearMe')}
      description={t(permission?.status === 'denied' ? 'towns.locationOff' : 'towns.usePosition')}
      warning={hasNoSignal ? t('towns.positionUnavailable') : undefined}
      isActive={isActive}
      onPress={selectPosition}
    />
  );
}
