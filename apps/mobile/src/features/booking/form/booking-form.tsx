import type { BookingType, VenueDetail } from '@restaurant-finder/domain';
import { router } from 'expo-router';
import { type ReactElement, useRef } from 'react';
import { type FieldErrors, FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { useAdapters } from '@/adapters/context';
import { useCreateBooking } from '@/api/bookings';
import { useIdempotencyKey } from '@/api/idempotency-key';
import { useRequestPushPermission } from '@/api/push-registration';
import { ErrorNotice } from '@/components/error-notice';
import { FormBody } from '@/components/form-body';
import { Text } from '@/components/text';
import { useDiscardConfirmation } from '@/components/use-discard-confirmation';
import { formatAddress } from '@/i18n/format-address';
import { useUser } from '@/state/use-session';

import { BookedVenueHeader } from '../booked-venue-header';
import type { BookingValues } from './booking-values';
import { ContactFields } from './contact-fields';
import { EventFields } from './event-fields';
import { LodgingFields } from './lodging-fields';
import { SubmitBar } from './submit-bar';
import { TableFields } from './table-fields';
import { useBookingForm } from './use-booking-form';

interface BookingFormProps {
  venue: VenueDetail;
  type: BookingType;
  partySize: number | undefined;
}

export function BookingForm({ venue, type, partySize }: BookingFormProps): ReactElement {
  const { t } = useTranslation();
  const { haptics, toast } = useAdapters();
  const user = useUser();
  const form = useBookingForm(venue, type, partySize);
  const markSaved = useDiscardConfirmation(form.formState.isDirty);
  const createBooking = useCreateBooking();
  const requestPushPermission = useRequestPushPermission();
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const idempotencyKey = useIdempotencyKey();

  function sendRequest({ date, ...values }: BookingValues): void {
    if (!user) {
      router.navigate('/sign-in');
      return;
    }
    createBooking.mutate(
      { ...values, date: date ?? '', venueId: venue.id, idempotencyKey },
      {
        onSuccess({ id, status }) {
          haptics.play('success');
          toast.show(
            t(status === 'confirmed' ? 'booking.sent.confirmed' : 'booking.sent.pending'),
            'success',
          );
          markSaved();
          router.dismissTo(`/bookings?sentBookingId=${id}`);
          void requestPushPermission();
        },
      },
    );
  }

  function scrollToErrors({ date, endDate, time, endTime }: FieldErrors<BookingValues>): void {
    haptics.play('error');
    if (date ?? endDate ?? time ?? endTime) scrollRef.current?.scrollTo({ y: 0 });
    else scrollRef.current?.scrollToEnd();
  }

  return (
    <FormProvider {...form}>
      <FormBody
        scrollRef={scrollRef}
        footer={
          <>
            <ErrorNotice error={createBooking.error} />
            <SubmitBar
              venue={venue}
              isBusy={createBooking.isPending}
              error={createBooking.error}
              onSubmit={() => form.handleSubmit(sendRequest, scrollToErrors)()}
            />
          </>
        }
      >
        <BookedVenueHeader venue={venue} description={formatAddress(venue)}>
          <Text variant="caption" color="textSecondary">
            {t('booking.form.replyHint')}
          </Text>
        </BookedVenueHeader>
        {type === 'table' && <TableFields venue={venue} />}
        {type === 'lodging' && <LodgingFields venue={venue} />}
        {(type === 'catering' || type === 'event_room') && <EventFields venue={venue} />}
        <ContactFields type={type} />
      </FormBody>
    </FormProvider>
  );
}
