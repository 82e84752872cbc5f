import {
  AMENITIES,
  AREAS,
  BOOKING_TYPES,
  CUISINES,
  MAX_VENUE_AREAS,
  type Property,
} from '@restaurant-finder/domain';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FieldError } from '@/components/field-error';
import { Section } from '@/components/section';
import { amenityIcons } from '@/theme/amenity-icons';
import { areaIcons } from '@/theme/area-icons';

import { ChoiceChips } from '../editor/choice-chips';
import type { ProfileControl } from './profile-values';

const PROPERTY_ICONS: Partial<Record<Property, LucideIcon>> = amenityIcons;

export function AreaField({ control }: { control: ProfileControl }): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'areas' });
  const isInvalid = fieldState.invalid || field.value.length > MAX_VENUE_AREAS;
  return (
    <Section variant="field" title={t('operator.profile.areas', { count: MAX_VENUE_AREAS })}>
      <ChoiceChips
        options={AREAS}
        selectedValues={field.value}
        getLabel={(area) => t(`areas.${area}`)}
        getIcon={(area) => areaIcons[area]}
        onChange={field.onChange}
      />
      <FieldError
        message={
          isInvalid ? t('operator.profile.areasInvalid', { count: MAX_VENUE_AREAS }) : undefined
        }
      />
    </Section>
  );
}

export function BookingTypeField({ control }: { control: ProfileControl }): ReactElement {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'bookingTypes' });
  return (
    <Section title={t('operator.bookingTypes.title')}>
      <ChoiceChips
        options={BOOKING_TYPES}
        selectedValues={field.value}
        getLabel={(bookingType) => t(`booking.types.${bookingType}`)}
        onChange={field.onChange}
      />
    </Section>
  );
}

export function PropertyFields({ control }: { control: ProfileControl }): ReactElement[] {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'properties' });
  return (['amenities', 'cuisines'] as const).map((group) => (
    <Section key={group} title={t(`operator.profile.${group}`)}>
      <ChoiceChips<Property>
        options={group === 'amenities' ? AMENITIES : CUISINES}
        selectedValues={field.value}
        getLabel={(property) => t(`properties.${property}`)}
        getIcon={(property) => PROPERTY_ICONS[property]}
        onChange={field.onChange}
      />
    </Section>
  ));
}
