import { LegendList } from '@legendapp/list/react-native';
import type { VenueSummary } from '@restaurant-finder/domain';
import { router } from 'expo-router';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '@/adapters/context';
import { useFavourites, useFavouritesRefresh, useSetFavourite } from '@/api/favourites';
import { EmptyState } from '@/components/empty-state';
import { TabHeader } from '@/components/header';
import { Notice } from '@/components/notice';
import { QueryFallback } from '@/components/query-view';
import { Screen } from '@/components/screen';
import { RowsSkeleton } from '@/components/skeleton';
import { Column } from '@/components/stack';
import { useRefreshControl } from '@/components/use-refresh-control';
import { VENUE_ROW_HEIGHT } from '@/components/venue/venue-row';
import { useServices } from '@/state/services';
import { useIsListLoaded, useUser } from '@/state/use-session';
import { spacing } from '@/theme/tokens';

import { FavouriteRow } from './favourite-row';
import { UNDO_BAR_CLEARANCE, UndoBar } from './undo-bar';

interface Removal {
  venue: VenueSummary;
  index: number;
}

export function FavouritesScreen(): ReactElement {
  const { t } = useTranslation();
  const { haptics } = useAdapters();
  const { stores } = useServices();
  const user = useUser();
  const favourites = useFavourites();
  const setFavourite = useSetFavourite();
  const areFavouritesLoaded = useIsListLoaded('favourites');
  const refreshQuery = useFavouritesRefresh();
  const refreshControl = useRefreshControl(refreshQuery.refetch);
  const [removal, setRemoval] = useState<Removal | null>(null);

  function removeFavourite(venue: VenueSummary): void {
    haptics.play('impact');
    setRemoval({
      venue,
      index: stores.favourites.getState().items.findIndex(({ id }) => id === venue.id),
    });
    setFavourite(venue, false);
  }

  function undoRemoval({ venue, index }: Removal): void {
    setRemoval(null);
    setFavourite(venue, true, index);
  }

  function renderContent(): ReactElement {
    if (favourites.length === 0 && !areFavouritesLoaded) {
      return <QueryFallback query={refreshQuery} skeleton={<RowsSkeleton />} />;
    }
    if (favourites.length === 0) {
      return (
        <EmptyState
          illustration="heart"
          title={t('favourites.empty.title')}
          message={t('favourites.empty.message')}
          action={{ label: t('common.discoverVenues'), onPress: () => router.navigate('/') }}
        />
      );
    }
    return (
      <LegendList
        data={favourites}
        keyExtractor={(venue) => venue.id}
        renderItem={({ item }) => (
          <FavouriteRow venue={item} onRemove={() => removeFavourite(item)} />
        )}
        recycleItems={false}
        estimatedItemSize={VENUE_ROW_HEIGHT}
        refreshControl={refreshControl}
        ListFooterComponent={
          <Column isInset style={{ paddingTop: spacing.md, paddingBottom: UNDO_BAR_CLEARANCE }}>
            {!user && (
              <Notice
                tone="neutral"
                icon={Smartphone}
                message={t('favourites.signInHint')}
                action={{
                  label: t('favourites.signIn'),
                  onPress: () => router.navigate('/sign-in'),
                }}
              />
            )}
          </Column>
        }
        style={{ flex: 1 }}
      />
    );
  }

  return (
    <Screen>
      <TabHeader
        title={t('common.tabs.favourites')}
        subtitle={
          favourites.length > 0 ? t('favourites.count', { count: favourites.length }) : undefined
        }
      />
      {renderContent()}
      {removal && (
        <UndoBar
          key={removal.venue.id}
          message={t('favourites.removed', { name: removal.venue.name })}
          onUndo={() => undoRemoval(removal)}
          onExpire={() => setRemoval(null)}
        />
      )}
    </Screen>
  );
}
