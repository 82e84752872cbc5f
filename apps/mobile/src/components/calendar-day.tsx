import type { ReactElement } from 'react';
import { View } from 'react-native';

import { radius, TOUCH_TARGET_SIZE } from '@/theme/tokens';
import { createStyles } from '@/theme/use-theme';

import { Text } from './text';
import { Touchable } from './touchable';

const CIRCLE_SIZE = 40;

interface CalendarDayProps {
  date: string;
  label: string;
  startDate: string | null;
  endDate: string | null;
  isDisabled: boolean;
  onPress: () => void;
}

export function CalendarDay({
  date,
  label,
  startDate,
  endDate,
  isDisabled,
  onPress,
}: CalendarDayProps): ReactElement {
  const styles = useStyles();
  const isInRange = startDate !== null && endDate !== null && startDate <= date && date <= endDate;
  const isEndpoint = date === startDate || date === endDate;
  return (
    <Touchable
      aria-label={label}
      aria-selected={isInRange}
      disabled={isDisabled}
      onPress={onPress}
      style={styles.cell}
    >
      {isInRange && (
        <View
          style={[
            styles.range,
            date === startDate && styles.rangeStart,
            date === endDate && styles.rangeEnd,
          ]}
        />
      )}
      <View style={[styles.circle, isEndpoint && styles.endpoint]}>
        <Text
          variant={isDisabled ? 'body' : 'bodyStrong'}
          color={isEndpoint ? 'background' : 'text'}
          isTabular
          maxFontSizeMultiplier={1.4}
        >
          {Number(date.slice(8))}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  cell: { flex: 1, height: TOUCH_TARGET_SIZE, alignItems: 'center', justifyContent: 'center' },
  range: {
    position: 'absolute',
    height: CIRCLE_SIZE,
    left: 0,
    right: 0,
    backgroundColor: colors.surface,
  },
  rangeStart: { left: '50%' },
  rangeEnd: { right: '50%' },
  circle: {
    width: CIRCLE_SIZE,
    height: CIRCLE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
  },
  endpoint: { backgroundColor: colors.text },
}));
