import { MAX_INTERVALS_PER_DAY, type TimeInterval } from '@restaurant-finder/domain';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/icon-button';
import { Notice } from '@/components/notice';
import { Column, Row } from '@/components/stack';
import { Text } from '@/components/text';
import { TextButton } from '@/components/text-button';
import { TimeField } from '@/components/time-field';
import { isLargeText } from '@/theme/large-text';

import { DEFAULT_INTERVAL, endsNextDay } from './schedule-edits';

const EVENING_INTERVAL = { opens: '17:30', closes: '22:00' };

interface IntervalFieldsProps {
  intervals: TimeInterval[];
  onChange: (intervals: TimeInterval[]) => void;
}

/** Edits the intervals of one day. An empty list means closed. */
export function IntervalFields({ intervals, onChange }: IntervalFieldsProps): ReactElement {
  const { t } = useTranslation();

  function renderInterval(interval: TimeInterval, index: number): ReactElement {
    const number = index + 1;
    const isAllDay = interval.opens === interval.closes;
    const changeInterval = (values: Partial<TimeInterval>): void =>
      onChange(
        intervals.map((other, otherIndex) =>
          otherIndex === index ? { ...other, ...values } : other,
        ),
      );
    return (
      <Row key={index} gap="sm">
        <Row gap="sm" isFlexible isWrapping>
          <TimeField
            label={t('operator.hours.opens', { number })}
            value={interval.opens}
            onChange={(opens) => changeInterval({ opens })}
          />
          <Text color="textSecondary">{t('operator.hours.until')}</Text>
          <TimeField
            label={t('operator.hours.closes', { number })}
            value={interval.closes}
            onChange={(closes) => changeInterval({ closes })}
          />
          {(isAllDay || endsNextDay(interval)) && (
            <Text variant="secondary" color="textSecondary">
              {t(isAllDay ? 'hours.allDay' : 'operator.fields.nextDay')}
            </Text>
          )}
        </Row>
        <IconButton
          icon={CircleMinus}
          color="textSecondary"
          label={t('operator.hours.removeInterval', { number })}
          onPress={() => onChange(intervals.filter((_, otherIndex) => otherIndex !== index))}
        />
      </Row>
    );
  }

  return (
    <Column gap={isLargeText() ? 'xl' : 'sm'}>
      {intervals.map(renderInterval)}
      {intervals.length === 0 && (
        <Notice tone="neutral" icon={CalendarOff} message={t('operator.hours.closedAllDay')} />
      )}
      {intervals.length < MAX_INTERVALS_PER_DAY && (
        <TextButton
          icon={Plus}
          label={t('operator.hours.addInterval')}
          onPress={() =>
            onChange([...intervals, intervals.length === 0 ? DEFAULT_INTERVAL : EVENING_INTERVAL])
          }
        />
      )}
    </Column>
  );
}
