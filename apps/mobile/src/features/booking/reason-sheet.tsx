import { MAX_REASON_LENGTH, type Booking } from '@restaurant-finder/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAdapters } from '@/adapters/context';
import { useSetBookingStatus } from '@/api/bookings';
import { Button } from '@/components/button';
import { Chip, ChipGroup } from '@/components/chip';
import { ErrorNotice } from '@/components/error-notice';
import { Sheet } from '@/components/sheet';
import { Text } from '@/components/text';
import { TextField } from '@/components/text-field';
import { useConfirmDiscard } from '@/components/use-discard-confirmation';
import { joinParts } from '@/i18n/format-dates';
import { useIsOffline } from '@/state/use-connection';
import { useBookingLabels } from './use-booking-labels';

const SUGGESTIONS = ['full', 'privateEvent', 'partySize', 'closed'] as const;

interface ReasonSheetProps {
  booking: Booking;
  status: 'declined' | 'cancelled';
  onClose: () => void;
}

/** Declines or cancels a booking as its operator, who must give the guest a reason. */
export function ReasonSheet({ booking, status, onClose }: ReasonSheetProps): ReactElement {
  const { t } = useTranslation();
  const { toast } = useAdapters();
  const confirmDiscard = useConfirmDiscard();
  const isOffline = useIsOffline();
  const { period, scope } = useBookingLabels(booking);
  const setStatus = useSetBookingStatus({ onSuccess: handleSuccess });
  const [reason, setReason] = useState('');
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const isReasonMissing = reason.trim() === '';

  function handleSuccess(): void {
    toast.show(t(status === 'declined' ? 'inbox.declined' : 'booking.cancel.done'), 'success');
    onClose();
  }

  function submitReason(): void {
    setWasSubmitted(true);
    if (!isReasonMissing) setStatus.mutate({ id: booking.id, status, reason: reason.trim() });
  }

  async function closeSheet(): Promise<void> {
    if (isReasonMissing || (await confirmDiscard())) onClose();
  }

  return (
    <Sheet
      title={t(`inbox.reason.${status}Title`)}
      onClose={closeSheet}
      footer={
        <>
          <ErrorNotice error={setStatus.error} />
          <Button
            label={t(`inbox.reason.${status}Submit`)}
            isBusy={setStatus.isPending}
            isDisabled={isOffline}
            onPress={submitReason}
          />
        </>
      }
    >
      <Text color="textSecondary">{joinParts(booking.contactName, period, scope)}</Text>
      <ChipGroup>
        {SUGGESTIONS.map((key) => (
          <Chip
            key={key}
            role="radio"
            label={t(`inbox.suggestions.${key}.label`)}
            isSelected={reason === t(`inbox.suggestions.${key}.text`)}
            onPress={() => setReason(t(`inbox.suggestions.${key}.text`))}
          />
        ))}
      </ChipGroup>
      <TextField
        label={t('inbox.reason.label')}
        hint={t('inbox.reason.hint')}
        error={wasSubmitted && isReasonMissing ? t('errors.REASON_REQUIRED') : undefined}
        value={reason}
        onChangeText={setReason}
        multiline
        maxLength={MAX_REASON_LENGTH}
      />
    </Sheet>
  );
}
