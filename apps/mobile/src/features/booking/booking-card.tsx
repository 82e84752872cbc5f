import type { Booking } from '@restaurant-finder/domain';
import { router } from 'expo-router';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Navigation from 'lucide-react-native/icons/navigation';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { Column, Row } from '@/components/stack';
import { Touchable } from '@/components/touchable';
import { useLinks } from '@/components/use-links';
import { joinParts } from '@/i18n/format-dates';
import { useNow } from '@/state/use-now';

import { BookedVenueHeader } from './booked-venue-header';
import { BookingStatusBadge } from './booking-status-badge';
import { Quotation } from './quotation';
import { useAddToCalendar } from './use-add-to-calendar';
import { useBookingLabels } from './use-booking-labels';

export const BOOKING_CARD_HEIGHT = 106;

/** A guest's booking in My bookings. */
export function BookingCard({ booking }: { booking: Booking }): ReactElement {
  const { t } = useTranslation();
  const links = useLinks();
  const addToCalendar = useAddToCalendar(booking);
  const { period, rooms, party } = useBookingLabels(booking);
  const hasEnded = new Date(booking.endsAt) <= useNow();
  return (
    <Card>
      <Touchable role="link" onPress={() => router.navigate(`/bookings/${booking.id}`)}>
        <Column gap="md">
          <BookedVenueHeader venue={booking.venue} description={joinParts(period, rooms || party)}>
            <BookingStatusBadge booking={booking} />
          </BookedVenueHeader>
          {booking.reason !== null && <Quotation text={booking.reason} />}
        </Column>
      </Touchable>
      {booking.status === 'confirmed' && !hasEnded && (
        <Row gap="sm" align="stretch">
          <Button
            variant="secondary"
            isCompact
            isFlexible
            icon={Navigation}
            label={t('venue.directions')}
            onPress={() => links.openDirections(booking.venue)}
          />
          <Button
            variant="secondary"
            isCompact
            isFlexible
            icon={CalendarPlus}
            label={t('booking.form.calendar')}
            onPress={addToCalendar}
          />
        </Row>
      )}
    </Card>
  );
}
