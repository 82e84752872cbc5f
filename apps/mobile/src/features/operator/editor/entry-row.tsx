import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/icon';
import { Column } from '@/components/stack';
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
  /** Without it, the row is read-only. */
  onPress?: () => void;
}

/** A row that opens an entry's editor, with a hairline below it. */
export function EntryRow({
  title,
  description,
  value,
  leading,
  children,
  onPress,
}: EntryRowProps): ReactElement {
  const styles = useStyles();
  const valueText = value !== undefined && (
    <Text variant="bodyStrong" isTabular>
      {value}
    </Text>
  );
  const content = (
    <>
      {leading}
      <Column gap="xs" isFlexible>
        <Column>
          <Text variant="button">{title}</Text>
          {description ? (
            <Text variant="secondary" color="textSecondary" numberOfLines={2}>
              {description}
            </Text>
          ) : null}
        </Column>
        {isLargeText() && valueText}
        {children}
      </Column>
      {!isLargeText() && valueText}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable onPress={onPress} style={styles.row}>
      {content}
      <Icon icon={ChevronRight} size={18} color="textSecondary" />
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
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
}));
