import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import type { ColorName } from '@/theme/colors';
import { radius, spacing, TOUCH_TARGET_SIZE } from '@/theme/tokens';
import { useColors } from '@/theme/use-theme';

import { Icon } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

const variantColors = {
  primary: { background: 'accent', foreground: 'onAccent' },
  secondary: { background: 'surface', foreground: 'text' },
  danger: { background: 'dangerSurface', foreground: 'danger' },
} satisfies Record<string, { background: ColorName; foreground: ColorName }>;

/** A dimmed accent would leave the label illegible. */
const DISABLED_COLORS = { background: 'surface', foreground: 'textSecondary' } as const;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof variantColors;
  icon?: LucideIcon;
  isCompact?: boolean;
  /** Shares the width of a row equally with its siblings. */
  isFlexible?: boolean;
  isBusy?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact,
  isFlexible,
  isBusy,
  isDisabled,
  style,
}: ButtonProps): ReactElement {
  const colors = useColors();
  const { background, foreground } = isDisabled ? DISABLED_COLORS : variantColors[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled}
      onPress={isBusy ? undefined : onPress}
      style={[
        styles.button,
        { backgroundColor: colors[background] },
        isCompact && styles.compact,
        isFlexible && styles.flexible,
        isDisabled && styles.disabled,
        style,
      ]}
    >
      {icon && !isBusy && <Icon icon={icon} size={18} color={foreground} />}
      <Text
        maxFontSizeMultiplier={isFlexible ? 1.4 : 2}
        variant="button"
        color={foreground}
        isCentered
        style={isBusy && styles.hidden}
      >
        {label}
      </Text>
      {isBusy && <ActivityIndicator color={colors[foreground]} style={StyleSheet.absoluteFill} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.sm,
    borderRadius: radius.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  compact: { minHeight: TOUCH_TARGET_SIZE, paddingHorizontal: spacing.lg, borderRadius: 14 },
  flexible: { flex: 1, paddingHorizontal: spacing.sm },
  disabled: { opacity: 0.75 },
  hidden: { opacity: 0 },
});
