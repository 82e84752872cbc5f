import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Column } from '@/components/stack';
import { Text } from '@/components/text';
import { useSearchOrigin } from '@/state/use-location';
import { useSearchFilter, useSearchFilterActions } from '@/state/use-search-filter';
import { spacing } from '@/theme/tokens';

import { VenueList } from './venue-list';

/** The venues that match the shared search filter, below a line that says where distances start. */
export function FilteredVenueList({ onOpenVenue }: { onOpenVenue?: () => void }): ReactElement {
  const { t } = useTranslation();
  const origin = useSearchOrigin();
  const filter = useSearchFilter();
  const { replaceFilter } = useSearchFilterActions();
  return (
    <VenueList
      filter={filter}
      onChangeFilter={replaceFilter}
      onOpenMap={() => router.navigate('/map')}
      onOpenVenue={onOpenVenue}
      caption={
        <Column isInset style={{ paddingBottom: spacing.md }}>
          <Text variant="secondary" color="textSecondary">
            {origin?.isTownCenter
              ? t('discover.sortedFromCenter', { town: origin.town?.name })
              : t('discover.sortedByDistance')}
          </Text>
        </Column>
      }
    />
  );
}
