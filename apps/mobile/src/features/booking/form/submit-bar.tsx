import type { VenueDetail } from '@restaurant-finder/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { isTransientFailure } from '@/api/errors';
import { Button } from '@/components/button';
import { Column, Row } from '@/components/stack';
import { Text } from '@/components/text';
import { joinParts } from '@/i18n/format-dates';
import { useIsOffline } from '@/state/use-connection';
import { isLargeText } from '@/theme/large-text';
import { spacing } from '@/theme/tokens';

import { useBookingLabels } from '../use-booking-labels';
import { useBookingFields } from './use-booking-form';
import { useInstantTimes } from './use-instant-times';

interface SubmitBarProps {
  venue: VenueDetail;
  isBusy: boolean;
  error: Error | null;
  onSubmit: () => void;
}

/** The summary of the request beside its button. */
export function SubmitBar({ venue, isBusy, error, onSubmit }: SubmitBarProps): ReactElement {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const { values } = useBookingFields();
  const { days, times, period, nights, party } = useBookingLabels(values);
  const isCheckOutMissing = values.type === 'lodging' && values.date !== null && nights === '';
  // An event room's two times do not fit on the first line.
  const [title, subtitle] = values.endTime
    ? [days, joinParts(times, party)]
    : [period, joinParts(nights, party)];
  const isInstant = useInstantTimes(venue, values).some((time) => time === values.time);
  const submitLabel = t(isInstant ? 'booking.form.submitInstant' : 'booking.form.submit');
  return (
    <Row gap="md">
      <Column accessible isFlexible>
        <Text variant="button" maxFontSizeMultiplier={1.3}>
          {title || t('booking.form.chooseDate')}
        </Text>
        <Text variant="secondary" color="textSecondary" maxFontSizeMultiplier={1.3}>
          {isCheckOutMissing ? t('booking.form.chooseCheckOut') : subtitle}
        </Text>
      </Column>
      <Button
        label={error && isTransientFailure(error) ? t('common.retry') : submitLabel}
        isFlexible={isLargeText()}
        isBusy={isBusy}
        isDisabled={isOffline}
        onPress={onSubmit}
        style={!isLargeText() && { maxWidth: '60%', paddingHorizontal: spacing.screen }}
      />
    </Row>
  );
}
