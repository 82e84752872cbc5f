import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { useAdapters } from '@/adapters/context';
import { FieldLabel } from '@/components/field-label';
import { Illustration } from '@/components/illustration';
import { Touchable } from '@/components/touchable';
import type { IllustrationName } from '@/theme/illustrations';
import { isLargeText } from '@/theme/large-text';
import { radius, spacing, TOUCH_TARGET_SIZE } from '@/theme/tokens';
import { createStyles } from '@/theme/use-theme';

const TRACK_WIDTH = 51;
const THUMB_SIZE = 27;
const THUMB_MARGIN = 2;
const THUMB_TRAVEL = TRACK_WIDTH - THUMB_SIZE - 2 * THUMB_MARGIN;

interface ToggleProps {
  label: string;
  /** Screen readers announce it after the label. */
  description?: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  isDisabled?: boolean;
  /** Shown before the switch, as part of its touch target. */
  children?: ReactNode;
}

export function Toggle({
  label,
  description,
  isOn,
  onChange,
  isDisabled,
  children,
}: ToggleProps): ReactElement {
  const styles = useStyles();
  const { haptics } = useAdapters();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: 160 }) }],
  }));

  function handlePress(): void {
    haptics.play('selection');
    onChange(!isOn);
  }

  return (
    <Touchable
      role="switch"
      aria-label={label}
      accessibilityHint={description}
      aria-checked={isOn}
      disabled={isDisabled}
      onPress={handlePress}
      style={styles.target}
    >
      {children}
      <View style={[styles.track, isOn && styles.activeTrack]}>
        <Animated.View style={[styles.thumb, thumbStyle]} />
      </View>
    </Touchable>
  );
}

export function ToggleRow({
  illustration,
  ...props
}: ToggleProps & { illustration?: IllustrationName }): ReactElement {
  return (
    <Toggle {...props}>
      {illustration && !isLargeText() && <Illustration name={illustration} size={40} />}
      <FieldLabel label={props.label} description={props.description} />
    </Toggle>
  );
}

const useStyles = createStyles((colors) => ({
  target: {
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  track: {
    width: TRACK_WIDTH,
    padding: THUMB_MARGIN,
    borderRadius: radius.full,
    backgroundColor: colors.border,
  },
  activeTrack: { backgroundColor: colors.success },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radius.full,
    backgroundColor: colors.onScrim,
    boxShadow: '0 1px 3px rgba(0, 0, 0, 0.25)',
  },
}));
