import type { TownWithVenueCount } from '@restaurant-finder/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useTownSearch } from '@/api/towns';
import { EmptyState } from '@/components/empty-state';
import { ICON_TILE_SIZE } from '@/components/icon-tile';
import { QueryView } from '@/components/query-view';
import { Skeleton, SkeletonBlock } from '@/components/skeleton';
import { Column, Row } from '@/components/stack';
import { spacing } from '@/theme/tokens';

import { TownRow } from './town-row';

interface TownResultsProps {
  query: string;
  onSelect: (town: TownWithVenueCount) => void;
}

function TownsSkeleton(): ReactElement {
  return (
    <Skeleton isInset={false}>
      <Column>
        {[0, 1, 2, 3].map((index) => (
          <Row key={index} gap="md" style={{ paddingVertical: spacing.sm }}>
            <SkeletonBlock width={ICON_TILE_SIZE} height={ICON_TILE_SIZE} />
            <Column gap="sm" isFlexible>
              <SkeletonBlock width="55%" height={16} />
              <SkeletonBlock width="40%" height={12} />
            </Column>
          </Row>
        ))}
      </Column>
    </Skeleton>
  );
}

export function TownResults({ query, onSelect }: TownResultsProps): ReactElement {
  const { t } = useTranslation();
  const search = useTownSearch(query);
  const hasMessage = search.data
    ? search.data.items.length === 0
    : search.isError || search.isPaused;
  // A message is not centred on the screen, because the keyboard covers the lower half.
  return (
    <Column style={hasMessage && { paddingTop: spacing.xxl }}>
      <QueryView query={search} skeleton={<TownsSkeleton />}>
        {({ items }) =>
          items.length === 0 ? (
            <EmptyState
              illustration="search"
              title={t('towns.noMatch.title')}
              message={t('towns.noMatch.message')}
            />
          ) : (
            items.map((town) => (
              <TownRow key={town.id} town={town} onPress={() => onSelect(town)} />
            ))
          )
        }
      </QueryView>
    </Column>
  );
}
