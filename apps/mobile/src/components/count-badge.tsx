import type { ReactElement } from 'react';
import { View } from 'react-native';

import { radius } from '@/theme/tokens';
import { createStyles } from '@/theme/use-theme';

import { Text } from './text';

const MAX_DISPLAYED_COUNT = 99;

export function CountBadge({ count }: { count: number }): ReactElement | null {
  const styles = useStyles();
  if (count === 0) return null;
  return (
    <View style={styles.badge}>
      <Text variant="label" color="onAccent" isCentered maxFontSizeMultiplier={1.2}>
        {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
      </Text>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  badge: {
    minWidth: 18,
    paddingHorizontal: 5,
    paddingVertical: 1,
    borderRadius: radius.full,
    backgroundColor: colors.accent,
  },
}));
