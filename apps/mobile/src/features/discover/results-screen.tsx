import type { Amenity, Area } from '@restaurant-finder/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipBar } from '@/components/chip';
import { FilterButton } from '@/components/filter/filter-button';
import { PropertyChips } from '@/components/filter/filter-chips';
import { FilterSheetChip } from '@/components/filter/filter-sheet-chip';
import { OpenNowChip } from '@/components/filter/open-now-chip';
import { Header } from '@/components/header';
import { Screen } from '@/components/screen';
import { useSearchFilter, useSearchFilterActions } from '@/state/use-search-filter';

import { FilteredVenueList } from './filtered-venue-list';

const LODGING_AREAS: (Area | undefined)[] = ['hotel', 'guesthouse', 'holiday_lodging'];
const LODGING_AMENITIES: Amenity[] = ['parking', 'breakfast', 'wifi', 'dogs', 'step_free'];
const FOOD_AMENITIES: Amenity[] = ['terrace', 'vegetarian', 'vegan', 'step_free', 'takeaway'];

export function ResultsScreen(): ReactElement {
  const { t } = useTranslation();
  const filter = useSearchFilter();
  const editorProps = { filter, onChange: useSearchFilterActions().updateFilter };
  const suggestedAmenities = LODGING_AREAS.includes(filter.area)
    ? LODGING_AMENITIES
    : FOOD_AMENITIES;
  const properties = [...new Set([...suggestedAmenities, ...(filter.properties ?? [])])];
  return (
    <Screen>
      <Header
        title={filter.area ? t(`areas.${filter.area}`) : t('discover.allVenues')}
        action={<FilterButton />}
      />
      <ChipBar>
        <OpenNowChip {...editorProps} />
        <FilterSheetChip section="radius" {...editorProps} />
        <PropertyChips properties={properties} {...editorProps} />
      </ChipBar>
      <FilteredVenueList />
    </Screen>
  );
}
