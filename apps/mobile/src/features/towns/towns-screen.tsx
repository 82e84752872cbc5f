import type { TownWithVenueCount } from '@restaurant-finder/domain';
import MapPin from 'lucide-react-native/icons/map-pin';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSelectTown } from '@/api/towns';
import { FormBody } from '@/components/form-body';
import { Header } from '@/components/header';
import { navigateBack } from '@/components/navigate-back';
import { Notice } from '@/components/notice';
import { Screen } from '@/components/screen';
import { SearchField } from '@/components/search-field';
import { Column } from '@/components/stack';
import { useDebouncedValue } from '@/components/use-debounced-value';
import { useSearchOrigin } from '@/state/use-location';
import { spacing } from '@/theme/tokens';

import { SavedTowns } from './saved-towns';
import { TownResults } from './town-results';

const MAX_TOWN_QUERY_LENGTH = 100;

export function TownsScreen(): ReactElement {
  const { t } = useTranslation();
  const hasOrigin = useSearchOrigin() !== null;
  const selectTown = useSelectTown();
  const [text, setText] = useState('');
  const query = useDebouncedValue(text.trim());

  function handleSelect(town: TownWithVenueCount): void {
    if (selectTown(town)) navigateBack();
    else setText('');
  }

  return (
    <Screen>
      <Header title={t('towns.title')} dismissal="close" />
      <Column gap="md" isInset style={{ paddingBottom: spacing.sm }}>
        {!hasOrigin && <Notice tone="warning" icon={MapPin} message={t('towns.prompt')} />}
        <SearchField
          placeholder={t('towns.searchPlaceholder')}
          value={text}
          onChangeText={setText}
          maxLength={MAX_TOWN_QUERY_LENGTH}
          autoCapitalize="words"
        />
      </Column>
      <FormBody>
        {text.trim() === '' ? (
          <SavedTowns onSelect={handleSelect} />
        ) : (
          <TownResults query={query} onSelect={handleSelect} />
        )}
      </FormBody>
    </Screen>
  );
}
