import { useStore } from 'zustand';

import { useServices } from './services';
import type { SearchFilter } from './stores';

interface SearchFilterActions {
  updateFilter: (changes: SearchFilter) => void;
  replaceFilter: (filter: SearchFilter) => void;
}

/** The filter that the results list, the search, the map and the route share. */
export function useSearchFilter(): SearchFilter {
  return useStore(useServices().stores.filter);
}

export function useSearchFilterActions(): SearchFilterActions {
  const { filter } = useServices().stores;
  return {
    updateFilter: (changes) => filter.setState(changes),
    replaceFilter: (nextFilter) => filter.setState(nextFilter, true),
  };
}

/** Counts the conditions besides area, radius and query. */
export function countFilterConditions(filter: SearchFilter): number {
  const { properties = [], withoutAllergens = [], openNow, diet, maxPriceCents } = filter;
  const singleConditions = [openNow, diet, maxPriceCents].filter((value) => value !== undefined);
  return properties.length + withoutAllergens.length + singleConditions.length;
}
