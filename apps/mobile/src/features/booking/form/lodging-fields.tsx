import {
  MAX_NIGHTS,
  MAX_PARTY_SIZES,
  MAX_ROOMS,
  type VenueDetail,
} from '@restaurant-finder/domain';
import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Divider } from '@/components/divider';
import { FieldError } from '@/components/field-error';
import { Column } from '@/components/stack';
import { Stepper } from '@/components/stepper';
import { Text } from '@/components/text';

import { BookingCalendar } from './booking-calendar';
import type { BookingValues } from './booking-values';
import { useBookingFields } from './use-booking-form';

export function LodgingFields({ venue }: { venue: VenueDetail }): ReactElement {
  const { t } = useTranslation();
  const { trigger, clearErrors } = useFormContext<BookingValues>();
  const { values, errors, changeValues } = useBookingFields();
  const { date: checkIn, endDate: checkOut } = values;
  // After a check-out on the check-in day, the next tap corrects the check-out.
  const isChoosingCheckOut = checkIn !== null && (checkOut === null || checkOut === checkIn);

  function selectDate(date: string): void {
    if (isChoosingCheckOut && date >= checkIn) {
      changeValues({ endDate: date });
      void trigger('endDate');
    } else {
      clearErrors('endDate');
      changeValues({ date, endDate: null });
    }
  }

  return (
    <>
      <Column gap="xs">
        <Text role="heading" variant="section">
          {t('booking.form.lodgingQuestion')}
        </Text>
        <FieldError message={(errors.date ?? errors.endDate)?.message} />
        <BookingCalendar
          startDate={checkIn}
          endDate={checkOut}
          extraDayCount={isChoosingCheckOut ? MAX_NIGHTS : 0}
          isDateDisabled={(date) =>
            venue.blockedDates.includes(date) && !(isChoosingCheckOut && date > checkIn)
          }
          onSelect={selectDate}
        />
      </Column>
      <Divider />
      <Column gap="md">
        <Stepper
          label={t('booking.form.guests')}
          value={values.partySize}
          min={1}
          max={MAX_PARTY_SIZES.lodging}
          onChange={(partySize) => changeValues({ partySize })}
        />
        <Stepper
          label={t('booking.form.rooms')}
          value={values.rooms ?? 1}
          min={1}
          max={MAX_ROOMS}
          onChange={(rooms) => changeValues({ rooms })}
        />
      </Column>
    </>
  );
}
