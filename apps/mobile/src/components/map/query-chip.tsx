import { MAX_QUERY_LENGTH } from '@restaurant-finder/domain';
import Search from 'lucide-react-native/icons/search';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../button';
import { Chip } from '../chip';
import type { FilterEditorProps } from '../filter/filter-chips';
import { SearchField } from '../search-field';
import { Sheet } from '../sheet';

/** Shows the search query that filters a map, and opens a sheet to change it. */
export function QueryChip({
  filter,
  onChange,
  isFloating,
}: FilterEditorProps & { isFloating?: boolean }): ReactElement {
  const { t } = useTranslation();
  const [draft, setDraft] = useState<string | null>(null);

  function applyDraft(): void {
    onChange({ query: draft?.trim() || undefined });
    setDraft(null);
  }

  return (
    <>
      <Chip
        role="button"
        icon={Search}
        label={filter.query || t('map.search')}
        isFloating={isFloating}
        isSelected={Boolean(filter.query)}
        onPress={() => setDraft(filter.query ?? '')}
      />
      {draft !== null && (
        <Sheet
          title={t('map.search')}
          onClose={() => setDraft(null)}
          footer={<Button label={t('filter.apply')} onPress={applyDraft} />}
        >
          <SearchField
            autoFocus
            placeholder={t('discover.searchPlaceholder')}
            maxLength={MAX_QUERY_LENGTH}
            value={draft}
            onChangeText={setDraft}
            onSubmitEditing={applyDraft}
          />
        </Sheet>
      )}
    </>
  );
}
