import type { Booking } from '@restaurant-finder/domain';
import { router } from 'expo-router';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Navigation from 'lucide-react-native/icons/navigation';
import Phone from 'lucide-react-native/icons/phone';
import Store from 'lucide-react-native/icons/store';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionTile, ActionTiles } from '@/components/action-tiles';
import { ScrollBody } from '@/components/scroll-body';
import { Section } from '@/components/section';
import { useLinks } from '@/components/use-links';
import { formatAddress } from '@/i18n/format-address';
import { BookedVenueHeader } from '../booked-venue-header';
import { BookingStatusBadge } from '../booking-status-badge';
import { Quotation } from '../quotation';
import { useAddToCalendar } from '../use-add-to-calendar';
import { BookingFacts } from './booking-facts';
import { BookingHistory } from './booking-history';

export function BookingDetails({ booking }: { booking: Booking }): ReactElement {
  const { t } = useTranslation();
  const links = useLinks();
  const addToCalendar = useAddToCalendar(booking);
  const { venue, reason, note } = booking;
  const isGuest = booking.viewerRole === 'guest';
  const otherPartyPhone = isGuest ? venue.phone : booking.contactPhone;
  return (
    <ScrollBody>
      <BookedVenueHeader venue={venue} description={formatAddress(venue)}>
        <BookingStatusBadge booking={booking} />
      </BookedVenueHeader>
      {reason !== null && (
        <Section variant="field" title={t('booking.detail.reason')}>
          <Quotation text={reason} />
        </Section>
      )}
      <BookingFacts booking={booking} />
      <ActionTiles>
        {otherPartyPhone !== null && (
          <ActionTile
            icon={Phone}
            label={t('venue.call')}
            onPress={() => links.callPhoneNumber(otherPartyPhone)}
          />
        )}
        {isGuest && (
          <ActionTile
            icon={Navigation}
            label={t('venue.directions')}
            onPress={() => links.openDirections(venue)}
          />
        )}
        {booking.status === 'confirmed' && (
          <ActionTile
            icon={CalendarPlus}
            label={t('booking.form.calendar')}
            onPress={addToCalendar}
          />
        )}
        {isGuest && venue.id !== null && (
          <ActionTile
            icon={Store}
            label={t('booking.detail.showVenue')}
            onPress={() => router.navigate(`/venues/${venue.id}`)}
          />
        )}
      </ActionTiles>
      {note !== null && (
        <Section variant="field" title={t('booking.form.note')}>
          <Quotation text={note} />
        </Section>
      )}
      <Section variant="field" title={t('booking.detail.history')}>
        <BookingHistory history={booking.history} />
      </Section>
    </ScrollBody>
  );
}
