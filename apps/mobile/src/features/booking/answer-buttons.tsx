import type { Booking } from '@restaurant-finder/domain';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '@/adapters/context';
import { useSetBookingStatus } from '@/api/bookings';
import { Button } from '@/components/button';
import { Row } from '@/components/stack';
import { useIsOffline } from '@/state/use-connection';

import { BookingReasonSheet } from './booking-reason-sheet';

/** An operator's Decline and Confirm for a pending request. */
export function AnswerButtons({
  booking,
  isCompact,
}: {
  booking: Booking;
  isCompact?: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const { toast, haptics } = useAdapters();
  const isOffline = useIsOffline();
  const [isDeclining, setIsDeclining] = useState(false);
  const setStatus = useSetBookingStatus({
    onSuccess() {
      haptics.play('success');
      toast.show(t('inbox.confirmed'), 'success');
    },
  });
  return (
    <Row gap="sm" align="stretch">
      <Button
        variant="secondary"
        isFlexible
        isCompact={isCompact}
        label={t('inbox.decline')}
        isDisabled={isOffline || setStatus.isPending}
        onPress={() => setIsDeclining(true)}
      />
      <Button
        isFlexible
        isCompact={isCompact}
        label={t('inbox.confirm')}
        isDisabled={isOffline}
        isBusy={setStatus.isPending}
        onPress={() => setStatus.mutate({ id: booking.id, status: 'confirmed' })}
      />
      {isDeclining && (
        <BookingReasonSheet
          booking={booking}
          status="declined"
          onClose={() => setIsDeclining(false)}
        />
      )}
    </Row>
  );
}
