import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useFormat } from '@/i18n/use-format';
import { spacing } from '@/theme/tokens';
import { createStyles } from '@/theme/use-theme';

import { Text } from './text';

/** The day of the month below its weekday or month. `date` is YYYY-MM-DD. */
export function DateTile({
  date,
  caption,
}: {
  date: string;
  caption: 'shortWeekday' | 'shortMonth';
}): ReactElement {
  const styles = useStyles();
  const { formatDate } = useFormat();
  return (
    <View style={styles.tile}>
      <Text variant="label" color="textSecondary">
        {formatDate(date, caption).replace('.', '')}
      </Text>
      <Text variant="section" isTabular>
        {Number(date.slice(8))}
      </Text>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  tile: {
    minWidth: 52,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.xs,
    alignItems: 'center',
    borderRadius: 14,
    backgroundColor: colors.surface,
  },
}));
