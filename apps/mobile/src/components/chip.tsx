import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { floatingShadow, radius, spacing, TOUCH_TARGET_SIZE } from '@/theme/tokens';
import { createStyles } from '@/theme/use-theme';

import { Icon } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  icon?: LucideIcon;
  isSelected?: boolean;
  /** `checkbox` toggles, `radio` is one of a set, `button` opens or runs something. */
  role?: 'checkbox' | 'radio' | 'button';
  isFloating?: boolean;
}

export function Chip({
  label,
  onPress,
  icon,
  isSelected = false,
  role = 'checkbox',
  isFloating,
}: ChipProps): ReactElement {
  const styles = useStyles();
  const color = isSelected ? 'background' : 'text';
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.chip, isFloating && styles.floating, isSelected && styles.selected]}>
        {icon && <Icon icon={icon} size={16} color={color} />}
        <Text variant="secondaryStrong" color={color}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

/** One line of chips that scrolls from screen edge to screen edge. */
export function ChipBar({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.bar}
      contentContainerStyle={styles.barContent}
    >
      {children}
    </ScrollView>
  );
}

/** Chips that wrap onto further lines. */
export function ChipGroup({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return <View style={styles.group}>{children}</View>;
}

const useStyles = createStyles((colors) => ({
  target: {
    minHeight: TOUCH_TARGET_SIZE,
    paddingVertical: 3,
    maxWidth: '100%',
    justifyContent: 'center',
  },
  chip: {
    minHeight: 38,
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    borderRadius: radius.full,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  floating: {
    borderColor: colors.raised,
    backgroundColor: colors.raised,
    boxShadow: floatingShadow,
  },
  selected: { backgroundColor: colors.text, borderColor: colors.text },
  bar: { flexGrow: 0, flexShrink: 0 },
  barContent: { paddingHorizontal: spacing.screen, paddingVertical: spacing.xs, gap: spacing.sm },
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm, rowGap: 2 },
}));
