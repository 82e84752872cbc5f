import { type BookingType, MAX_NOTE_LENGTH } from '@restaurant-finder/domain';
import MessageSquare from 'lucide-react-native/icons/message-square';
import UserRound from 'lucide-react-native/icons/user-round';
import { type ReactElement, useState } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { NAME_INPUT_PROPS, PHONE_INPUT_PROPS } from '@/components/contact-input-props';
import { FormTextField } from '@/components/form-text-field';
import { ListGroup, ListRow } from '@/components/list-group';
import { joinParts } from '@/i18n/format-dates';

import type { BookingValues } from './booking-values';
import { useBookingFields } from './use-booking-form';

const NO_BREAK_SPACE = '\u00a0';

/** Prefilled contact data and the optional note are one row each, which a tap expands. */
export function ContactFields({ type }: { type: BookingType }): ReactElement {
  const { t } = useTranslation();
  const { control, setFocus } = useFormContext<BookingValues>();
  const { contactName, contactPhone } = useBookingFields().values;
  const [isContactExpanded, setIsContactExpanded] = useState(
    contactName === '' || contactPhone === '',
  );
  const [isNoteExpanded, setIsNoteExpanded] = useState(type === 'catering');
  return (
    <>
      {isContactExpanded && (
        <>
          <FormTextField
            control={control}
            name="contactName"
            label={t('booking.form.name')}
            {...NAME_INPUT_PROPS}
            onSubmitEditing={() => setFocus('contactPhone')}
          />
          <FormTextField
            control={control}
            name="contactPhone"
            label={t('booking.form.phone')}
            hint={t('booking.form.phoneHint')}
            {...PHONE_INPUT_PROPS}
          />
        </>
      )}
      {!(isContactExpanded && isNoteExpanded) && (
        <ListGroup>
          {!isContactExpanded && (
            <ListRow
              icon={UserRound}
              label={t('booking.form.contact')}
              description={joinParts(contactName, contactPhone.replaceAll(' ', NO_BREAK_SPACE))}
              onPress={() => setIsContactExpanded(true)}
            />
          )}
          {!isNoteExpanded && (
            <ListRow
              icon={MessageSquare}
              label={t('booking.form.note')}
              value={t('common.optional')}
              onPress={() => setIsNoteExpanded(true)}
            />
          )}
        </ListGroup>
      )}
      {isNoteExpanded && (
        <FormTextField
          control={control}
          name="note"
          label={t('booking.form.note')}
          placeholder={t(`booking.form.notePlaceholder.${type}`)}
          multiline
          autoFocus={type !== 'catering'}
          maxLength={MAX_NOTE_LENGTH}
        />
      )}
    </>
  );
}
