import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ColorName } from '@/theme/colors';
import { floatingShadow, radius, TOUCH_TARGET_SIZE } from '@/theme/tokens';
import { createStyles } from '@/theme/use-theme';

import { CountBadge } from './count-badge';
import { Icon } from './icon';
import { Touchable } from './touchable';

export type IconButtonVariant = 'plain' | 'surface' | 'outlined' | 'floating';

interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  variant?: IconButtonVariant;
  color?: ColorName;
  isFilled?: boolean;
  isDisabled?: boolean;
  badgeCount?: number;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  color,
  isFilled,
  isDisabled,
  badgeCount = 0,
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} onPress={onPress} disabled={isDisabled} style={styles.target}>
      <View style={[styles.circle, styles[variant]]}>
        <Icon icon={icon} size={variant === 'plain' ? 24 : 20} color={color} isFilled={isFilled} />
      </View>
      <View style={styles.badge}>
        <CountBadge count={badgeCount} />
      </View>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  target: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  circle: {
    width: 40,
    height: 40,
    borderRadius: radius.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
  plain: {},
  surface: { backgroundColor: colors.surface },
  outlined: { borderWidth: 1, borderColor: colors.border },
  floating: { backgroundColor: colors.raised, boxShadow: floatingShadow },
  badge: { position: 'absolute', top: 0, right: 0 },
}));
