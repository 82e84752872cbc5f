import type { RecurringSpecial } from '@restaurant-finder/domain';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/card';
import { Column, Row } from '@/components/stack';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { useFormat } from '@/i18n/use-format';
import { isLargeText } from '@/theme/large-text';
import { spacing } from '@/theme/tokens';

import { EntryRow } from '../editor/entry-row';
import { HiddenBadge } from '../editor/hidden-content';

interface WeeklySpecialRowProps {
  special: RecurringSpecial;
  onPress: () => void;
}

export function WeeklySpecialRow({ special, onPress }: WeeklySpecialRowProps): ReactElement {
  const { formatPrice, formatWeekday } = useFormat();
  const { title, days, startTime, endTime, hiddenReason } = special;
  const DayLayout = isLargeText() ? Column : Row;
  return (
    <Column>
      <EntryRow
        title={title}
        description={`${startTime}–${endTime}`}
        onPress={onPress}
        hasDivider={false}
      >
        <HiddenBadge hiddenReason={hiddenReason} />
      </EntryRow>
      <Touchable onPress={onPress}>
        <Card variant="filled">
          {days.map(({ weekday, dish, priceCents }) => (
            <DayLayout key={weekday} align="flex-start" style={styles.day}>
              <Text variant="secondaryStrong" style={styles.weekday}>
                {formatWeekday(weekday, 'short')}
              </Text>
              <Text variant="secondary" style={styles.dish}>
                {dish}
              </Text>
              {priceCents !== null && (
                <Text variant="secondaryStrong" isTabular style={styles.price}>
                  {formatPrice(priceCents)}
                </Text>
              )}
            </DayLayout>
          ))}
        </Card>
      </Touchable>
    </Column>
  );
}

const styles = StyleSheet.create({
  day: { columnGap: spacing.sm },
  weekday: { minWidth: 32, flexShrink: 0 },
  dish: { flexGrow: 1 },
  price: { flexShrink: 0 },
});
