import {
  addDays,
  addMinutes,
  countDaysBetween,
  getBerlinDateTime,
  toBerlinInstant,
} from '@restaurant-finder/domain';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FieldError } from '@/components/field-error';
import { Section } from '@/components/section';

import { DateRow, TimeRow } from '../editor/picker-rows';
import { ToggleRow } from '../editor/toggle';
import { DEFAULT_EVENT_MINUTES, type EventControl } from './event-values';

export function EventPeriodFields({
  control,
  error,
}: {
  control: EventControl;
  error: string | undefined;
}): ReactElement {
  const { t } = useTranslation();
  const { field: startField } = useController({ control, name: 'start' });
  const { field: endField } = useController({ control, name: 'end' });
  const start = startField.value;
  const end = endField.value;

  /** The end moves by as many days as the start. */
  function changeStartDate(date: string): void {
    startField.onChange({ ...start, date });
    if (end)
      endField.onChange({ ...end, date: addDays(end.date, countDaysBetween(start.date, date)) });
  }

  function setHasEnd(hasEnd: boolean): void {
    endField.onChange(
      hasEnd ? getBerlinDateTime(addMinutes(toBerlinInstant(start), DEFAULT_EVENT_MINUTES)) : null,
    );
  }

  return (
    <Section title={t('operator.fields.period')}>
      <DateRow label={t('operator.fields.date')} value={start.date} onChange={changeStartDate} />
      <TimeRow
        label={t('operator.fields.start')}
        value={start.time}
        onChange={(time) => startField.onChange({ ...start, time })}
      />
      <ToggleRow label={t('operator.events.hasEnd')} isOn={end !== null} onChange={setHasEnd} />
      {end && (
        <>
          <DateRow
            label={t('operator.events.endDate')}
            value={end.date}
            onChange={(date) => endField.onChange({ ...end, date })}
          />
          <TimeRow
            label={t('operator.fields.end')}
            value={end.time}
            onChange={(time) => endField.onChange({ ...end, time })}
          />
        </>
      )}
      <FieldError message={error} />
    </Section>
  );
}
