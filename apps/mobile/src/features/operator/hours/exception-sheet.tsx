import type { HoursException } from '@restaurant-finder/domain';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Calendar } from '@/components/calendar';
import { Column } from '@/components/stack';
import { Text } from '@/components/text';

import { usePlanningRange } from '../editor/picker-rows';
import { DraftSheet } from './draft-sheet';
import { IntervalFields } from './interval-fields';

interface ExceptionSheetProps {
  exception: HoursException | undefined;
  /** Receives null when the exception is deleted. */
  onChange: (exception: HoursException | null) => void;
  onClose: () => void;
}

export function ExceptionSheet({
  exception,
  onChange,
  onClose,
}: ExceptionSheetProps): ReactElement {
  const { t } = useTranslation();
  const planningRange = usePlanningRange();
  const [range, setRange] = useState<Omit<HoursException, 'intervals'> | undefined>(exception);
  const [initialIntervals] = useState(exception?.intervals ?? []);
  const [intervals, setIntervals] = useState(initialIntervals);

  /** A later date extends a single day to a range; any other date starts a new selection. */
  function selectDate(date: string): void {
    const isExtension = range && range.startDate === range.endDate && date > range.startDate;
    setRange({ startDate: isExtension ? range.startDate : date, endDate: date });
  }

  return (
    <DraftSheet
      title={t('operator.hours.exception')}
      hasChanges={range !== exception || intervals !== initialIntervals}
      onApply={range && (() => onChange({ ...range, intervals }))}
      onDelete={exception && (() => onChange(null))}
      onClose={onClose}
    >
      <Column gap="xs">
        <Text variant="secondary" color="textSecondary">
          {t('operator.hours.exceptionHint')}
        </Text>
        <Calendar
          {...planningRange}
          startDate={range?.startDate ?? null}
          endDate={range?.endDate}
          onSelect={selectDate}
        />
      </Column>
      <IntervalFields intervals={intervals} onChange={setIntervals} />
    </DraftSheet>
  );
}
