import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { IconTile } from '@/components/icon-tile';
import { Column, Row } from '@/components/stack';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { spacing } from '@/theme/tokens';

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
  return (
    <Row>
      <Touchable aria-selected={isActive} onPress={onPress} style={styles.row}>
        <IconTile
          icon={icon}
          foreground={isActive ? 'background' : 'text'}
          background={isActive ? 'text' : 'surface'}
        />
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

const styles = StyleSheet.create({
  row: {
    flex: 1,
    paddingVertical: spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
});
