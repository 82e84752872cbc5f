import { getWeekdayIntervals } from '@restaurant-finder/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { Section } from '@/components/section';
import { Sheet } from '@/components/sheet';
import { useFormat } from '@/i18n/use-format';
import { ChoiceChips } from '../editor/choice-chips';
import { IntervalFields } from './interval-fields';
import {
  setWeekdayIntervals,
  suggestIntervals,
  WEEKDAYS,
  type ScheduleEditorProps,
} from './schedule-edits';

export function WeekdaySheet({
  weekday,
  schedule,
  onChange,
  onClose,
}: ScheduleEditorProps & { weekday: number; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { formatWeekday } = useFormat();
  const savedIntervals = getWeekdayIntervals(schedule, weekday);
  const [intervals, setIntervals] = useState(
    savedIntervals.length > 0 ? savedIntervals : suggestIntervals(schedule, weekday),
  );
  const [otherWeekdays, setOtherWeekdays] = useState<number[]>([]);

  function applyIntervals(): void {
    onChange(setWeekdayIntervals(schedule, [weekday, ...otherWeekdays], intervals));
    onClose();
  }

  return (
    <Sheet
      title={formatWeekday(weekday, 'long')}
      onClose={onClose}
      footer={<Button label={t('operator.apply')} onPress={applyIntervals} />}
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
    </Sheet>
  );
}
