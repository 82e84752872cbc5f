import {
  getBerlinDateTime,
  isSpecialActive,
  type ManagedVenue,
  type RecurringSpecial,
} from '@restaurant-finder/domain';
import BadgePercent from 'lucide-react-native/icons/badge-percent';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useRecurringSpecials } from '@/api/recurring-specials';
import { Badge } from '@/components/badge';
import { QueryView } from '@/components/query-view';
import { ScrollBody } from '@/components/scroll-body';
import { Section } from '@/components/section';
import { Column } from '@/components/stack';
import { useFormat } from '@/i18n/use-format';
import { useNow } from '@/state/use-now';

import { EntryList } from '../editor/entry-list';
import { EntryRow } from '../editor/entry-row';
import { HiddenBadge } from '../editor/hidden-content';
import { VenueScreen } from '../editor/operator-screen';
import { EntryListSkeleton } from '../editor/skeletons';
import { openVenuePage, useVenueParameters } from '../editor/venue-routes';
import { WeeklySpecialRow } from './weekly-special-row';

function SpecialList({
  venue,
  weeklySpecials,
}: {
  venue: ManagedVenue;
  weeklySpecials: RecurringSpecial[];
}): ReactElement {
  const { t } = useTranslation();
  const { formatPrice, formatInstant } = useFormat();
  const now = useNow();
  const { id, specials } = venue;
  return (
    <EntryList
      isEmpty={specials.length + weeklySpecials.length === 0}
      emptyState={{
        illustration: 'tag',
        title: t('operator.specials.emptyTitle'),
        message: t('operator.specials.emptyMessage'),
      }}
      addLabel={t('operator.specials.add')}
      onAdd={() => openVenuePage(id, 'special')}
      secondaryAction={{
        label: t('operator.weekly.add'),
        onPress: () => openVenuePage(id, 'weekly-special'),
      }}
    >
      <ScrollBody>
        {specials.length > 0 && (
          <Column>
            <Section title={t('operator.specials.single')} />
            {specials.map((special) => (
              <EntryRow
                key={special.id}
                title={special.title}
                description={`${formatInstant(special.startsAt)}–${getBerlinDateTime(special.endsAt).time}`}
                value={special.priceCents === null ? undefined : formatPrice(special.priceCents)}
                onPress={() => openVenuePage(id, 'special', special.id)}
              >
                <HiddenBadge hiddenReason={special.hiddenReason} />
                {!special.hiddenReason && isSpecialActive(special, now) && (
                  <Badge tone="warning" icon={BadgePercent} label={t('operator.specials.active')} />
                )}
              </EntryRow>
            ))}
          </Column>
        )}
        {weeklySpecials.length > 0 && (
          <Column>
            <Section title={t('operator.specials.weekly')} />
            {weeklySpecials.map((special) => (
              <WeeklySpecialRow
                key={special.id}
                special={special}
                onPress={() => openVenuePage(id, 'weekly-special', special.id)}
              />
            ))}
          </Column>
        )}
      </ScrollBody>
    </EntryList>
  );
}

export function SpecialsScreen(): ReactElement {
  const { t } = useTranslation();
  const weeklyQuery = useRecurringSpecials(useVenueParameters().venueId);
  return (
    <VenueScreen title={t('operator.specials.title')} skeleton={<EntryListSkeleton />}>
      {(venue) => (
        <QueryView query={weeklyQuery} skeleton={<EntryListSkeleton />}>
          {({ items }) => <SpecialList venue={venue} weeklySpecials={items} />}
        </QueryView>
      )}
    </VenueScreen>
  );
}
