import MapIcon from 'lucide-react-native/icons/map';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useNearbyVenues } from '@/api/venues';
import { FLOATING_BUTTON_CLEARANCE, FloatingButton } from '@/components/floating-button';
import { PagedList } from '@/components/paged-list';
import { VENUE_CARD_HEIGHT, VenueCard, VenueCardsSkeleton } from '@/components/venue/venue-card';
import { useServices } from '@/state/services';
import type { SearchFilter } from '@/state/stores';
import { useIsOffline } from '@/state/use-connection';
import { useSearchOrigin } from '@/state/use-location';
import { spacing } from '@/theme/tokens';

import { NoVenues } from './no-venues';

interface VenueListProps {
  filter: SearchFilter;
  header?: ReactElement;
  /** Follows `header` while there are venues, or they are loading. */
  caption: ReactElement;
  /** Receives the wider filter that an empty result offers. */
  onChangeFilter: (filter: SearchFilter) => void;
  onOpenMap: () => void;
  onOpenVenue?: () => void;
}

/** The venues around the search origin, nearest first. */
export function VenueList({
  filter,
  header,
  caption,
  onChangeFilter,
  onOpenMap,
  onOpenVenue,
}: VenueListProps): ReactElement {
  const { t } = useTranslation();
  const { locator } = useServices();
  const origin = useSearchOrigin();
  const query = useNearbyVenues(origin, filter);
  const hasVenues = Boolean(query.data?.pages[0]?.items.length);
  const isOffline = useIsOffline();
  const isLoading = query.isPending && !isOffline;
  return (
    <>
      <PagedList
        // Another search is another list, which starts at its top.
        key={JSON.stringify([origin?.town?.id, filter])}
        query={query}
        renderItem={(venue) => <VenueCard venue={venue} onOpen={onOpenVenue} />}
        estimatedItemSize={VENUE_CARD_HEIGHT}
        gap={spacing.screen}
        bottomPadding={FLOATING_BUTTON_CLEARANCE}
        header={
          <>
            {header}
            {(hasVenues || isLoading) && caption}
          </>
        }
        skeleton={<VenueCardsSkeleton />}
        empty={
          origin ? (
            <NoVenues origin={origin} filter={filter} onChangeFilter={onChangeFilter} />
          ) : (
            <VenueCardsSkeleton />
          )
        }
        onRefresh={locator.refreshPosition}
      />
      {hasVenues && <FloatingButton icon={MapIcon} label={t('discover.map')} onPress={onOpenMap} />}
    </>
  );
}
