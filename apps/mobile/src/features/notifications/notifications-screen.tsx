import { router } from 'expo-router';
import BellOff from 'lucide-react-native/icons/bell-off';
import CheckCheck from 'lucide-react-native/icons/check-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useMarkNotificationsRead, useNotifications } from '@/api/notifications';
import { useIsPushDenied } from '@/api/push-registration';
import { EmptyState } from '@/components/empty-state';
import { Header } from '@/components/header';
import { IconButton } from '@/components/icon-button';
import { ICON_TILE_SIZE } from '@/components/icon-tile';
import { Notice } from '@/components/notice';
import { PagedList } from '@/components/paged-list';
import { Screen } from '@/components/screen';
import { SignInGate } from '@/components/sign-in-gate';
import { RowsSkeleton } from '@/components/skeleton';
import { Column } from '@/components/stack';
import { useLinks } from '@/components/use-links';
import { useIsOffline } from '@/state/use-connection';
import { spacing } from '@/theme/tokens';

import { NOTIFICATION_ROW_HEIGHT, NotificationRow } from './notification-row';

export function NotificationsScreen(): ReactElement {
  const { t } = useTranslation();
  const links = useLinks();
  const query = useNotifications();
  const hasUnread = Boolean(query.data?.pages[0]?.unreadCount);
  const markRead = useMarkNotificationsRead();
  const isOffline = useIsOffline();
  const isPushDenied = useIsPushDenied();
  return (
    <Screen>
      <Header
        title={t('notifications.title')}
        action={
          hasUnread && (
            <IconButton
              icon={CheckCheck}
              label={t('notifications.markAllRead')}
              isDisabled={isOffline}
              onPress={() => markRead.mutate({})}
            />
          )
        }
      />
      <SignInGate
        illustration="bell"
        title={t('notifications.signInTitle')}
        message={t('notifications.signInMessage')}
      >
        <PagedList
          query={query}
          renderItem={(notification) => <NotificationRow notification={notification} />}
          estimatedItemSize={NOTIFICATION_ROW_HEIGHT}
          gap={spacing.screen}
          header={
            <Column isInset style={{ paddingBottom: spacing.md }}>
              {isPushDenied && (
                <Notice
                  tone="warning"
                  icon={BellOff}
                  message={t('notifications.pushOff')}
                  action={{ label: t('notifications.enablePush'), onPress: links.openSettings }}
                />
              )}
            </Column>
          }
          skeleton={<RowsSkeleton pictureSize={ICON_TILE_SIZE} />}
          empty={
            <EmptyState
              illustration="bell"
              title={t('notifications.emptyTitle')}
              message={t('notifications.emptyMessage')}
              action={{ label: t('common.discoverVenues'), onPress: () => router.dismissTo('/') }}
            />
          }
        />
      </SignInGate>
    </Screen>
  );
}
