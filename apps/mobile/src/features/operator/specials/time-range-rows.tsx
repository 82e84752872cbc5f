import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TimeRow } from '../editor/picker-rows';
import { HourRow } from './hour-row';

interface TimeValue {
  value: string;
  onChange: (value: string) => void;
}

/** A start on the full hour, and an end that lies on the next day unless it is after the start. */
export function TimeRangeRows({ start, end }: { start: TimeValue; end: TimeValue }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <HourRow label={t('operator.fields.start')} value={start.value} onChange={start.onChange} />
      <TimeRow
        label={t('operator.fields.end')}
        value={end.value}
        isNextDay={end.value <= start.value}
        onChange={end.onChange}
      />
    </>
  );
}
