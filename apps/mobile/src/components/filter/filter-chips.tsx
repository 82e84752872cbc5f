import { ALLERGENS, DIETS, type Property } from '@restaurant-finder/domain';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '@/i18n/use-format';
import type { SearchFilter } from '@/state/stores';
import { amenityIcons } from '@/theme/amenity-icons';

import { Chip } from '../chip';
import { toggleItem } from './toggle-item';

const MAX_PRICES_CENTS = [500, 800, 1000, 1200, 1500, 2000, 2500, 3000];

export interface FilterEditorProps {
  filter: SearchFilter;
  onChange: (changes: SearchFilter) => void;
}

interface FilterChipsProps extends FilterEditorProps {
  isFloating?: boolean;
}

export function PropertyChips({
  properties,
  filter,
  onChange,
  isFloating,
}: FilterChipsProps & { properties: readonly Property[] }): ReactElement[] {
  const { t } = useTranslation();
  const icons: Partial<Record<Property, LucideIcon>> = amenityIcons;
  return properties.map((property) => (
    <Chip
      key={property}
      label={t(`properties.${property}`)}
      icon={icons[property]}
      isFloating={isFloating}
      isSelected={filter.properties?.includes(property)}
      onPress={() => onChange({ properties: toggleItem(filter.properties, property) })}
    />
  ));
}

export function DietChips({ filter, onChange, isFloating }: FilterChipsProps): ReactElement[] {
  const { t } = useTranslation();
  return DIETS.map((diet) => (
    <Chip
      key={diet}
      label={t(`dishes.diets.${diet}`)}
      icon={amenityIcons[diet]}
      isFloating={isFloating}
      isSelected={filter.diet === diet}
      onPress={() => onChange({ diet: filter.diet === diet ? undefined : diet })}
    />
  ));
}

export function MaxPriceChips({ filter, onChange }: FilterEditorProps): ReactElement[] {
  const { t } = useTranslation();
  const { formatWholePrice } = useFormat();
  return MAX_PRICES_CENTS.map((priceCents) => {
    const isSelected = filter.maxPriceCents === priceCents;
    return (
      <Chip
        key={priceCents}
        label={t('filter.upTo', { price: formatWholePrice(priceCents) })}
        isSelected={isSelected}
        onPress={() => onChange({ maxPriceCents: isSelected ? undefined : priceCents })}
      />
    );
  });
}

export function AllergenChips({ filter, onChange }: FilterEditorProps): ReactElement[] {
  const { t } = useTranslation();
  return ALLERGENS.map((allergen) => (
    <Chip
      key={allergen}
      label={t(`dishes.allergens.${allergen}`)}
      isSelected={filter.withoutAllergens?.includes(allergen)}
      onPress={() => onChange({ withoutAllergens: toggleItem(filter.withoutAllergens, allergen) })}
    />
  ));
}
