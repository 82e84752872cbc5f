import { useSetting } from '@/state/use-settings';

const MAX_RECENT_SEARCHES = 6;

interface RecentSearches {
  recentSearches: string[];
  addRecentSearch: (query: string) => void;
  clearRecentSearches: () => void;
}

/** The last searches, newest first. They stay on the device. */
export function useRecentSearches(): RecentSearches {
  const [recentSearches, setRecentSearches] = useSetting('recentSearches');
  return {
    recentSearches,
    addRecentSearch(query) {
      if (query === '') return;
      const otherSearches = recentSearches.filter(
        (other) => other.toLowerCase() !== query.toLowerCase(),
      );
      setRecentSearches([query, ...otherSearches].slice(0, MAX_RECENT_SEARCHES));
    },
    clearRecentSearches: () => setRecentSearches([]),
  };
}
