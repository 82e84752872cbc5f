import {
  AMENITIES,
  AREAS,
  CUISINES,
  DEFAULT_RADIUS_KM,
  MAX_RADIUS_KM,
  MIN_RADIUS_KM,
} from '@restaurant-finder/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '@/i18n/use-format';
import type { SearchFilter } from '@/state/stores';
import { useSearchOrigin } from '@/state/use-location';
import { areaIcons } from '@/theme/area-icons';

import { Chip, ChipGroup } from '../chip';
import { Text } from '../text';
import {
  AllergenChips,
  DietChips,
  type FilterEditorProps,
  MaxPriceChips,
  PropertyChips,
} from './filter-chips';

const RADII_KM = [MIN_RADIUS_KM, 2, 3, DEFAULT_RADIUS_KM, 10, 15, 25, MAX_RADIUS_KM];

/** The filter field that each section edits. */
export const FILTER_SECTION_FIELDS = {
  radius: 'radiusKm',
  maxPrice: 'maxPriceCents',
  diet: 'diet',
  withoutAllergens: 'withoutAllergens',
  amenities: 'properties',
  cuisines: 'properties',
  area: 'area',
} satisfies Record<string, keyof SearchFilter>;

export type FilterSectionName = keyof typeof FILTER_SECTION_FIELDS;

function RadiusChips({ filter, onChange }: FilterEditorProps): ReactElement[] {
  const { t } = useTranslation();
  const { formatRadius } = useFormat();
  const hasTown = Boolean(useSearchOrigin()?.town);
  const selectedRadiusKm = filter.radiusKm ?? (hasTown ? undefined : DEFAULT_RADIUS_KM);
  return (hasTown ? [undefined, ...RADII_KM] : RADII_KM).map((radiusKm) => (
    <Chip
      key={radiusKm ?? 'town'}
      role="radio"
      label={radiusKm ? formatRadius(radiusKm) : t('filter.wholeTown')}
      isSelected={radiusKm === selectedRadiusKm}
      onPress={() => onChange({ radiusKm })}
    />
  ));
}

function AreaChips({ filter, onChange }: FilterEditorProps): ReactElement[] {
  const { t } = useTranslation();
  return [undefined, ...AREAS].map((area) => (
    <Chip
      key={area ?? 'all'}
      role="radio"
      label={area ? t(`areas.${area}`) : t('filter.allAreas')}
      icon={area && areaIcons[area]}
      isSelected={area === filter.area}
      onPress={() => onChange({ area })}
    />
  ));
}

export function FilterSection({
  name,
  ...editorProps
}: FilterEditorProps & { name: FilterSectionName }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <ChipGroup>
        {name === 'radius' && <RadiusChips {...editorProps} />}
        {name === 'maxPrice' && <MaxPriceChips {...editorProps} />}
        {name === 'diet' && <DietChips {...editorProps} />}
        {name === 'withoutAllergens' && <AllergenChips {...editorProps} />}
        {name === 'amenities' && <PropertyChips properties={AMENITIES} {...editorProps} />}
        {name === 'cuisines' && <PropertyChips properties={CUISINES} {...editorProps} />}
        {name === 'area' && <AreaChips {...editorProps} />}
      </ChipGroup>
      {name === 'withoutAllergens' && (
        <Text variant="secondary" color="textSecondary">
          {t('filter.allergenHint')}
        </Text>
      )}
    </>
  );
}
