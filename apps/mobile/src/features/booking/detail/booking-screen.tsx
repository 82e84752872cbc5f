import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useBooking } from '@/api/bookings';
import { useMarkBookingNotificationsRead } from '@/api/notifications';
import { Header } from '@/components/header';
import { QueryView } from '@/components/query-view';
import { Screen } from '@/components/screen';
import { SignInGate } from '@/components/sign-in-gate';

import { BookingSkeleton } from '../booking-skeleton';
import { BookingDetails } from './booking-details';
import { BookingStatusActions } from './booking-status-actions';

function BookingView({ id }: { id: string }): ReactElement {
  useMarkBookingNotificationsRead(id);
  return (
    <QueryView query={useBooking(id)} skeleton={<BookingSkeleton />}>
      {(booking) => (
        <>
          <BookingDetails booking={booking} />
          <BookingStatusActions booking={booking} />
        </>
      )}
    </QueryView>
  );
}

export function BookingScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <Screen>
      <Header title={t('booking.detail.title')} />
      <SignInGate>
        <BookingView id={id} />
      </SignInGate>
    </Screen>
  );
}
