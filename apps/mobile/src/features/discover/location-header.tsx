import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useUnreadCount } from '@/api/notifications';
import { Icon } from '@/components/icon';
import { IconButton } from '@/components/icon-button';
import { Row } from '@/components/stack';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { useLocationState, useSearchOrigin } from '@/state/use-location';
import { spacing } from '@/theme/tokens';

export function LocationHeader(): ReactElement {
  const { t } = useTranslation();
  const origin = useSearchOrigin();
  const { status } = useLocationState();
  const unreadCount = useUnreadCount();
  const hasNoOrigin = origin === null && status === 'unavailable';
  const title = origin?.town?.name ?? t(hasNoOrigin ? 'discover.chooseTown' : 'discover.nearMe');
  return (
    <Row
      gap="md"
      justify="space-between"
      isInset
      style={{ paddingTop: spacing.xs, paddingBottom: spacing.sm }}
    >
      <Touchable
        aria-label={title}
        accessibilityHint={t('discover.changeLocation')}
        onPress={() => router.navigate('/towns')}
        style={{ flexShrink: 1 }}
      >
        <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={1.4}>
          {t('discover.tagline')}
        </Text>
        <Row gap="xs">
          <Text variant="title" numberOfLines={1} maxFontSizeMultiplier={1.3}>
            {title}
          </Text>
          <Icon icon={ChevronDown} size={24} color="accent" />
        </Row>
      </Touchable>
      <IconButton
        icon={Bell}
        variant="surface"
        label={
          unreadCount > 0
            ? t('notifications.labelWithUnread', { count: unreadCount })
            : t('notifications.title')
        }
        badgeCount={unreadCount}
        onPress={() => router.navigate('/notifications')}
      />
    </Row>
  );
}
