import { BOOKING_TYPES, type BookingType, type ManagedVenue } from '@restaurant-finder/domain';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import Zap from 'lucide-react-native/icons/zap';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useBookingSettings, useSetBookingTypes } from '@/api/booking-settings';
import { Divider } from '@/components/divider';
import { ErrorNotice } from '@/components/error-notice';
import { toggleItem } from '@/components/filter/toggle-item';
import { ListGroup, ListRow } from '@/components/list-group';
import { ScrollBody } from '@/components/scroll-body';
import { SkeletonBlock } from '@/components/skeleton';
import { Column } from '@/components/stack';
import { Text } from '@/components/text';
import { useIsOffline } from '@/state/use-connection';
import type { IllustrationName } from '@/theme/illustrations';

import { VenueScreen } from '../editor/operator-screen';
import { EntriesSkeleton, ParagraphSkeleton, ScreenSkeleton } from '../editor/skeletons';
import { ToggleRow } from '../editor/toggle';
import { openVenuePage } from '../editor/venue-routes';

const ILLUSTRATIONS: Record<BookingType, IllustrationName> = {
  table: 'spaghetti',
  lodging: 'bed',
  catering: 'pan',
  event_room: 'champagne',
};

function BookingTypeSettings({ venue }: { venue: ManagedVenue }): ReactElement {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const setBookingTypes = useSetBookingTypes();
  const settings = useBookingSettings(venue.id).data;
  // The switches move at once, and return if the server refuses the change.
  const { bookingTypes } = setBookingTypes.isPending ? setBookingTypes.variables : venue;

  function toggleBookingType(bookingType: BookingType): void {
    setBookingTypes.mutate({
      venueId: venue.id,
      version: venue.version,
      bookingTypes: toggleItem(bookingTypes, bookingType) ?? [],
    });
  }

  return (
    <ScrollBody>
      <Text color="textSecondary">{t('operator.bookingTypes.introduction')}</Text>
      <ErrorNotice error={setBookingTypes.error} />
      <Column gap="md">
        {BOOKING_TYPES.map((bookingType, index) => (
          <Fragment key={bookingType}>
            {index > 0 && <Divider />}
            <ToggleRow
              illustration={ILLUSTRATIONS[bookingType]}
              label={t(`booking.types.${bookingType}`)}
              description={t(`operator.bookingTypes.descriptions.${bookingType}`)}
              isOn={bookingTypes.includes(bookingType)}
              isDisabled={isOffline}
              onChange={() => toggleBookingType(bookingType)}
            />
          </Fragment>
        ))}
      </Column>
      <ListGroup>
        <ListRow
          icon={Zap}
          label={t('operator.instant.title')}
          value={t(venue.instantConfirmation ? 'operator.instant.on' : 'operator.instant.off')}
          isDisabled={!bookingTypes.includes('table')}
          onPress={() => openVenuePage(venue.id, 'instant-confirmation')}
        />
        <ListRow
          icon={CalendarOff}
          label={t('operator.blockedDates.title')}
          value={
            settings?.blockedDates.length
              ? t('operator.blockedDates.count', { count: settings.blockedDates.length })
              : undefined
          }
          onPress={() => openVenuePage(venue.id, 'blocked-dates')}
        />
      </ListGroup>
    </ScrollBody>
  );
}

function BookingTypesSkeleton(): ReactElement {
  return (
    <ScreenSkeleton hasFooter={false}>
      <ParagraphSkeleton />
      <EntriesSkeleton rowCount={BOOKING_TYPES.length} trailing="switch" />
      <SkeletonBlock height={104} />
    </ScreenSkeleton>
  );
}

export function BookingTypesScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <VenueScreen title={t('operator.bookingTypes.title')} skeleton={<BookingTypesSkeleton />}>
      {(venue) => <BookingTypeSettings venue={venue} />}
    </VenueScreen>
  );
}
