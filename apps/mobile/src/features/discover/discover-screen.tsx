import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/screen';
import { SearchButton } from '@/components/search-field';
import { Section } from '@/components/section';
import { Column } from '@/components/stack';
import { TextButton } from '@/components/text-button';
import type { SearchFilter } from '@/state/stores';
import { useLocationState, useSearchOrigin } from '@/state/use-location';
import { useSearchFilterActions } from '@/state/use-search-filter';
import { spacing } from '@/theme/tokens';

import { AreaTiles } from './area-tiles';
import { LocationHeader } from './location-header';
import { MissingOrigin } from './missing-origin';
import { VenueList } from './venue-list';

const NO_FILTER: SearchFilter = {};

export function DiscoverScreen(): ReactElement {
  const { t } = useTranslation();
  const origin = useSearchOrigin();
  const { status } = useLocationState();
  const { replaceFilter } = useSearchFilterActions();

  function openWithFilter(path: '/results' | '/search' | '/map', filter: SearchFilter): void {
    replaceFilter(filter);
    router.navigate(path);
  }

  return (
    <Screen>
      <LocationHeader />
      {origin === null && status === 'unavailable' ? (
        <MissingOrigin />
      ) : (
        <VenueList
          filter={NO_FILTER}
          onChangeFilter={(filter) => openWithFilter('/results', filter)}
          onOpenMap={() => openWithFilter('/map', NO_FILTER)}
          header={
            <Column gap="lg" style={{ paddingVertical: spacing.xs }}>
              <Column isInset>
                <SearchButton
                  label={t('discover.searchPlaceholder')}
                  onPress={() => openWithFilter('/search', NO_FILTER)}
                />
              </Column>
              <AreaTiles onSelect={(area) => openWithFilter('/results', { area })} />
            </Column>
          }
          caption={
            <Column isInset>
              <Section
                title={t(origin?.isTownCenter ? 'discover.closestToCenter' : 'discover.closest')}
                action={
                  <TextButton
                    label={t('discover.seeAll')}
                    onPress={() => openWithFilter('/results', NO_FILTER)}
                  />
                }
              />
            </Column>
          }
        />
      )}
    </Screen>
  );
}
