import { useTranslation } from 'react-i18next';

import type { Waypoint } from './waypoints';

export function useWaypointName(waypoint: Waypoint | undefined): string | undefined {
  const { t } = useTranslation();
  return waypoint === 'position' ? t('route.myLocation') : waypoint?.name;
}
