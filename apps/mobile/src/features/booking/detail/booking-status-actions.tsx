import { type Booking, getAllowedTransitions } from '@restaurant-finder/domain';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '@/adapters/context';
import { useSetBookingStatus } from '@/api/bookings';
import { Button } from '@/components/button';
import { Footer } from '@/components/footer';
import { Row } from '@/components/stack';
import { useIsOffline } from '@/state/use-connection';
import { useNow } from '@/state/use-now';

import { AnswerButtons } from '../answer-buttons';
import { BookingReasonSheet } from '../booking-reason-sheet';

function GuestActions({
  booking,
  canCancel,
}: {
  booking: Booking;
  canCancel: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const { alert, toast } = useAdapters();
  const isOffline = useIsOffline();
  const setStatus = useSetBookingStatus({
    onSuccess: () => toast.show(t('booking.cancel.done'), 'success'),
  });
  const { id, venue, type, partySize } = booking;

  async function cancelBooking(): Promise<void> {
    const isConfirmed = await alert.confirm({
      title: t('booking.cancel.title'),
      message: t('booking.cancel.message', { venue: venue.name }),
      confirmLabel: t('booking.cancel.action'),
      cancelLabel: t('booking.cancel.keep'),
      isDestructive: true,
    });
    if (isConfirmed) setStatus.mutate({ id, status: 'cancelled' });
  }

  return (
    <Row gap="md" align="stretch">
      {canCancel && (
        <Button
          variant="danger"
          isFlexible
          label={t('booking.cancel.action')}
          isBusy={setStatus.isPending}
          isDisabled={isOffline}
          onPress={cancelBooking}
        />
      )}
      {venue.id !== null && (
        <Button
          variant={canCancel ? 'secondary' : 'primary'}
          isFlexible
          label={t('booking.detail.bookAgain')}
          isDisabled={isOffline}
          onPress={() =>
            router.navigate(`/venues/${venue.id}/book?type=${type}&partySize=${partySize}`)
          }
        />
      )}
    </Row>
  );
}

function OperatorCancelButton({ booking }: { booking: Booking }): ReactElement {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const [isCancelling, setIsCancelling] = useState(false);
  return (
    <>
      <Button
        variant="danger"
        label={t('booking.cancel.action')}
        isDisabled={isOffline}
        onPress={() => setIsCancelling(true)}
      />
      {isCancelling && (
        <BookingReasonSheet
          booking={booking}
          status="cancelled"
          onClose={() => setIsCancelling(false)}
        />
      )}
    </>
  );
}

/** The footer with what the viewer can still do about a booking, if anything. */
export function BookingStatusActions({ booking }: { booking: Booking }): ReactElement | null {
  const transitions = getAllowedTransitions(booking, booking.viewerRole, useNow());
  const canCancel = transitions.includes('cancelled');
  if (booking.viewerRole === 'guest') {
    if (!canCancel && booking.venue.id === null) return null;
    return (
      <Footer>
        <GuestActions booking={booking} canCancel={canCancel} />
      </Footer>
    );
  }
  if (transitions.length === 0) return null;
  return (
    <Footer>
      {canCancel ? <OperatorCancelButton booking={booking} /> : <AnswerButtons booking={booking} />}
    </Footer>
  );
}
