import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FilterButton } from '@/components/filter/filter-button';
import { FilterSheetChip } from '@/components/filter/filter-sheet-chip';
import { OpenNowChip } from '@/components/filter/open-now-chip';
import { IconButton } from '@/components/icon-button';
import { MAP_FILTER_SECTIONS } from '@/components/map/map-filter';
import { QueryChip } from '@/components/map/query-chip';
import { navigateBack } from '@/components/navigate-back';
import { OfflineBanner } from '@/components/offline-banner';
import { Row } from '@/components/stack';
import { useSearchFilter, useSearchFilterActions } from '@/state/use-search-filter';
import { spacing } from '@/theme/tokens';

import { SearchStatus } from './search-status';
import type { MapSearch } from './use-map-search';

export function MapHeader({ search }: { search: MapSearch }): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const filter = useSearchFilter();
  const chipProps = { filter, onChange: useSearchFilterActions().updateFilter, isFloating: true };
  return (
    <View style={[styles.header, { paddingTop: insets.top }]}>
      <OfflineBanner />
      <Row style={styles.bar}>
        <IconButton
          icon={ChevronLeft}
          variant="floating"
          label={t('common.back')}
          onPress={navigateBack}
        />
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.chips}
        >
          <FilterButton variant="floating" sections={MAP_FILTER_SECTIONS} />
          {filter.query ? <QueryChip {...chipProps} /> : null}
          <FilterSheetChip section="area" {...chipProps} />
          <OpenNowChip {...chipProps} />
          {filter.query ? null : <QueryChip {...chipProps} />}
        </ScrollView>
      </Row>
      <View style={styles.status}>
        <SearchStatus search={search} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { pointerEvents: 'box-none' },
  bar: { paddingLeft: spacing.md, pointerEvents: 'box-none' },
  // The vertical padding keeps the chips' shadows inside the scroll view.
  chips: {
    alignItems: 'center',
    paddingLeft: 6,
    paddingRight: spacing.md,
    paddingVertical: 10,
    gap: 6,
  },
  status: { alignItems: 'center', paddingHorizontal: spacing.screen, pointerEvents: 'box-none' },
});
