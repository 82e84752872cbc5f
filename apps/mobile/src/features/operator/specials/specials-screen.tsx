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
import { Column, Row } from '@/components/stack';
import { Text } from '@/components/text';
import { useFormat } from '@/i18n/use-format';
import { useNow } from '@/state/use-now';
import { EntryList } from '../editor/entry-list';
import { EntryRow } from '../editor/entry-row';
import { HiddenBadge } from '../editor/hidden-content';
import { openVenuePage } from '../editor/venue-routes';
import { FormSkeleton, VenueScreen } from '../editor/venue-screen';

function SpecialList({
  venue,
  weeklySpecials,
}: {
  venue: ManagedVenue;
  weeklySpecials: RecurringSpecial[];
}): ReactElement {
  const { t } = useTranslation();
  const { formatPrice, formatInstant, formatWeekday } = useFormat();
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
            {weeklySpecials.map(({ id: specialId, title, days, startTime, endTime }) => (
              <EntryRow
                key={specialId}
                title={title}
                description={`${startTime}–${endTime}`}
                onPress={() => openVenuePage(id, 'weekly-special', specialId)}
              >
                {days.map(({ weekday, dish, priceCents }) => (
                  <Row key={weekday} gap="sm">
                    <Text variant="secondaryStrong" style={{ minWidth: 32 }}>
                      {formatWeekday(weekday, 'short')}
                    </Text>
                    <Column isFlexible>
                      <Text variant="secondary" numberOfLines={1}>
                        {dish}
                      </Text>
                    </Column>
                    {priceCents !== null && (
                      <Text variant="secondary" isTabular>
                        {formatPrice(priceCents)}
                      </Text>
                    )}
                  </Row>
                ))}
              </EntryRow>
            ))}
          </Column>
        )}
      </ScrollBody>
    </EntryList>
  );
}

function SpecialsContent({ venue }: { venue: ManagedVenue }): ReactElement {
  return (
    <QueryView query={useRecurringSpecials(venue.id)} skeleton={<FormSkeleton />}>
      {({ items }) => <SpecialList venue={venue} weeklySpecials={items} />}
    </QueryView>
  );
}

export function SpecialsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <VenueScreen title={t('operator.specials.title')}>
      {(venue) => <SpecialsContent venue={venue} />}
    </VenueScreen>
  );
}
