import {
  getBerlinDate,
  MILLISECONDS_PER_MINUTE,
  type NearbyEvent,
  type NearbySpecial,
  type Page,
  type WhatsOnQuery,
} from '@restaurant-finder/domain';
import {
  type InfiniteData,
  skipToken,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';

import { useAdapters } from '@/adapters/context';
import { getSearchRegion, type SearchOrigin } from '@/state/search-origin';
import { useServices } from '@/state/services';
import { useNow } from '@/state/use-now';

import { CURSOR_PAGING } from './paging';

const MINUTES_PER_HOUR = 60;

export interface WhatsOnRegion {
  origin: SearchOrigin | null;
  radiusKm: number | undefined;
}

export type WhatsOnList<Item> = UseInfiniteQueryResult<
  InfiniteData<Page<Item> & { loadedAt: string }>
>;

/** Reloads at the top of the hour, and a minute later in case the phone's clock is ahead. */
function useHourlyRefetch(
  refetch: (options: { cancelRefetch: boolean }) => unknown,
  isEnabled: boolean,
): void {
  const epochMinute = Math.floor(useNow().getTime() / MILLISECONDS_PER_MINUTE);
  const minuteOfHour = epochMinute % MINUTES_PER_HOUR;
  const lastReloadMinute = epochMinute - minuteOfHour + Math.min(minuteOfHour, 1);
  useEffect(() => {
    if (isEnabled) refetch({ cancelRefetch: false });
  }, [refetch, isEnabled, lastReloadMinute]);
}

function useWhatsOnList<Item>(
  name: string,
  { origin, radiusKm }: WhatsOnRegion,
  loadPage: (query: WhatsOnQuery, options: { signal: AbortSignal }) => Promise<Page<Item>>,
  isCurrent: (item: Item) => boolean,
): WhatsOnList<Item> {
  const { clock } = useAdapters();
  const query = useInfiniteQuery({
    ...CURSOR_PAGING,
    queryKey: ['whatsOn', name, origin?.town?.id, origin?.isTownCenter, radiusKm],
    queryFn: origin
      ? async ({ pageParam: cursor, signal }) => {
          const page = await loadPage({ ...getSearchRegion(origin, radiusKm), cursor }, { signal });
          return { ...page, loadedAt: clock.now().toISOString() };
        }
      : skipToken,
    // A cached list must not show what has since ended.
    select: (data) => ({
      ...data,
      pages: data.pages.map((page) => ({ ...page, items: page.items.filter(isCurrent) })),
    }),
    refetchOnWindowFocus: 'always',
    meta: { isPublic: true, dependsOnPosition: !origin?.isTownCenter },
  });
  useHourlyRefetch(query.refetch, origin !== null);
  return query;
}

export function useActiveSpecials(region: WhatsOnRegion): WhatsOnList<NearbySpecial> {
  const { api } = useServices();
  const now = useNow();
  return useWhatsOnList(
    'now',
    region,
    api.specials.listActive.call,
    ({ endsAt }) => new Date(endsAt) > now,
  );
}

export function useLaterSpecials(region: WhatsOnRegion): WhatsOnList<NearbySpecial> {
  const { api } = useServices();
  const now = useNow();
  return useWhatsOnList(
    'later',
    region,
    api.specials.listLaterToday.call,
    ({ startsAt }) => new Date(startsAt) > now,
  );
}

export function useUpcomingEvents(region: WhatsOnRegion): WhatsOnList<NearbyEvent> {
  const { api } = useServices();
  const now = useNow();
  return useWhatsOnList('events', region, api.events.listUpcoming.call, ({ startsAt, endsAt }) =>
    endsAt ? new Date(endsAt) > now : getBerlinDate(startsAt) >= getBerlinDate(now),
  );
}
