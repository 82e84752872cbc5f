import type { Booking } from '@restaurant-finder/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '@/adapters/context';
import { useSetBookingStatus } from '@/api/bookings';
import { ReasonSheet } from '@/components/reason-sheet';
import { joinParts } from '@/i18n/format-dates';

import { useBookingLabels } from './use-booking-labels';

const SUGGESTIONS = ['full', 'privateEvent', 'partySize', 'closed'] as const;

interface BookingReasonSheetProps {
  booking: Booking;
  status: 'declined' | 'cancelled';
  onClose: () => void;
}

/** Declines or cancels a booking as its operator, who must give the guest a reason. */
export function BookingReasonSheet({
  booking,
  status,
  onClose,
}: BookingReasonSheetProps): ReactElement {
  const { t } = useTranslation();
  const { toast } = useAdapters();
  const { period, scope } = useBookingLabels(booking);
  const setStatus = useSetBookingStatus({
    onSuccess() {
      toast.show(t(status === 'declined' ? 'inbox.declined' : 'booking.cancel.done'), 'success');
      onClose();
    },
  });
  return (
    <ReasonSheet
      title={t(`inbox.reason.${status}Title`)}
      subject={joinParts(booking.contactName, period, scope)}
      label={t('inbox.reason.label')}
      hint={t('inbox.reason.hint')}
      suggestions={SUGGESTIONS.map((key) => ({
        label: t(`inbox.suggestions.${key}.label`),
        text: t(`inbox.suggestions.${key}.text`),
      }))}
      submitLabel={t(`inbox.reason.${status}Submit`)}
      mutation={setStatus}
      onSubmit={(reason) => setStatus.mutate({ id: booking.id, status, reason })}
      onClose={onClose}
    />
  );
}
