import { MAX_QUERY_LENGTH, type Town } from '@restaurant-finder/domain';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPin from 'lucide-react-native/icons/map-pin';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { usePreferredTowns, useTownSearch } from '@/api/towns';
import { EmptyState } from '@/components/empty-state';
import { ListGroup, ListRow } from '@/components/list-group';
import { QueryView } from '@/components/query-view';
import { SearchField } from '@/components/search-field';
import { Sheet } from '@/components/sheet';
import { Skeleton, SkeletonBlock } from '@/components/skeleton';
import { Column } from '@/components/stack';
import { useDebouncedValue } from '@/components/use-debounced-value';
import { joinParts } from '@/i18n/format-dates';

import type { Waypoint, WaypointRole } from './waypoints';

/** Keeps the search field in place while the number of results changes. */
const MIN_HEIGHT_RATIO = 0.7;

interface WaypointPickerProps {
  role: WaypointRole;
  onSelect: (waypoint: Waypoint) => void;
  onClose: () => void;
}

export function WaypointPicker({ role, onSelect, onClose }: WaypointPickerProps): ReactElement {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const [text, setText] = useState('');
  const query = useDebouncedValue(text.trim());
  const townSearch = useTownSearch(query);
  const preferredTowns = usePreferredTowns().items;

  function renderTown(town: Town): ReactElement {
    return (
      <ListRow
        key={town.id}
        icon={MapPin}
        label={town.name}
        description={joinParts(town.district, town.state)}
        trailingIcon={null}
        onPress={() => onSelect(town)}
      />
    );
  }

  return (
    <Sheet title={t(`route.${role}`)} onClose={onClose}>
      <Column gap="lg" style={{ minHeight: height * MIN_HEIGHT_RATIO }}>
        <SearchField
          autoFocus
          placeholder={t('towns.searchPlaceholder')}
          maxLength={MAX_QUERY_LENGTH}
          value={text}
          onChangeText={setText}
        />
        {query === '' ? (
          <ListGroup>
            <ListRow
              icon={LocateFixed}
              label={t('route.myLocation')}
              trailingIcon={null}
              onPress={() => onSelect('position')}
            />
            {preferredTowns.map(renderTown)}
          </ListGroup>
        ) : (
          <QueryView
            query={townSearch}
            skeleton={
              <Skeleton isInset={false}>
                <SkeletonBlock height={190} />
              </Skeleton>
            }
          >
            {({ items }) =>
              items.length > 0 ? (
                <ListGroup>{items.map(renderTown)}</ListGroup>
              ) : (
                <EmptyState
                  illustration="search"
                  title={t('towns.noMatch.title')}
                  message={t('towns.noMatch.message')}
                />
              )
            }
          </QueryView>
        )}
      </Column>
    </Sheet>
  );
}
