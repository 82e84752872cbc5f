import { MAX_OFFERS } from '@restaurant-finder/domain';
import Pause from 'lucide-react-native/icons/pause';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/badge';
import { ScrollBody } from '@/components/scroll-body';
import { Column } from '@/components/stack';
import { useFormat } from '@/i18n/use-format';

import { EntryList } from '../editor/entry-list';
import { EntryRow } from '../editor/entry-row';
import { VenueScreen } from '../editor/operator-screen';
import { EntryListSkeleton } from '../editor/skeletons';
import { openVenuePage } from '../editor/venue-routes';

export function OffersScreen(): ReactElement {
  const { t } = useTranslation();
  const { formatPrice } = useFormat();
  return (
    <VenueScreen title={t('operator.offers.title')} skeleton={<EntryListSkeleton />}>
      {({ id, offers }) => (
        <EntryList
          isEmpty={offers.length === 0}
          isFull={offers.length >= MAX_OFFERS}
          emptyState={{
            illustration: 'gift',
            title: t('operator.offers.emptyTitle'),
            message: t('operator.offers.emptyMessage'),
          }}
          addLabel={t('operator.offers.add')}
          onAdd={() => openVenuePage(id, 'offer')}
        >
          <ScrollBody>
            <Column>
              {offers.map((offer) => (
                <EntryRow
                  key={offer.id}
                  title={offer.title}
                  description={offer.unit}
                  value={formatPrice(offer.priceCents)}
                  onPress={() => openVenuePage(id, 'offer', offer.id)}
                >
                  {!offer.isActive && (
                    <Badge tone="neutral" icon={Pause} label={t('operator.offers.paused')} />
                  )}
                </EntryRow>
              ))}
            </Column>
          </ScrollBody>
        </EntryList>
      )}
    </VenueScreen>
  );
}
