import { type ReactElement, type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { Touchable } from '@/components/touchable';
import { floatingShadow, radius, spacing } from '@/theme/tokens';
import { createStyles } from '@/theme/use-theme';

const SNAP_TIMING = { duration: 240 };
/** A release is projected this far ahead, so that a flick reaches the next size. */
const PROJECTION_SECONDS = 0.15;
const DRAG_THRESHOLD = 8;
/** The content fades out over this distance, so that no row shows behind the home indicator. */
const FADE_DISTANCE = 40;

export type SheetSize = 'collapsed' | 'half' | 'expanded';

interface RouteSheetProps {
  heights: Record<SheetSize, number>;
  size: SheetSize;
  onSizeChange: (size: SheetSize) => void;
  /** Dragging it resizes the sheet. */
  header: ReactNode;
  onHeaderHeightChange: (height: number) => void;
  children: ReactNode;
}

/** A sheet over the map. Pressing its handle is the alternative to dragging it. */
export function RouteSheet({
  heights,
  size,
  onSizeChange,
  header,
  onHeaderHeightChange,
  children,
}: RouteSheetProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { collapsed, half, expanded } = heights;
  const restingHeight = heights[size];
  const height = useSharedValue(restingHeight);
  const heightStyle = useAnimatedStyle(() => ({ height: height.get() }));
  const contentStyle = useAnimatedStyle(() => ({
    opacity: clamp((height.get() - collapsed) / FADE_DISTANCE, 0, 1),
  }));

  useEffect(() => height.set(withTiming(restingHeight, SNAP_TIMING)), [height, restingHeight]);

  const drag = Gesture.Pan()
    .activeOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .failOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .onChange(({ changeY }) => {
      height.set(clamp(height.get() - changeY, collapsed, expanded));
    })
    .onEnd(({ velocityY }) => {
      const projectedHeight = height.get() - velocityY * PROJECTION_SECONDS;
      let nextSize: SheetSize = 'half';
      if (projectedHeight < (collapsed + half) / 2) nextSize = 'collapsed';
      if (projectedHeight > (half + expanded) / 2) nextSize = 'expanded';
      height.set(withTiming(heights[nextSize], SNAP_TIMING));
      scheduleOnRN(onSizeChange, nextSize);
    });

  const isExpanded = size === 'expanded';
  return (
    <Animated.View style={[styles.sheet, heightStyle]}>
      <GestureDetector gesture={drag}>
        <View
          collapsable={false}
          onLayout={({ nativeEvent }) => onHeaderHeightChange(nativeEvent.layout.height)}
          style={styles.header}
        >
          <Touchable
            aria-label={t(isExpanded ? 'route.collapseList' : 'route.expandList')}
            hitSlop={{ top: 12, bottom: 12 }}
            onPress={() => onSizeChange(isExpanded ? 'half' : 'expanded')}
            style={styles.handle}
          >
            <View style={styles.indicator} />
          </Touchable>
          {header}
        </View>
      </GestureDetector>
      <Animated.View aria-hidden={size === 'collapsed'} style={[styles.content, contentStyle]}>
        {children}
      </Animated.View>
    </Animated.View>
  );
}

const useStyles = createStyles((colors) => ({
  sheet: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
    backgroundColor: colors.background,
    boxShadow: floatingShadow,
    overflow: 'hidden',
  },
  content: { flex: 1 },
  header: { paddingBottom: spacing.sm },
  handle: { alignSelf: 'center', paddingVertical: spacing.sm, paddingHorizontal: spacing.xl },
  indicator: { width: 38, height: 5, borderRadius: radius.full, backgroundColor: colors.border },
}));
