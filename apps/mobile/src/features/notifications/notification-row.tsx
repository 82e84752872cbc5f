import type { NotificationKind, UserNotification } from '@restaurant-finder/domain';
import { router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import Clock from 'lucide-react-native/icons/clock';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useMarkNotificationsRead } from '@/api/notifications';
import { IconTile } from '@/components/icon-tile';
import { Column, Row } from '@/components/stack';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { useFormat } from '@/i18n/use-format';
import { useIsOffline } from '@/state/use-connection';
import { type Tone, toneColors } from '@/theme/colors';
import { radius, spacing } from '@/theme/tokens';
import { createStyles } from '@/theme/use-theme';

export const NOTIFICATION_ROW_HEIGHT = 100;

const KIND_TONES: Record<NotificationKind, Tone> = {
  booking_requested: 'warning',
  booking_reminder: 'warning',
  booking_confirmed: 'success',
  booking_confirmed_instantly: 'success',
  booking_declined: 'danger',
  booking_cancelled_by_guest: 'danger',
  booking_cancelled_by_operator: 'danger',
  booking_expired: 'neutral',
  booking_missed: 'neutral',
  application_approved: 'success',
  application_rejected: 'danger',
  claim_approved: 'success',
  claim_rejected: 'danger',
  content_hidden: 'danger',
  content_restored: 'success',
};

const TONE_ICONS: Record<Tone, LucideIcon> = {
  warning: Clock,
  success: CircleCheck,
  danger: CircleX,
  neutral: Hourglass,
};

function getTargetPath({ kind, bookingId, venueId }: UserNotification): string {
  if (bookingId) return `/bookings/${bookingId}`;
  // After a rejected claim the venue is not the user's.
  return venueId && kind !== 'claim_rejected' ? `/operator/venue/${venueId}` : '/operator';
}

export function NotificationRow({
  notification,
}: {
  notification: UserNotification;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatInstant } = useFormat();
  const markRead = useMarkNotificationsRead();
  const isOffline = useIsOffline();
  const { id, kind, title, body, isRead, createdAt } = notification;
  const tone = KIND_TONES[kind];

  function openNotification(): void {
    if (!isRead && !isOffline) markRead.mutate({ ids: [id] });
    router.navigate(getTargetPath(notification));
  }

  return (
    <Touchable role="link" onPress={openNotification}>
      <Row gap="md" align="flex-start">
        <IconTile icon={TONE_ICONS[tone]} {...toneColors[tone]} />
        <Column isFlexible style={styles.text}>
          <Text variant={isRead ? 'body' : 'button'}>{title}</Text>
          <Text variant="secondary" color="textSecondary">
            {body}
          </Text>
          <Text variant="caption" color="textSecondary">
            {formatInstant(createdAt)}
          </Text>
        </Column>
        {!isRead && (
          <View role="img" aria-label={t('notifications.unread')} style={styles.unread} />
        )}
      </Row>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  text: { gap: 2 },
  unread: {
    width: 10,
    height: 10,
    marginTop: spacing.sm,
    borderRadius: radius.full,
    backgroundColor: colors.accent,
  },
}));
