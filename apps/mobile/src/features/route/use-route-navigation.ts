import { type Coordinates, getDistanceMeters } from '@restaurant-finder/domain';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '@/adapters/context';
import { useLocateGuest } from '@/components/map/use-locate-guest';

const REFRESH_INTERVAL_MS = 60_000;
const REFRESH_DISTANCE_METERS = 1000;

export interface Progress {
  position: Coordinates;
  /** The position from which the list was last loaded. */
  refreshPosition: Coordinates;
  refreshCount: number;
}

export interface RouteNavigation {
  /** Null while the guest is not navigating. */
  progress: Progress | null;
  isStarting: boolean;
  start(): Promise<void>;
  stop(): void;
}

function refreshAt(position: Coordinates, refreshCount: number): Progress {
  return { position, refreshPosition: position, refreshCount: refreshCount + 1 };
}

function moveTo(position: Coordinates, progress: Progress): Progress {
  const isRefreshDue =
    getDistanceMeters(progress.refreshPosition, position) >= REFRESH_DISTANCE_METERS;
  return isRefreshDue ? refreshAt(position, progress.refreshCount) : { ...progress, position };
}

/** Follows the guest, and counts a refresh after 60 s or 1 km, whichever comes first. */
export function useRouteNavigation(): RouteNavigation {
  const { t } = useTranslation();
  const { location, keepAwake, clock, toast } = useAdapters();
  const locateGuest = useLocateGuest();
  const [progress, setProgress] = useState<Progress | null>(null);
  const [isStarting, setIsStarting] = useState(false);
  const isActive = progress !== null;
  const refreshCount = progress?.refreshCount;

  const handleLocationError = useEffectEvent(() => {
    toast.show(t('map.positionUnavailable'), 'error');
    setProgress(null);
  });

  useEffect(() => (isActive ? keepAwake.activate() : undefined), [isActive, keepAwake]);

  useEffect(() => {
    if (!isActive) return;
    return location.watchPosition(
      (position) => setProgress((current) => current && moveTo(position, current)),
      () => handleLocationError(),
    );
  }, [isActive, location]);

  useEffect(() => {
    if (refreshCount === undefined) return;
    return clock.scheduleTimeout(
      () => setProgress((current) => current && refreshAt(current.position, current.refreshCount)),
      REFRESH_INTERVAL_MS,
    );
  }, [refreshCount, clock]);

  async function start(): Promise<void> {
    setIsStarting(true);
    const position = await locateGuest();
    setIsStarting(false);
    if (position) setProgress(refreshAt(position, 0));
  }

  return { progress, isStarting, start, stop: () => setProgress(null) };
}
