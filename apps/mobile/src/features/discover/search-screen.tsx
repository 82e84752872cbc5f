import { hasDishConditions, MAX_QUERY_LENGTH } from '@restaurant-finder/domain';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { ChipBar } from '@/components/chip';
import { FilterButton } from '@/components/filter/filter-button';
import { DietChips } from '@/components/filter/filter-chips';
import { FilterSheetChip } from '@/components/filter/filter-sheet-chip';
import { OpenNowChip } from '@/components/filter/open-now-chip';
import { IconButton } from '@/components/icon-button';
import { navigateBack } from '@/components/navigate-back';
import { Screen } from '@/components/screen';
import { SearchField } from '@/components/search-field';
import { Column, Row } from '@/components/stack';
import { useDebouncedValue } from '@/components/use-debounced-value';
import { useServices } from '@/state/services';
import { useSearchFilter, useSearchFilterActions } from '@/state/use-search-filter';
import { spacing } from '@/theme/tokens';

import { FilteredVenueList } from './filtered-venue-list';
import { SearchSuggestions } from './search-suggestions';
import { useRecentSearches } from './use-recent-searches';

const MIN_QUERY_LENGTH = 2;

export function SearchScreen(): ReactElement {
  const { t } = useTranslation();
  const { stores } = useServices();
  const filter = useSearchFilter();
  const editorProps = { filter, onChange: useSearchFilterActions().updateFilter };
  const { addRecentSearch } = useRecentSearches();
  const [text, setText] = useState(filter.query ?? '');
  const query = useDebouncedValue(text.trim());

  useEffect(() => {
    stores.filter.setState({ query: query.length >= MIN_QUERY_LENGTH ? query : undefined });
  }, [query, stores]);

  function selectSuggestion(suggestion: string): void {
    Keyboard.dismiss();
    setText(suggestion);
    editorProps.onChange({ query: suggestion });
    addRecentSearch(suggestion);
  }

  return (
    <Screen>
      <Row gap="xs" style={{ paddingHorizontal: spacing.sm, paddingVertical: spacing.xs }}>
        <IconButton icon={ChevronLeft} label={t('common.back')} onPress={navigateBack} />
        <Column isFlexible>
          <SearchField
            autoFocus
            placeholder={t('discover.search.placeholder')}
            value={text}
            onChangeText={setText}
            onSubmitEditing={() => addRecentSearch(text.trim())}
            maxLength={MAX_QUERY_LENGTH}
            autoCapitalize="none"
          />
        </Column>
        <FilterButton />
      </Row>
      <ChipBar>
        <FilterSheetChip section="maxPrice" {...editorProps} />
        <OpenNowChip {...editorProps} />
        <DietChips {...editorProps} />
        <FilterSheetChip section="withoutAllergens" {...editorProps} />
        <FilterSheetChip section="radius" {...editorProps} />
      </ChipBar>
      {filter.query || hasDishConditions(filter) ? (
        <FilteredVenueList onOpenVenue={() => addRecentSearch(query)} />
      ) : (
        <SearchSuggestions onSelect={selectSuggestion} />
      )}
    </Screen>
  );
}
