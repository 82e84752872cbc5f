import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';

import { useAdapters } from '@/adapters/context';
import { SplitRow } from '@/components/split-row';
import { Text } from '@/components/text';
import { TextButton } from '@/components/text-button';
import { floatingShadow, radius, spacing } from '@/theme/tokens';
import { createStyles } from '@/theme/use-theme';

const UNDO_TIMEOUT_MS = 8000;
const ENTRY_DURATION_MS = 180;

/** Bottom padding that keeps the last row of a list clear of the bar. */
export const UNDO_BAR_CLEARANCE = 80;

interface UndoBarProps {
  message: string;
  onUndo: () => void;
  onExpire: () => void;
}

/** A toast with a button, which the system's toasts cannot have. */
export function UndoBar({ message, onUndo, onExpire }: UndoBarProps): ReactElement {
  const { t } = useTranslation();
  const { clock } = useAdapters();
  const styles = useStyles();
  const expire = useEffectEvent(onExpire);

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
    return clock.scheduleTimeout(() => expire(), UNDO_TIMEOUT_MS);
  }, [clock, message]);

  return (
    <Animated.View entering={FadeInDown.duration(ENTRY_DURATION_MS)} style={styles.bar}>
      <SplitRow
        align="center"
        trailing={<TextButton label={t('common.undo')} color="background" onPress={onUndo} />}
      >
        <Text variant="secondary" color="background" numberOfLines={2}>
          {message}
        </Text>
      </SplitRow>
    </Animated.View>
  );
}

const useStyles = createStyles((colors) => ({
  bar: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    bottom: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radius.button,
    backgroundColor: colors.text,
    boxShadow: floatingShadow,
  },
}));
