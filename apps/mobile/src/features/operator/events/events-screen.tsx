import { getBerlinDate } from '@restaurant-finder/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DateTile } from '@/components/date-tile';
import { ScrollBody } from '@/components/scroll-body';
import { Column } from '@/components/stack';
import { joinParts } from '@/i18n/format-dates';
import { useFormat } from '@/i18n/use-format';

import { EntryList } from '../editor/entry-list';
import { EntryRow } from '../editor/entry-row';
import { HiddenBadge } from '../editor/hidden-content';
import { VenueScreen } from '../editor/operator-screen';
import { EntryListSkeleton } from '../editor/skeletons';
import { openVenuePage } from '../editor/venue-routes';

export function EventsScreen(): ReactElement {
  const { t } = useTranslation();
  const { formatPrice, formatInstant } = useFormat();
  return (
    <VenueScreen title={t('operator.events.title')} skeleton={<EntryListSkeleton />}>
      {({ id, events }) => (
        <EntryList
          isEmpty={events.length === 0}
          emptyState={{
            illustration: 'calendar',
            title: t('operator.events.emptyTitle'),
            message: t('operator.events.emptyMessage'),
          }}
          addLabel={t('operator.events.add')}
          onAdd={() => openVenuePage(id, 'event')}
        >
          <ScrollBody>
            <Column>
              {events.map((event) => (
                <EntryRow
                  key={event.id}
                  leading={<DateTile date={getBerlinDate(event.startsAt)} caption="shortMonth" />}
                  title={event.title}
                  description={joinParts(
                    formatInstant(event.startsAt),
                    event.priceCents !== null && formatPrice(event.priceCents),
                  )}
                  onPress={() => openVenuePage(id, 'event', event.id)}
                >
                  <HiddenBadge hiddenReason={event.hiddenReason} />
                </EntryRow>
              ))}
            </Column>
          </ScrollBody>
        </EntryList>
      )}
    </VenueScreen>
  );
}
