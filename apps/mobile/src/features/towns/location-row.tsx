import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/icon';
import { Column, Row } from '@/components/stack';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { radius, spacing } from '@/theme/tokens';
import { createStyles } from '@/theme/use-theme';

export interface LocationRowProps {
  icon: LucideIcon;
  title: string;
  description: string;
  warning?: string;
  isActive?: boolean;
  onPress: () => void;
  action?: ReactNode;
}

export function LocationRow({
  icon,
  title,
  description,
  warning,
  isActive,
  onPress,
  action,
}: LocationRowProps): ReactElement {
  const styles = useStyles();
  return (
    <Row>
      <Touchable aria-selected={isActive} onPress={onPress} style={styles.row}>
        <View style={[styles.icon, isActive && styles.activeIcon]}>
          <Icon icon={icon} color={isActive ? 'background' : 'text'} />
        </View>
        <Column isFlexible>
          <Text variant="bodyStrong">{title}</Text>
          <Text variant="secondary" color="textSecondary">
            {description}
          </Text>
          {warning !== undefined && (
            <Text variant="secondary" color="warning">
              {warning}
            </Text>
          )}
        </Column>
      </Touchable>
      {action}
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  row: {
    flex: 1,
    paddingVertical: spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  icon: {
    width: 48,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.button,
    backgroundColor: colors.surface,
  },
  activeIcon: { backgroundColor: colors.text },
}));
