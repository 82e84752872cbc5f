import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/icon';
import { Column, Row } from '@/components/stack';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { isLargeText } from '@/theme/large-text';
import { spacing } from '@/theme/tokens';
import { createStyles } from '@/theme/use-theme';

interface EntryRowProps {
  title: string;
  description?: string | null;
  value?: string;
  leading?: ReactNode;
  /** Badges, below the description. */
  children?: ReactNode;
  hasDivider?: boolean;
  /** Without it, the row is read-only. */
  onPress?: () => void;
}

/** A row that opens an entry's editor. */
export function EntryRow({
  title,
  description,
  value,
  leading,
  children,
  hasDivider = true,
  onPress,
}: EntryRowProps): ReactElement {
  const styles = useStyles();
  const rowStyle = [styles.row, hasDivider && styles.divider];
  const valueText = value !== undefined && (
    <Text variant="button" isTabular>
      {value}
    </Text>
  );
  const content = (
    <>
      {leading}
      <Column gap="xs" isFlexible>
        <Column>
          <Row gap="md" align={isLargeText() ? 'center' : 'flex-start'}>
            <Column isFlexible>
              <Text variant="button">{title}</Text>
            </Column>
            <Row gap="sm">
              {!isLargeText() && valueText}
              {onPress && <Icon icon={ChevronRight} size={18} color="textSecondary" />}
            </Row>
          </Row>
          {description ? (
            <Text variant="secondary" color="textSecondary" numberOfLines={2}>
              {description}
            </Text>
          ) : null}
        </Column>
        {isLargeText() && valueText}
        {children}
      </Column>
    </>
  );
  if (!onPress) return <View style={rowStyle}>{content}</View>;
  return (
    <Touchable onPress={onPress} style={rowStyle}>
      {content}
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  row: {
    minHeight: 56,
    paddingVertical: spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  divider: { borderBottomWidth: 1, borderColor: colors.border },
}));
