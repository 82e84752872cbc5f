import { getWeekdayIntervals, WEEKDAYS } from '@restaurant-finder/domain';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Section } from '@/components/section';
import { useFormat } from '@/i18n/use-format';

import { ChoiceChips } from '../editor/choice-chips';
import { DraftSheet } from './draft-sheet';
import { IntervalFields } from './interval-fields';
import { type ScheduleEditorProps, setWeekdayIntervals, suggestIntervals } from './schedule-edits';

export function WeekdaySheet({
  weekday,
  schedule,
  onChange,
  onClose,
}: ScheduleEditorProps & { weekday: number; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { formatWeekday } = useFormat();
  const [initialIntervals] = useState(() => {
    const savedIntervals = getWeekdayIntervals(schedule, weekday);
    return savedIntervals.length > 0 ? savedIntervals : suggestIntervals(schedule, weekday);
  });
  const [intervals, setIntervals] = useState(initialIntervals);
  const [otherWeekdays, setOtherWeekdays] = useState<number[]>([]);

  return (
    <DraftSheet
      title={formatWeekday(weekday, 'long')}
      hasChanges={intervals !== initialIntervals || otherWeekdays.length > 0}
      onApply={() =>
        onChange(setWeekdayIntervals(schedule, [weekday, ...otherWeekdays], intervals))
      }
      onClose={onClose}
    >
      <IntervalFields intervals={intervals} onChange={setIntervals} />
      <Section variant="field" title={t('operator.hours.copyTo')}>
        <ChoiceChips
          options={WEEKDAYS.filter((other) => other !== weekday)}
          selectedValues={otherWeekdays}
          getLabel={(other) => formatWeekday(other, 'short')}
          onChange={setOtherWeekdays}
        />
      </Section>
    </DraftSheet>
  );
}
