import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { ColorName } from '@/theme/colors';
import { spacing, TOUCH_TARGET_SIZE } from '@/theme/tokens';

import { Icon } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

interface TextButtonProps {
  label: string;
  onPress: () => void;
  icon?: LucideIcon;
  color?: ColorName;
  isDisabled?: boolean;
}

export function TextButton({
  label,
  onPress,
  icon,
  color = 'accent',
  isDisabled,
}: TextButtonProps): ReactElement {
  return (
    <Touchable aria-label={label} onPress={onPress} disabled={isDisabled} style={styles.button}>
      {icon && <Icon icon={icon} size={16} color={color} />}
      <Text variant="secondaryStrong" color={color}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: TOUCH_TARGET_SIZE,
    minWidth: TOUCH_TARGET_SIZE,
    paddingVertical: spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs + 2,
  },
});
