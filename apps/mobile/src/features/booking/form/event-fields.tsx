import { MAX_PARTY_SIZES, type VenueDetail } from '@restaurant-finder/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Divider } from '@/components/divider';
import { FieldError } from '@/components/field-error';
import { FieldLabel } from '@/components/field-label';
import { Column, Row } from '@/components/stack';
import { Stepper } from '@/components/stepper';
import { TimeField } from '@/components/time-field';

import { BookingCalendar } from './booking-calendar';
import { useBookingFields } from './use-booking-form';

interface TimeRowProps {
  label: string;
  hint?: string;
  value: string;
  error: string | undefined;
  onChange: (value: string) => void;
}

function TimeRow({ label, hint, value, error, onChange }: TimeRowProps): ReactElement {
  return (
    <Column gap="xs">
      <Row gap="md">
        <FieldLabel label={label} description={hint} />
        <TimeField label={label} value={value} onChange={onChange} />
      </Row>
      <FieldError message={error} />
    </Column>
  );
}

/** The fields of a catering request, and the times that an event room adds to them. */
export function EventFields({ venue }: { venue: VenueDetail }): ReactElement {
  const { t } = useTranslation();
  const { values, errors, changeValues } = useBookingFields();
  const { type, time, endTime } = values;
  return (
    <>
      <Column gap="xs">
        <FieldError message={errors.date?.message} />
        <BookingCalendar
          startDate={values.date}
          isDateDisabled={(date) => venue.blockedDates.includes(date)}
          onSelect={(date) => changeValues({ date })}
        />
      </Column>
      <Divider />
      <Column gap="md">
        {time !== null && endTime !== null && (
          <>
            <TimeRow
              label={t('booking.form.startTime')}
              value={time}
              error={errors.time?.message}
              onChange={(value) => changeValues({ time: value })}
            />
            <TimeRow
              label={t('booking.form.endTime')}
              hint={endTime < time ? t('booking.form.endsNextDay') : undefined}
              value={endTime}
              error={errors.endTime?.message}
              onChange={(value) => changeValues({ endTime: value })}
            />
          </>
        )}
        <Stepper
          label={t('booking.form.guests')}
          value={values.partySize}
          min={1}
          max={MAX_PARTY_SIZES[type]}
          onChange={(partySize) => changeValues({ partySize })}
        />
      </Column>
    </>
  );
}
