import type { TownWithVenueCount } from '@restaurant-finder/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useTownSearch } from '@/api/towns';
import { EmptyState } from '@/components/empty-state';
import { ICON_TILE_SIZE } from '@/components/icon-tile';
import { QueryView } from '@/components/query-view';
import { RowsSkeleton } from '@/components/skeleton';
import { Column } from '@/components/stack';
import { TownRow } from './town-row';

interface TownResultsProps {
  query: string;
  onSelect: (town: TownWithVenueCount) => void;
}

export function TownResults({ query, onSelect }: TownResultsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <QueryView
      query={useTownSearch(query)}
      skeleton={<RowsSkeleton pictureSize={ICON_TILE_SIZE} isInset={false} />}
    >
      {({ items }) => (
        <Column>
          {items.map((town) => (
            <TownRow key={town.id} town={town} onPress={() => onSelect(town)} />
          ))}
          {items.length === 0 && (
            <EmptyState
              illustration="search"
              title={t('towns.noMatch.title')}
              message={t('towns.noMatch.message')}
            />
          )}
        </Column>
      )}
    </QueryView>
  );
}
