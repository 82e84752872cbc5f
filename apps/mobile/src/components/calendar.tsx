import { addDays, getBerlinDate, getWeekday, WEEKDAYS } from '@restaurant-finder/domain';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormat } from '@/i18n/use-format';
import { useNow } from '@/state/use-now';

import { CalendarDay } from './calendar-day';
import { IconButton } from './icon-button';
import { Column, Row } from './stack';
import { Text } from './text';

const MAX_WEEKS_PER_MONTH = 6;
const MAX_DAYS_PER_MONTH = 31;

/** All dates are YYYY-MM-DD. */
interface CalendarProps {
  minDate: string;
  maxDate: string;
  startDate?: string | null;
  /** Makes the selection a range. */
  endDate?: string | null;
  /** Selects single dates, besides those from `startDate` to `endDate`. */
  isDateSelected?: (date: string) => boolean;
  isDateDisabled?: (date: string) => boolean;
  onSelect: (date: string) => void;
}

function getFirstOfMonth(date: string): string {
  return `${date.slice(0, 7)}-01`;
}

/** Returns the weeks of a month from Monday, with null for the days of other months. */
function getWeeks(firstOfMonth: string): (string | null)[][] {
  const firstMonday = addDays(firstOfMonth, -getWeekday(firstOfMonth));
  return Array.from({ length: MAX_WEEKS_PER_MONTH }, (_, weekIndex) =>
    WEEKDAYS.map((weekday) => addDays(firstMonday, weekIndex * 7 + weekday)).map((date) =>
      getFirstOfMonth(date) === firstOfMonth ? date : null,
    ),
  ).filter((week) => week.some(Boolean));
}

export function Calendar({
  minDate,
  maxDate,
  startDate = null,
  endDate,
  isDateSelected,
  isDateDisabled,
  onSelect,
}: CalendarProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatWeekday } = useFormat();
  const today = getBerlinDate(useNow());
  const initialDate = startDate ?? (today > minDate ? today : minDate);
  const [month, setMonth] = useState(getFirstOfMonth(initialDate));
  const nextMonth = getFirstOfMonth(addDays(month, MAX_DAYS_PER_MONTH));
  return (
    <Column gap="xs">
      <Row>
        <Column isFlexible>
          <Text role="heading" variant="cardTitle">
            {formatDate(month, 'monthAndYear')}
          </Text>
        </Column>
        <IconButton
          icon={ChevronLeft}
          label={t('common.previousMonth')}
          isDisabled={month <= minDate}
          onPress={() => setMonth(getFirstOfMonth(addDays(month, -1)))}
        />
        <IconButton
          icon={ChevronRight}
          label={t('common.nextMonth')}
          isDisabled={nextMonth > maxDate}
          onPress={() => setMonth(nextMonth)}
        />
      </Row>
      <Row aria-hidden>
        {WEEKDAYS.map((weekday) => (
          <Column key={weekday} isFlexible>
            <Text variant="label" color="textSecondary" isCentered maxFontSizeMultiplier={1.4}>
              {formatWeekday(weekday, 'short')}
            </Text>
          </Column>
        ))}
      </Row>
      {getWeeks(month).map((week, weekIndex) => (
        <Row key={weekIndex}>
          {week.map((date, weekday) =>
            date === null ? (
              <View key={weekday} style={{ flex: 1 }} />
            ) : (
              <CalendarDay
                key={weekday}
                date={date}
                label={formatDate(date, 'long')}
                startDate={isDateSelected?.(date) ? date : startDate}
                endDate={isDateSelected?.(date) ? date : (endDate ?? startDate)}
                isDisabled={date < minDate || date > maxDate || isDateDisabled?.(date) === true}
                onPress={() => onSelect(date)}
              />
            ),
          )}
        </Row>
      ))}
    </Column>
  );
}
