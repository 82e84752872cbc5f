import { getBerlinDate, type VenueDetail } from '@restaurant-finder/domain';
import { router } from 'expo-router';
import Flag from 'lucide-react-native/icons/flag';
import Store from 'lucide-react-native/icons/store';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow } from '@/components/list-group';
import { Column } from '@/components/stack';
import { Text } from '@/components/text';
import { useFormat } from '@/i18n/use-format';
import { useIsOffline } from '@/state/use-connection';

/** Where the data comes from, and the ways to correct it. */
export function VenueSourceNote({ venue }: { venue: VenueDetail }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const isOffline = useIsOffline();
  return (
    <Column gap="md">
      {venue.status === 'published' && (
        <ListGroup>
          {venue.isClaimable && (
            <ListRow
              icon={Store}
              label={t('venue.claim')}
              isDisabled={isOffline}
              onPress={() => router.navigate(`/operator/claim/${venue.id}`)}
            />
          )}
          <ListRow
            icon={Flag}
            label={t('venue.report')}
            isDisabled={isOffline}
            onPress={() => router.navigate(`/venues/${venue.id}/report`)}
          />
        </ListGroup>
      )}
      <Text variant="caption" color="textSecondary" isCentered>
        {venue.isImported
          ? t('venue.attribution')
          : t('venue.updatedOn', { date: formatDate(getBerlinDate(venue.updatedAt), 'withYear') })}
      </Text>
    </Column>
  );
}
