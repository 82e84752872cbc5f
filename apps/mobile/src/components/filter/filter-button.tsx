import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  countFilterConditions,
  useSearchFilter,
  useSearchFilterActions,
} from '@/state/use-search-filter';

import { IconButton, type IconButtonVariant } from '../icon-button';
import type { FilterSectionName } from './filter-section';
import { ALL_FILTER_SECTIONS, FilterSheet } from './filter-sheet';

interface FilterButtonProps {
  sections?: FilterSectionName[];
  variant?: IconButtonVariant;
}

/** Opens the sheet for the shared search filter, and counts its conditions. */
export function FilterButton({
  sections = ALL_FILTER_SECTIONS,
  variant,
}: FilterButtonProps): ReactElement {
  const { t } = useTranslation();
  const filter = useSearchFilter();
  const { updateFilter } = useSearchFilterActions();
  const [isOpen, setIsOpen] = useState(false);
  const conditionCount = countFilterConditions(filter);
  return (
    <>
      <IconButton
        icon={SlidersHorizontal}
        variant={variant}
        label={
          conditionCount > 0
            ? t('filter.titleWithCount', { count: conditionCount })
            : t('filter.title')
        }
        badgeCount={conditionCount}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <FilterSheet
          sections={sections}
          filter={filter}
          onChange={updateFilter}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
