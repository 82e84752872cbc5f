import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { floatingShadow, radius, spacing, TOUCH_TARGET_SIZE } from '@/theme/tokens';
import { createStyles } from '@/theme/use-theme';

import { Icon } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

/** Bottom padding that keeps the last row of a list clear of a `FloatingButton`. */
export const FLOATING_BUTTON_CLEARANCE = 80;

interface FloatingButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
}

export function FloatingButton({ icon, label, onPress }: FloatingButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <Touchable aria-label={label} onPress={onPress} style={styles.button}>
        <Icon icon={icon} size={18} color="background" />
        <Text variant="button" color="background">
          {label}
        </Text>
      </Touchable>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  container: { position: 'absolute', bottom: spacing.lg, alignSelf: 'center' },
  button: {
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: spacing.screen,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    borderRadius: radius.full,
    backgroundColor: colors.text,
    boxShadow: floatingShadow,
  },
}));
