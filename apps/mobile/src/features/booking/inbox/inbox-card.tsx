import { type Booking, getEffectiveStatus } from '@restaurant-finder/domain';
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
import { useIsCompact } from '../use-is-compact';

export const INBOX_CARD_HEIGHT = 144;

interface InboxCardProps {
  booking: Booking;
  showsVenue: boolean;
  showsStatus: boolean;
}

export function InboxCard({ booking, showsVenue, showsStatus }: InboxCardProps): ReactElement {
  const { t } = useTranslation();
  const links = useLinks();
  const isCompact = useIsCompact();
  const { times, nights, rooms, party } = useBookingLabels(booking);
  const status = getEffectiveStatus(booking, useNow());
  const { contactPhone, note } = booking;
  const guestName = booking.contactName ?? t('booking.detail.deletedGuest');
  return (
    <Card>
      <Row gap="xs">
        <Touchable
          role="link"
          onPress={() => router.navigate(`/bookings/${booking.id}`)}
          style={{ flex: 1 }}
        >
          <Row gap="md">
            {!isCompact && <DateTile date={booking.date} caption="shortWeekday" />}
            <Column isFlexible>
              <Text variant="cardTitle">
                {nights ? joinParts(nights, rooms) : joinParts(times, party)}
              </Text>
              <Text variant="secondary" color="textSecondary">
                {joinParts(nights ? party : t(`booking.types.${booking.type}`), guestName)}
              </Text>
              {showsVenue && (
                <Text variant="caption" color="textSecondary" numberOfLines={1}>
                  {booking.venue.name}
                </Text>
              )}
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
      {status === 'pending' && <AnswerButtons booking={booking} isCompact />}
      {showsStatus && <BookingStatusBadge booking={booking} />}
    </Card>
  );
}
