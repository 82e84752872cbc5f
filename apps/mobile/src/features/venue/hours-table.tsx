import {
  getBerlinDate,
  getDayHours,
  getWeekday,
  getWeekdayIntervals,
  hasKnownHours,
  type OpeningHours,
  WEEKDAYS,
} from '@restaurant-finder/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/card';
import { SplitRow } from '@/components/split-row';
import { Column } from '@/components/stack';
import { Text } from '@/components/text';
import { useFormat } from '@/i18n/use-format';
import { useNow } from '@/state/use-now';
import { spacing } from '@/theme/tokens';

function HoursRow({
  label,
  value,
  isToday = false,
}: {
  label: string;
  value: string;
  isToday?: boolean;
}): ReactElement {
  const variant = isToday ? 'button' : 'body';
  const color = isToday ? 'text' : 'textSecondary';
  return (
    <SplitRow
      accessible
      trailing={
        <Text variant={variant} color={color} isTabular>
          {value}
        </Text>
      }
    >
      <Text variant={variant} color={color}>
        {label}
      </Text>
    </SplitRow>
  );
}

export function HoursTable({ hours }: { hours: OpeningHours }): ReactElement {
  const { t } = useTranslation();
  const { formatWeekday, formatIntervals, formatDateRange } = useFormat();
  const today = getBerlinDate(useNow());
  if (!hasKnownHours(hours)) return <Text color="textSecondary">{t('hours.unknown')}</Text>;

  const { source } = getDayHours(hours, today);
  const exceptions = hours.exceptions.filter(({ endDate }) => endDate >= today);
  return (
    <Column gap="sm">
      {WEEKDAYS.map((weekday) => {
        const intervals = getWeekdayIntervals(hours, weekday);
        return (
          <HoursRow
            key={weekday}
            label={formatWeekday(weekday, 'long')}
            value={intervals.length > 0 ? formatIntervals(intervals, '\n') : t('hours.closingDay')}
            isToday={source === 'weekly' && weekday === getWeekday(today)}
          />
        );
      })}
      {hours.holiday && (
        <HoursRow
          label={t(source === 'holiday' ? 'hours.todayIsHoliday' : 'hours.holidays')}
          value={formatIntervals(hours.holiday, '\n')}
          isToday={source === 'holiday'}
        />
      )}
      {exceptions.length > 0 && (
        <Card variant="filled" style={{ marginTop: spacing.sm }}>
          <Text variant="secondaryStrong">{t('hours.exceptions')}</Text>
          {exceptions.map(({ startDate, endDate, intervals }, index) => (
            <HoursRow
              key={index}
              label={formatDateRange(startDate, endDate)}
              value={formatIntervals(intervals, '\n')}
              isToday={startDate <= today}
            />
          ))}
        </Card>
      )}
    </Column>
  );
}
