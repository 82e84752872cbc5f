import {
  countMenuItems,
  isSpecialActive,
  type ManagedVenue,
  MAX_VENUE_PHOTOS,
} from '@restaurant-finder/domain';
import BadgePercent from 'lucide-react-native/icons/badge-percent';
import BookOpen from 'lucide-react-native/icons/book-open';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Clock from 'lucide-react-native/icons/clock';
import Images from 'lucide-react-native/icons/images';
import Store from 'lucide-react-native/icons/store';
import Tag from 'lucide-react-native/icons/tag';
import Ticket from 'lucide-react-native/icons/ticket';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useRecurringSpecials } from '@/api/recurring-specials';
import { ListGroup, ListRow } from '@/components/list-group';
import { useNow } from '@/state/use-now';

import { openVenuePage, type VenuePage } from '../editor/venue-routes';

function formatCount(count: number): string | undefined {
  return count > 0 ? String(count) : undefined;
}

export function EditorLinks({ venue }: { venue: ManagedVenue }): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const recurringCount = useRecurringSpecials(venue.id).data?.items.length ?? 0;
  const activeCount = venue.specials.filter(
    (special) => !special.hiddenReason && isSpecialActive(special, now),
  ).length;
  const dishCount = countMenuItems(venue.menu);
  const openPage = (page: VenuePage) => () => openVenuePage(venue.id, page);
  return (
    <>
      <ListGroup>
        <ListRow
          icon={BadgePercent}
          label={t('operator.specials.title')}
          value={
            activeCount > 0
              ? t('operator.specials.activeCount', { count: activeCount })
              : formatCount(venue.specials.length + recurringCount)
          }
          onPress={openPage('specials')}
        />
        <ListRow
          icon={BookOpen}
          label={t('operator.menu.title')}
          value={dishCount > 0 ? t('operator.menu.dishCount', { count: dishCount }) : undefined}
          onPress={openPage('menu')}
        />
        <ListRow
          icon={Tag}
          label={t('operator.offers.title')}
          value={formatCount(venue.offers.length)}
          onPress={openPage('offers')}
        />
        <ListRow
          icon={Ticket}
          label={t('operator.events.title')}
          value={formatCount(venue.events.length)}
          onPress={openPage('events')}
        />
      </ListGroup>
      <ListGroup>
        <ListRow icon={Store} label={t('operator.profile.title')} onPress={openPage('profile')} />
        <ListRow
          icon={Images}
          label={t('operator.photos.title')}
          value={t('operator.photos.count', {
            count: venue.photos.length,
            maxCount: MAX_VENUE_PHOTOS,
          })}
          onPress={openPage('photos')}
        />
        <ListRow icon={Clock} label={t('operator.hours.title')} onPress={openPage('hours')} />
        <ListRow
          icon={CalendarCheck}
          label={t('operator.bookingTypes.title')}
          value={
            venue.bookingTypes
              .map((bookingType) => t(`operator.bookingTypes.short.${bookingType}`))
              .join(', ') || t('operator.bookingTypes.none')
          }
          onPress={openPage('booking-types')}
        />
      </ListGroup>
    </>
  );
}
