import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { Chip, ChipGroup } from '@/components/chip';
import { Sheet } from '@/components/sheet';
import { Text } from '@/components/text';
import { IntervalFields } from './interval-fields';
import { suggestIntervals, type ScheduleEditorProps } from './schedule-edits';

export function HolidaySheet({
  schedule,
  onChange,
  onClose,
}: ScheduleEditorProps & { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const [holiday, setHoliday] = useState(schedule.holiday);

  function applyHoliday(): void {
    onChange({ ...schedule, holiday });
    onClose();
  }

  return (
    <Sheet
      title={t('operator.hours.holidays')}
      onClose={onClose}
      footer={<Button label={t('operator.apply')} onPress={applyHoliday} />}
    >
      <Text color="textSecondary">{t('operator.hours.holidayHint')}</Text>
      <ChipGroup>
        <Chip
          role="radio"
          label={t('operator.hours.likeWeekday')}
          isSelected={holiday === null}
          onPress={() => setHoliday(null)}
        />
        <Chip
          role="radio"
          label={t('hours.closed')}
          isSelected={holiday?.length === 0}
          onPress={() => setHoliday([])}
        />
        <Chip
          role="radio"
          label={t('operator.hours.ownHours')}
          isSelected={Boolean(holiday?.length)}
          onPress={() => setHoliday(suggestIntervals(schedule, 0))}
        />
      </ChipGroup>
      {holiday !== null && holiday.length > 0 && (
        <IntervalFields intervals={holiday} onChange={setHoliday} />
      )}
    </Sheet>
  );
}
