import { type ReactElement, type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { radius, spacing } from '@/theme/tokens';
import { useColors } from '@/theme/use-theme';

import { Column, Row } from './stack';

const PULSE_DURATION_MS = 800;

/** Pulses its `SkeletonBlock`s, and is one "loading" element to a screen reader. */
export function Skeleton({
  children,
  isInset = true,
}: {
  children: ReactNode;
  isInset?: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.6, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[{ gap: spacing.screen, paddingHorizontal: isInset ? spacing.screen : 0 }, pulseStyle]}
    >
      {children}
    </Animated.View>
  );
}

export function SkeletonBlock(
  style: Pick<ViewStyle, 'width' | 'height' | 'aspectRatio' | 'borderRadius' | 'flex'>,
): ReactElement {
  const colors = useColors();
  return <View style={[{ borderRadius: radius.card, backgroundColor: colors.surface }, style]} />;
}

/** The skeleton of a list whose rows have a square picture beside three lines. */
export function RowsSkeleton({
  rowCount = 5,
  pictureSize = 76,
  isInset,
}: {
  rowCount?: number;
  pictureSize?: number;
  isInset?: boolean;
}): ReactElement {
  return (
    <Skeleton isInset={isInset}>
      {Array.from({ length: rowCount }, (_, index) => (
        <Row key={index} gap="md">
          <SkeletonBlock width={pictureSize} height={pictureSize} />
          <Column gap="sm" isFlexible>
            <SkeletonBlock width="65%" height={16} />
            <SkeletonBlock width="85%" height={12} />
            <SkeletonBlock width="40%" height={12} />
          </Column>
        </Row>
      ))}
    </Skeleton>
  );
}
