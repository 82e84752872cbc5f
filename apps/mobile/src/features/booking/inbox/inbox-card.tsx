import { getEffectiveStatus, type Booking } from '@restaurant-finder/domain';
import { router } from 'expo-router';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/card';
import { DateTile } from '@/components/date-tile';
import { IconButton } from '@/components/icon-button';
import { Column, Row } from '@/components/stack';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { useLinks } from '@/components/use-links';
import { joinParts } from '@/i18n/format-dates';
import { useNow } from '@/state/use-now';
import { AnswerButtons } from '../answer-buttons';
import { BookingStatusBadge } from '../booking-status-badge';
import { useBookingLabels } from '../use-booking-labels';

export const INBOX_CARD_HEIGHT = 144;

export function InboxCard({
  booking,
  showsVenue,
}: {
  booking: Booking;
  showsVenue: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const links = useLinks();
  const { times, scope } = useBookingLabels(booking);
  const isPending = getEffectiveStatus(booking, useNow()) === 'pending';
  const { contactPhone, note } = booking;
  const guestName = booking.contactName ?? t('booking.detail.deletedGuest');
  return (
    <Card>
      <Row gap="xs">
        <Touchable
          role="link"
          onPress={() => router.push(`/bookings/${booking.id}`)}
          style={{ flex: 1 }}
        >
          <Row gap="md">
            <DateTile date={booking.date} caption="shortWeekday" />
            <Column isFlexible>
              <Text variant="cardTitle">{joinParts(times, scope)}</Text>
              <Text variant="secondary" color="textSecondary">
                {joinParts(
                  t(`booking.types.${booking.type}`),
                  guestName,
                  showsVenue && booking.venue.name,
                )}
              </Text>
            </Column>
          </Row>
        </Touchable>
        {contactPhone !== null && (
          <IconButton
            icon={Phone}
            variant="surface"
            label={t('booking.detail.callGuest', { name: guestName })}
            onPress={() => links.callPhoneNumber(contactPhone)}
          />
        )}
      </Row>
      {note !== null && <Text variant="secondary">{t('common.quote', { text: note })}</Text>}
      {isPending ? (
        <AnswerButtons booking={booking} isCompact />
      ) : (
        <BookingStatusBadge booking={booking} />
      )}
    </Card>
  );
}
