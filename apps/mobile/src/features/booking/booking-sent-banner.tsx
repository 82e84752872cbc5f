import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, { ZoomIn } from 'react-native-reanimated';

import { useBooking } from '@/api/bookings';
import { Card } from '@/components/card';
import { Illustration } from '@/components/illustration';
import { Column, Row } from '@/components/stack';
import { Text } from '@/components/text';
import { spacing } from '@/theme/tokens';
import { useColors } from '@/theme/use-theme';

const NAVIGATION_DURATION_MS = 250;

/** The success message above My bookings. It renders while the booking is pending or confirmed. */
export function BookingSentBanner({ bookingId }: { bookingId: string }): ReactElement | null {
  const { t } = useTranslation();
  const colors = useColors();
  const booking = useBooking(bookingId).data;
  if (booking?.status !== 'pending' && booking?.status !== 'confirmed') return null;
  return (
    <Card
      variant="filled"
      style={{
        marginHorizontal: spacing.screen,
        marginBottom: spacing.md,
        backgroundColor: colors.successSurface,
      }}
    >
      <Row gap="md">
        <Animated.View entering={ZoomIn.delay(NAVIGATION_DURATION_MS).springify()}>
          <Illustration name={booking.status === 'pending' ? 'checkMark' : 'party'} size={48} />
        </Animated.View>
        <Column isFlexible>
          <Text variant="cardTitle" color="success">
            {t(`booking.sent.${booking.status}`)}
          </Text>
          <Text variant="secondary">
            {t(`booking.sent.${booking.status}Message`, { venue: booking.venue.name })}
          </Text>
        </Column>
      </Row>
    </Card>
  );
}
