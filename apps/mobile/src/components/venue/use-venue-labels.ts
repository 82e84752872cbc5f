import {
  type Coordinates,
  CUISINES,
  getDistanceMeters,
  type VenueSummary,
} from '@restaurant-finder/domain';
import { useTranslation } from 'react-i18next';

import { joinParts } from '@/i18n/format-dates';
import { useFormat } from '@/i18n/use-format';
import { getPrimaryArea } from '@/theme/area-appearance';

/** "Restaurant · Italian" */
export function useCategoryLabel(venue: Pick<VenueSummary, 'areas' | 'properties'>): string {
  const { t } = useTranslation();
  const cuisine = venue.properties.find((property) => CUISINES.some((code) => code === property));
  return joinParts(t(`areas.${getPrimaryArea(venue)}`), cuisine && t(`properties.${cuisine}`));
}

/** Measured on the device, so that a cached venue shows its distance from the current `origin`. */
export function useDistanceLabel(
  venue: Coordinates,
  origin: Coordinates | null | undefined,
): string | undefined {
  const { formatDistance } = useFormat();
  return origin ? formatDistance(getDistanceMeters(origin, venue)) : undefined;
}
