import { MAX_PARTY_SIZES, type VenueDetail } from '@restaurant-finder/domain';
import CalendarIcon from 'lucide-react-native/icons/calendar';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FieldError } from '@/components/field-error';
import { Section } from '@/components/section';
import { Sheet } from '@/components/sheet';
import { Column } from '@/components/stack';
import { Stepper } from '@/components/stepper';
import { TextButton } from '@/components/text-button';
import { useNow } from '@/state/use-now';

import { BookingCalendar } from './booking-calendar';
import { getBookableSlots } from './booking-values';
import { DateStrip } from './date-strip';
import { TimeSlots } from './time-slots';
import { useBookingFields } from './use-booking-form';
import { useInstantTimes } from './use-instant-times';

export function TableFields({ venue }: { venue: VenueDetail }): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const { values, errors, changeValues } = useBookingFields();
  const instantTimes = useInstantTimes(venue, values);
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);
  const [anchorDate, setAnchorDate] = useState(values.date);

  function selectDate(date: string): void {
    changeValues({
      date,
      time: getBookableSlots(venue, date, now).find((time) => time === values.time) ?? null,
    });
  }

  function selectCalendarDate(date: string): void {
    setIsCalendarOpen(false);
    setAnchorDate(date);
    selectDate(date);
  }

  return (
    <>
      <Column gap="xs">
        <Stepper
          label={t('booking.form.people')}
          value={values.partySize}
          min={1}
          max={MAX_PARTY_SIZES.table}
          onChange={(partySize) => changeValues({ partySize })}
        />
        <Section
          variant="field"
          title={t('booking.form.date')}
          action={
            <TextButton
              icon={CalendarIcon}
              label={t('booking.form.calendar')}
              onPress={() => setIsCalendarOpen(true)}
            />
          }
        >
          <DateStrip
            venue={venue}
            anchorDate={anchorDate}
            selectedDate={values.date}
            onSelect={selectDate}
          />
          <FieldError message={errors.date?.message} />
        </Section>
      </Column>
      <Section variant="field" title={t('booking.form.time')}>
        <FieldError message={errors.time?.message} />
        <TimeSlots
          times={values.date ? getBookableSlots(venue, values.date, now) : []}
          instantTimes={instantTimes}
          selectedTime={values.time}
          onSelect={(time) => changeValues({ time })}
        />
      </Section>
      {isCalendarOpen && (
        <Sheet title={t('booking.form.chooseDate')} onClose={() => setIsCalendarOpen(false)}>
          <BookingCalendar
            startDate={values.date}
            isDateDisabled={(date) => getBookableSlots(venue, date, now).length === 0}
            onSelect={selectCalendarDate}
          />
        </Sheet>
      )}
    </>
  );
}
