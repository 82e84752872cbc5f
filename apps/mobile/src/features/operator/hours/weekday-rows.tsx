import {
  getWeekdayIntervals,
  hasKnownHours,
  type TimeInterval,
  WEEKDAYS,
} from '@restaurant-finder/domain';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Column, Row } from '@/components/stack';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { useFormat } from '@/i18n/use-format';
import { isLargeText } from '@/theme/large-text';
import { spacing } from '@/theme/tokens';
import { createStyles } from '@/theme/use-theme';

import { Toggle } from '../editor/toggle';
import {
  endsNextDay,
  type ScheduleEditorProps,
  setWeekdayIntervals,
  suggestIntervals,
} from './schedule-edits';
import { WeekdaySheet } from './weekday-sheet';

function IntervalPill({ interval }: { interval: TimeInterval }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatIntervals } = useFormat();
  return (
    <View style={styles.pill}>
      <Text variant="secondaryStrong" isTabular>
        {formatIntervals([interval])}
        {endsNextDay(interval) && (
          <Text
            variant="secondary"
            color="textSecondary"
          >{` ${t('operator.fields.nextDay')}`}</Text>
        )}
      </Text>
    </View>
  );
}

export function WeekdayRows({ schedule, onChange }: ScheduleEditorProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatWeekday, formatIntervals } = useFormat();
  const [editedWeekday, setEditedWeekday] = useState<number | null>(null);

  function renderRow(weekday: number): ReactElement {
    const intervals = getWeekdayIntervals(schedule, weekday);
    const day = formatWeekday(weekday, 'long');
    return (
      <Row key={weekday} gap="sm" style={styles.row}>
        <Touchable
          aria-label={`${day}, ${formatIntervals(intervals)}`}
          onPress={() => setEditedWeekday(weekday)}
          style={styles.hours}
        >
          <Text
            variant="button"
            maxFontSizeMultiplier={1.4}
            style={[styles.weekday, isLargeText() && styles.wideWeekday]}
          >
            {formatWeekday(weekday, 'short')}
          </Text>
          <Row gap="xs" isFlexible isWrapping>
            {intervals.map((interval, index) => (
              <IntervalPill key={index} interval={interval} />
            ))}
            {intervals.length === 0 && (
              <Text variant="secondary" color="textSecondary">
                {t(hasKnownHours(schedule) ? 'hours.closingDay' : 'operator.hours.enter')}
              </Text>
            )}
          </Row>
        </Touchable>
        <Toggle
          label={t('operator.hours.isOpenOn', { day })}
          isOn={intervals.length > 0}
          onChange={(isOpen) =>
            onChange(
              setWeekdayIntervals(
                schedule,
                [weekday],
                isOpen ? suggestIntervals(schedule, weekday) : [],
              ),
            )
          }
        />
      </Row>
    );
  }

  return (
    <Column>
      {WEEKDAYS.map(renderRow)}
      {editedWeekday !== null && (
        <WeekdaySheet
          weekday={editedWeekday}
          schedule={schedule}
          onChange={onChange}
          onClose={() => setEditedWeekday(null)}
        />
      )}
    </Column>
  );
}

const useStyles = createStyles((colors) => ({
  row: { borderBottomWidth: 1, borderColor: colors.border },
  hours: {
    flex: 1,
    minHeight: 54,
    paddingVertical: spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  weekday: { minWidth: 42, flexShrink: 0 },
  wideWeekday: { minWidth: 58 },
  pill: {
    paddingHorizontal: 10,
    paddingVertical: 6,
    borderRadius: 10,
    backgroundColor: colors.surface,
  },
}));
