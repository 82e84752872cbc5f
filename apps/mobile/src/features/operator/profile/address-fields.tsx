import { MAX_TITLE_LENGTH } from '@restaurant-finder/domain';
import MapPinIcon from 'lucide-react-native/icons/map-pin';
import MapPinCheck from 'lucide-react-native/icons/map-pin-check';
import { type ReactElement, useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { FieldError } from '@/components/field-error';
import { FormTextField } from '@/components/form-text-field';
import { ListGroup, ListRow } from '@/components/list-group';
import { Section } from '@/components/section';

import { FieldPair } from '../editor/field-pair';
import { NEXT_INPUT_PROPS } from '../editor/input-props';
import { PinModal } from './pin-modal';
import type { ProfileControl } from './profile-values';

export function AddressFields({ control }: { control: ProfileControl }): ReactElement {
  const { t } = useTranslation();
  const [isMapOpen, setIsMapOpen] = useState(false);
  const [postcode, town, areas] = useWatch({ control, name: ['postcode', 'town', 'areas'] });
  const { field: pin, fieldState: pinState } = useController({ control, name: 'pin' });

  function openMap(): void {
    Keyboard.dismiss();
    setIsMapOpen(true);
  }

  return (
    <Section title={t('operator.profile.address')}>
      <FormTextField
        control={control}
        name="street"
        label={t('operator.profile.street')}
        invalidMessage={t('operator.profile.streetRequired')}
        autoComplete="street-address"
        autoCapitalize="words"
        {...NEXT_INPUT_PROPS}
        maxLength={MAX_TITLE_LENGTH}
      />
      <FieldPair widths={[2, 3]}>
        <FormTextField
          control={control}
          name="postcode"
          label={t('operator.profile.postcode')}
          invalidMessage={t('operator.profile.postcodeInvalid')}
          inputMode="numeric"
          autoComplete="postal-code"
          maxLength={5}
          {...NEXT_INPUT_PROPS}
        />
        <FormTextField
          control={control}
          name="town"
          label={t('operator.profile.town')}
          invalidMessage={t('operator.profile.townRequired')}
          textContentType="addressCity"
          autoCapitalize="words"
          returnKeyType="done"
          maxLength={MAX_TITLE_LENGTH}
        />
      </FieldPair>
      <ListGroup>
        <ListRow
          icon={pin.value ? MapPinCheck : MapPinIcon}
          label={t('operator.pin.title')}
          value={t(pin.value ? 'operator.pin.placed' : 'operator.pin.missing')}
          onPress={openMap}
        />
      </ListGroup>
      <FieldError message={pinState.invalid ? t('operator.pin.required') : undefined} />
      {isMapOpen && (
        <PinModal
          address={{ postcode, town }}
          area={areas[0] ?? 'restaurant'}
          savedPin={pin.value}
          onConfirm={pin.onChange}
          onClose={() => setIsMapOpen(false)}
        />
      )}
    </Section>
  );
}
