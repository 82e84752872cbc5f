import { DEFAULT_RADIUS_KM, MAX_RADIUS_KM } from '@restaurant-finder/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSelectTown } from '@/api/towns';
import { useNearestTownWithVenues } from '@/api/venues';
import { EmptyState } from '@/components/empty-state';
import { TextButton } from '@/components/text-button';
import { useFormat } from '@/i18n/use-format';
import type { SearchOrigin } from '@/state/search-origin';
import type { SearchFilter } from '@/state/stores';
import { countFilterConditions } from '@/state/use-search-filter';

const WIDER_RADII_KM = [15, MAX_RADIUS_KM];

interface NoVenuesProps {
  origin: SearchOrigin;
  filter: SearchFilter;
  onChangeFilter: (filter: SearchFilter) => void;
}

/** An empty result with its next steps: fewer filters, the nearest town with venues, a wider radius. */
export function NoVenues({ origin, filter, onChangeFilter }: NoVenuesProps): ReactElement {
  const { t } = useTranslation();
  const { formatRadius } = useFormat();
  const selectTown = useSelectTown();
  const { area, query, radiusKm } = filter;
  const hasConditions = countFilterConditions(filter) > 0;
  const nearestTown = useNearestTownWithVenues(origin, area).data?.town;
  const widerRadiusKm = WIDER_RADII_KM.find(
    (candidate) => candidate > (radiusKm ?? DEFAULT_RADIUS_KM),
  );

  const actions: { label: string; onPress: () => void }[] = [];
  if (hasConditions) {
    actions.push({
      label: t('discover.empty.resetFilters'),
      onPress: () => onChangeFilter({ area, query, radiusKm }),
    });
  }
  if (widerRadiusKm) {
    actions.push({
      label: t('discover.empty.widen', { radius: formatRadius(widerRadiusKm) }),
      onPress: () => onChangeFilter({ ...filter, radiusKm: widerRadiusKm }),
    });
  }
  if (nearestTown && nearestTown.id !== origin.town?.id && !hasConditions && !query) {
    actions.push({
      label: t('discover.empty.showTown', { town: nearestTown.name }),
      onPress: () => selectTown(nearestTown),
    });
  }
  const [primaryAction, secondaryAction] = actions;
  const regionMessage = query
    ? t('discover.empty.queryMessage', { query })
    : t('discover.empty.regionMessage');

  return (
    <EmptyState
      illustration="search"
      title={t(
        hasConditions || query || area ? 'discover.empty.title' : 'discover.empty.noVenuesTitle',
      )}
      message={hasConditions ? t('discover.empty.filterMessage') : regionMessage}
      action={primaryAction}
    >
      {secondaryAction && <TextButton color="text" {...secondaryAction} />}
    </EmptyState>
  );
}
