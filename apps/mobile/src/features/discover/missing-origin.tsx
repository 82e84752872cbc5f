import { router, useIsFocused } from 'expo-router';
import { type ReactElement, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/empty-state';
import { TextButton } from '@/components/text-button';
import { useServices } from '@/state/services';
import { useLocationState } from '@/state/use-location';
import { useIsListLoaded } from '@/state/use-session';

function openTowns(): void {
  router.navigate('/towns');
}

/**
 * Explains the location permission before the system asks for it. Once it is refused, or no
 * position arrives, the town list opens; it does so only once, so that the guest can close it.
 */
export function MissingOrigin(): ReactElement {
  const { t } = useTranslation();
  const { locator } = useServices();
  const isFocused = useIsFocused();
  const canExplain = useLocationState().permission?.status === 'undetermined';
  // The account's towns may still provide an origin.
  const areTownsLoaded = useIsListLoaded('towns');
  const hasOpenedTownsRef = useRef(false);

  useEffect(() => {
    if (canExplain || !areTownsLoaded || !isFocused || hasOpenedTownsRef.current) return;
    hasOpenedTownsRef.current = true;
    openTowns();
  }, [areTownsLoaded, canExplain, isFocused]);

  return canExplain ? (
    <EmptyState
      illustration="pin"
      title={t('discover.location.title')}
      message={t('discover.location.message')}
      action={{ label: t('discover.location.allow'), onPress: locator.requestAccess }}
    >
      <TextButton label={t('discover.chooseTown')} color="text" onPress={openTowns} />
    </EmptyState>
  ) : (
    <EmptyState
      illustration="town"
      title={t('discover.noOrigin.title')}
      message={t('towns.prompt')}
      action={{ label: t('discover.chooseTown'), onPress: openTowns }}
    />
  );
}
