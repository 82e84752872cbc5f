import type { Booking } from '@restaurant-finder/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ScrollBody } from '@/components/scroll-body';
import { Section } from '@/components/section';
import { formatAddress } from '@/i18n/format-address';

import { BookedVenueHeader } from '../booked-venue-header';
import { BookingStatusBadge } from '../booking-status-badge';
import { Quotation } from '../quotation';
import { BookingFacts } from './booking-facts';
import { BookingHistory } from './booking-history';
import { BookingShortcuts } from './booking-shortcuts';

export function BookingDetails({ booking }: { booking: Booking }): ReactElement {
  const { t } = useTranslation();
  const { venue, reason, note } = booking;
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
      <BookingShortcuts booking={booking} />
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
