import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, ChipGroup } from '@/components/chip';
import { Text } from '@/components/text';

import { DraftSheet } from './draft-sheet';
import { IntervalFields } from './interval-fields';
import { type ScheduleEditorProps, suggestIntervals } from './schedule-edits';

export function HolidaySheet({
  schedule,
  onChange,
  onClose,
}: ScheduleEditorProps & { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const [holiday, setHoliday] = useState(schedule.holiday);

  return (
    <DraftSheet
      title={t('operator.hours.holidays')}
      hasChanges={holiday !== schedule.holiday}
      onApply={() => onChange({ ...schedule, holiday })}
      onClose={onClose}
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
          onPress={() => setHoliday(holiday?.length ? holiday : suggestIntervals(schedule, 0))}
        />
      </ChipGroup>
      {holiday !== null && holiday.length > 0 && (
        <IntervalFields intervals={holiday} onChange={setHoliday} />
      )}
    </DraftSheet>
  );
}
