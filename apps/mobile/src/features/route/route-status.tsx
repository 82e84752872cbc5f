import { MAX_CORRIDOR_WIDTH_KM } from '@restaurant-finder/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getFailureCode } from '@/api/errors';
import { RowsSkeleton } from '@/components/skeleton';
import { useFormat } from '@/i18n/use-format';
import { useServices } from '@/state/services';
import { useIsOffline } from '@/state/use-connection';
import { useLocationState } from '@/state/use-location';
import { useSearchFilterActions } from '@/state/use-search-filter';

import { SheetMessage } from './sheet-message';
import type { RoutePlanner } from './use-route-planner';
import { getWaypointRole } from './waypoints';

function NoVenuesMessage({ settings, updateSettings }: RoutePlanner): ReactElement {
  const { t } = useTranslation();
  const { formatRadius } = useFormat();
  const { replaceFilter } = useSearchFilterActions();

  function resetFilters(): void {
    replaceFilter({});
    updateSettings({ openOnArrival: false });
  }

  const action =
    settings.widthKm < MAX_CORRIDOR_WIDTH_KM
      ? {
          label: t('route.empty.widen', { distance: formatRadius(MAX_CORRIDOR_WIDTH_KM) }),
          onPress: () => updateSettings({ widthKm: MAX_CORRIDOR_WIDTH_KM }),
        }
      : { label: t('discover.empty.resetFilters'), onPress: resetFilters };
  return (
    <SheetMessage
      illustration="search"
      title={t('route.empty.title')}
      message={t('route.empty.message')}
      action={action}
    />
  );
}

/** Says why the list has no venues, and what to do next. */
export function RouteStatus({ planner }: { planner: RoutePlanner }): ReactElement {
  const { t } = useTranslation();
  const { locator } = useServices();
  const isOffline = useIsOffline();
  const isPositionUnavailable = useLocationState().status === 'unavailable';
  const { settings, request, routeQuery, venuesQuery } = planner;

  const missingIndex = settings.waypoints.indexOf(null);
  if (missingIndex >= 0) {
    const role = getWaypointRole(missingIndex, settings.waypoints.length);
    const action = {
      label: t(role === 'start' ? 'route.chooseStart' : 'route.chooseDestination'),
      onPress: () => planner.setWaypointEdit({ role, index: missingIndex, replacedCount: 1 }),
    };
    return (
      <SheetMessage
        illustration="map"
        title={t('route.prompt.title')}
        message={t('route.prompt.message')}
        action={action}
      />
    );
  }
  if (!request && isPositionUnavailable) {
    const action = {
      label: t('discover.location.allow'),
      onPress: () => void locator.requestAccess(),
    };
    return (
      <SheetMessage
        illustration="pin"
        title={t('route.noPosition.title')}
        message={t('route.noPosition.message')}
        action={action}
      />
    );
  }
  if (venuesQuery.data) return <NoVenuesMessage {...planner} />;
  if (isOffline) {
    return (
      <SheetMessage
        illustration="antenna"
        title={t('common.offline.title')}
        message={t('route.unavailable.offlineMessage')}
      />
    );
  }

  const failedQuery = [routeQuery, venuesQuery].find((query) => query.isError);
  if (!failedQuery) return <RowsSkeleton rowCount={3} />;
  const action = {
    label: t('common.retry'),
    onPress: () => void failedQuery.refetch(),
    isBusy: failedQuery.isFetching,
  };
  return failedQuery === routeQuery ? (
    <SheetMessage
      illustration="barrier"
      title={t('route.unavailable.title')}
      message={t('route.unavailable.message')}
      action={action}
    />
  ) : (
    <SheetMessage
      illustration="barrier"
      title={t('common.error.title')}
      message={t(`errors.${getFailureCode(failedQuery.error)}`)}
      action={action}
    />
  );
}
