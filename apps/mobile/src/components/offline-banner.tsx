import { useQueryClient } from '@tanstack/react-query';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import { useIsDataOutdated, useIsOffline } from '@/state/use-connection';
import { radius, spacing } from '@/theme/tokens';
import { createStyles } from '@/theme/use-theme';

import { Icon } from './icon';
import { Text } from './text';

/** Shown while data cannot be refreshed. If only the server is at fault, a tap retries. */
export function OfflineBanner(): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const queryClient = useQueryClient();
  const canRetry = !useIsOffline();
  if (!useIsDataOutdated()) return null;
  return (
    <Pressable
      role={canRetry ? 'button' : 'alert'}
      accessibilityHint={canRetry ? t('common.retry') : undefined}
      onPress={canRetry ? () => queryClient.refetchQueries({ type: 'active' }) : undefined}
      hitSlop={6}
      style={styles.banner}
    >
      <Icon icon={WifiOff} size={16} color="warning" />
      <Text variant="label" color="warning" maxFontSizeMultiplier={1.4}>
        {t('common.offline.banner')}
      </Text>
      {canRetry && <Icon icon={RotateCw} size={14} color="warning" />}
    </Pressable>
  );
}

const useStyles = createStyles((colors) => ({
  banner: {
    minHeight: 32,
    marginHorizontal: spacing.screen,
    marginVertical: spacing.xs,
    paddingHorizontal: spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    borderRadius: radius.small,
    backgroundColor: colors.warningSurface,
  },
}));
