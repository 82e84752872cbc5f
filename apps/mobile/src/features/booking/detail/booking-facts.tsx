import type { Booking } from '@restaurant-finder/domain';
import type { LucideIcon } from 'lucide-react-native';
import CalendarIcon from 'lucide-react-native/icons/calendar';
import LogOut from 'lucide-react-native/icons/log-out';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/card';
import { Icon } from '@/components/icon';
import { Column, Row } from '@/components/stack';
import { Text } from '@/components/text';
import { useFormat } from '@/i18n/use-format';
import { bookingTypeIcons } from '@/theme/booking-type-icons';

import { useBookingLabels } from '../use-booking-labels';

function Fact({
  icon,
  value,
  caption,
}: {
  icon: LucideIcon;
  value: string;
  caption: string | null;
}): ReactElement {
  return (
    <Row accessible gap="md">
      <Icon icon={icon} color="textSecondary" />
      <Column isFlexible>
        <Text variant="bodyStrong">{value}</Text>
        {Boolean(caption) && (
          <Text variant="secondary" color="textSecondary">
            {caption}
          </Text>
        )}
      </Column>
    </Row>
  );
}

export function BookingFacts({ booking }: { booking: Booking }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const { times, scope } = useBookingLabels(booking);
  const { type, date, endDate, contactName, contactPhone } = booking;
  return (
    <Card>
      <Fact
        icon={CalendarIcon}
        value={formatDate(date, 'full')}
        caption={endDate ? t('booking.detail.checkIn') : times}
      />
      {endDate !== null && (
        <Fact
          icon={LogOut}
          value={formatDate(endDate, 'full')}
          caption={t('booking.detail.checkOut')}
        />
      )}
      <Fact icon={bookingTypeIcons[type]} value={scope} caption={t(`booking.types.${type}`)} />
      <Fact
        icon={UserRound}
        value={contactName ?? t('booking.detail.deletedGuest')}
        caption={contactPhone}
      />
    </Card>
  );
}
