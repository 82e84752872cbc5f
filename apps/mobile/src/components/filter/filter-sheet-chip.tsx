import { DEFAULT_RADIUS_KM } from '@restaurant-finder/domain';
import Crosshair from 'lucide-react-native/icons/crosshair';
import Euro from 'lucide-react-native/icons/euro';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import WheatOff from 'lucide-react-native/icons/wheat-off';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '@/i18n/use-format';
import { useSearchOrigin } from '@/state/use-location';

import { Chip } from '../chip';
import type { FilterEditorProps } from './filter-chips';
import { FILTER_SECTION_FIELDS } from './filter-section';
import { FilterSheet } from './filter-sheet';

const SECTION_ICONS = {
  area: LayoutGrid,
  radius: Crosshair,
  maxPrice: Euro,
  withoutAllergens: WheatOff,
};

interface FilterSheetChipProps extends FilterEditorProps {
  section: keyof typeof SECTION_ICONS;
  isFloating?: boolean;
}

/** Shows the value of one filter section, and opens a sheet to change it. */
export function FilterSheetChip({
  section,
  filter,
  onChange,
  isFloating,
}: FilterSheetChipProps): ReactElement {
  const { t } = useTranslation();
  const { formatRadius, formatWholePrice } = useFormat();
  const hasTown = Boolean(useSearchOrigin()?.town);
  const [isOpen, setIsOpen] = useState(false);
  const { area, radiusKm, maxPriceCents, withoutAllergens } = filter;
  const allergens = withoutAllergens
    ?.map((allergen) => t(`dishes.allergens.${allergen}`))
    .join(', ');
  const labels = {
    area: area ? t(`areas.${area}`) : t('filter.allAreas'),
    radius:
      hasTown && !radiusKm ? t('filter.wholeTown') : formatRadius(radiusKm ?? DEFAULT_RADIUS_KM),
    maxPrice: maxPriceCents
      ? t('filter.upTo', { price: formatWholePrice(maxPriceCents) })
      : t('filter.price'),
    withoutAllergens: allergens ? t('filter.without', { allergens }) : t('filter.withoutAllergens'),
  };
  return (
    <>
      <Chip
        role="button"
        icon={SECTION_ICONS[section]}
        label={labels[section]}
        isFloating={isFloating}
        isSelected={filter[FILTER_SECTION_FIELDS[section]] !== undefined}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <FilterSheet
          sections={[section]}
          filter={filter}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
