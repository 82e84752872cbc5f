import { type BookingType, validateBooking, type VenueDetail } from '@restaurant-finder/domain';
import { useEffect, useState } from 'react';
import {
  type FieldErrors,
  type ResolverResult,
  useForm,
  useFormContext,
  type UseFormReturn,
  useFormState,
  useWatch,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '@/adapters/context';
import { useUser } from '@/state/use-session';

import { type BookingValues, getInitialValues } from './booking-values';

/** A form that validates with the same `validateBooking` as the server. */
export function useBookingForm(
  venue: VenueDetail,
  type: BookingType,
  partySize: number | undefined,
): UseFormReturn<BookingValues> {
  const { t } = useTranslation();
  const { clock } = useAdapters();
  const user = useUser();
  const [defaultValues] = useState(() =>
    getInitialValues({ type, venue, user, now: clock.now(), partySize }),
  );

  function resolveValues(values: BookingValues): ResolverResult<BookingValues> {
    const issues = validateBooking(values, venue, clock.now());
    if (issues.length === 0) return { values, errors: {} };
    const errors = Object.fromEntries(
      issues.map(({ field, code }) => [field, { type: code, message: t(`errors.${code}`) }]),
    );
    return { values: {}, errors };
  }

  const form = useForm({ defaultValues, resolver: resolveValues, shouldFocusError: false });

  // After a sign-in, the profile fills the contact fields that are still empty.
  useEffect(() => {
    if (user && form.getValues('contactName') === '')
      form.setValue('contactName', user.displayName);
    if (user?.phone && form.getValues('contactPhone') === '')
      form.setValue('contactPhone', user.phone);
  }, [form, user]);

  return form;
}

interface BookingFields {
  values: BookingValues;
  errors: FieldErrors<BookingValues>;
  /** Sets several fields at once, and validates them if the form was submitted before. */
  changeValues: (changes: Partial<BookingValues>) => void;
}

export function useBookingFields(): BookingFields {
  const { control, setValue, trigger } = useFormContext<BookingValues>();
  const { errors, isSubmitted } = useFormState({ control });
  const values = useWatch({ control, compute: (formValues: BookingValues) => formValues });
  return {
    values,
    errors,
    changeValues(changes) {
      for (const name of Object.keys(changes) as (keyof BookingValues)[]) {
        setValue(name, changes[name] ?? null, { shouldDirty: true });
      }
      if (isSubmitted) void trigger();
    },
  };
}
