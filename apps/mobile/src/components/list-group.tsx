import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Children, Fragment, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { isLargeText } from '@/theme/large-text';
import { radius, spacing } from '@/theme/tokens';
import { createStyles } from '@/theme/use-theme';

import { CountBadge } from './count-badge';
import { Divider } from './divider';
import { Icon } from './icon';
import { Column } from './stack';
import { Text } from './text';
import { Touchable } from './touchable';

/** A rounded group of `ListRow`s with dividers between them. */
export function ListGroup({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.group}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider inset={spacing.lg} />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

interface ListRowProps {
  label: string;
  onPress: () => void;
  icon?: LucideIcon;
  description?: string;
  value?: string;
  badgeCount?: number;
  /** Replaces the chevron; `null` shows none. */
  trailingIcon?: LucideIcon | null;
  /** Makes the row one of a set of radio buttons. */
  isChecked?: boolean;
  isDestructive?: boolean;
  isDisabled?: boolean;
}

export function ListRow({
  label,
  onPress,
  icon,
  description,
  value,
  badgeCount = 0,
  trailingIcon = ChevronRight,
  isChecked,
  isDestructive,
  isDisabled,
}: ListRowProps): ReactElement {
  const styles = useStyles();
  const color = isDestructive ? 'danger' : 'text';
  const isStacked = isLargeText();
  const valueText = value !== undefined && (
    <Text
      variant="secondary"
      color="textSecondary"
      numberOfLines={1}
      style={!isStacked && styles.value}
    >
      {value}
    </Text>
  );
  return (
    <Touchable
      role={isChecked === undefined ? 'button' : 'radio'}
      aria-checked={isChecked}
      onPress={onPress}
      disabled={isDisabled}
      style={styles.row}
    >
      {icon && <Icon icon={icon} color={color} />}
      <Column style={styles.label}>
        <Text color={color}>{label}</Text>
        {description !== undefined && (
          <Text variant="secondary" color="textSecondary" numberOfLines={2}>
            {description}
          </Text>
        )}
        {isStacked && valueText}
      </Column>
      {!isStacked && valueText}
      <CountBadge count={badgeCount} />
      {trailingIcon && (
        <Icon icon={trailingIcon} size={18} color={isChecked ? 'accent' : 'textSecondary'} />
      )}
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  group: { borderRadius: radius.card, backgroundColor: colors.surface, overflow: 'hidden' },
  row: {
    minHeight: 52,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  label: { flex: 1 },
  value: { maxWidth: '42%' },
}));
