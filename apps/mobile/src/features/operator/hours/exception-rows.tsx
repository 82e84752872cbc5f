import {
  addDays,
  getBerlinDate,
  type HoursException,
  MAX_HOURS_EXCEPTIONS,
} from '@restaurant-finder/domain';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import Flag from 'lucide-react-native/icons/flag';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow } from '@/components/list-group';
import { Section } from '@/components/section';
import { TextButton } from '@/components/text-button';
import { useFormat } from '@/i18n/use-format';
import { useNow } from '@/state/use-now';

import { ExceptionSheet } from './exception-sheet';
import { HolidaySheet } from './holiday-sheet';
import type { ScheduleEditorProps } from './schedule-edits';

export function ExceptionRows({ schedule, onChange }: ScheduleEditorProps): ReactElement {
  const { t } = useTranslation();
  const { formatDateRange, formatIntervals } = useFormat();
  const [openSheet, setOpenSheet] = useState<'holiday' | 'newException' | HoursException | null>(
    null,
  );
  // Yesterday's hours may still run past midnight. Older exceptions are dropped with the next change.
  const yesterday = addDays(getBerlinDate(useNow()), -1);
  const exceptions = schedule.exceptions
    .filter(({ endDate }) => endDate >= yesterday)
    .sort((first, second) => first.startDate.localeCompare(second.startDate));
  const editedException = exceptions.find((exception) => exception === openSheet);
  const closeSheet = (): void => setOpenSheet(null);

  function changeException(exception: HoursException | null): void {
    const otherExceptions = exceptions.filter((other) => other !== editedException);
    onChange({
      ...schedule,
      exceptions: exception ? [...otherExceptions, exception] : otherExceptions,
    });
  }

  return (
    <Section
      title={t('operator.hours.exceptions')}
      action={
        <TextButton
          icon={Plus}
          label={t('common.add')}
          isDisabled={exceptions.length >= MAX_HOURS_EXCEPTIONS}
          onPress={() => setOpenSheet('newException')}
        />
      }
    >
      <ListGroup>
        <ListRow
          icon={Flag}
          label={t('operator.hours.holidays')}
          value={
            schedule.holiday ? formatIntervals(schedule.holiday) : t('operator.hours.likeWeekday')
          }
          onPress={() => setOpenSheet('holiday')}
        />
        {exceptions.map((exception, index) => (
          <ListRow
            key={index}
            icon={exception.intervals.length > 0 ? CalendarClock : CalendarOff}
            label={formatDateRange(exception.startDate, exception.endDate)}
            value={formatIntervals(exception.intervals)}
            onPress={() => setOpenSheet(exception)}
          />
        ))}
      </ListGroup>
      {openSheet === 'holiday' && (
        <HolidaySheet schedule={schedule} onChange={onChange} onClose={closeSheet} />
      )}
      {(openSheet === 'newException' || editedException) && (
        <ExceptionSheet
          exception={editedException}
          onChange={changeException}
          onClose={closeSheet}
        />
      )}
    </Section>
  );
}
