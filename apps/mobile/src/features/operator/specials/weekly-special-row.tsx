import type { RecurringSpecial } from '@restaurant-finder/domain';
import type { ReactElement } from 'react';
import { Column, Row } from '@/components/stack';
import { Text } from '@/components/text';
import { useFormat } from '@/i18n/use-format';
import { EntryRow } from '../editor/entry-row';
import { HiddenBadge } from '../editor/hidden-content';

interface WeeklySpecialRowProps {
  special: RecurringSpecial;
  onPress: () => void;
}

export function WeeklySpecialRow({ special, onPress }: WeeklySpecialRowProps): ReactElement {
  const { formatPrice, formatWeekday } = useFormat();
  const { title, days, startTime, endTime, hiddenReason } = special;
  return (
    <EntryRow title={title} description={`${startTime}–${endTime}`} onPress={onPress}>
      <HiddenBadge hiddenReason={hiddenReason} />
      {days.map(({ weekday, dish, priceCents }) => (
        <Row key={weekday} gap="sm">
          <Text variant="secondaryStrong" style={{ minWidth: 32 }}>
            {formatWeekday(weekday, 'short')}
          </Text>
          <Column isFlexible>
            <Text variant="secondary" numberOfLines={1}>
              {dish}
            </Text>
          </Column>
          {priceCents !== null && (
            <Text variant="secondary" isTabular>
              {formatPrice(priceCents)}
            </Text>
          )}
        </Row>
      ))}
    </EntryRow>
  );
}
