import { LegendList, type LegendListRef } from '@legendapp/list/react-native';
import type { DishFilter, MenuSection } from '@restaurant-finder/domain';
import Info from 'lucide-react-native/icons/info';
import { type ReactElement, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ChipBar } from '@/components/chip';
import { Divider } from '@/components/divider';
import { emptyListContentStyle } from '@/components/empty-list-content-style';
import { EmptyState } from '@/components/empty-state';
import { DietChips } from '@/components/filter/filter-chips';
import { FilterSheetChip } from '@/components/filter/filter-sheet-chip';
import { Notice } from '@/components/notice';
import { Column } from '@/components/stack';
import { Text } from '@/components/text';
import { useBottomInset } from '@/components/use-bottom-inset';
import { spacing } from '@/theme/tokens';

import { MenuItemRow } from './menu-item-row';
import { countUndeclaredDishes, getMenuRows } from './menu-rows';
import { SectionTabs } from './section-tabs';

const ESTIMATED_ROW_HEIGHT = 96;

export function MenuList({ menu }: { menu: MenuSection[] }): ReactElement {
  const { t } = useTranslation();
  const bottomInset = useBottomInset();
  const listRef = useRef<LegendListRef>(null);
  const [filter, setFilter] = useState<DishFilter>({});
  const rows = useMemo(() => getMenuRows(menu, filter), [menu, filter]);
  const [visibleSection, setVisibleSection] = useState(menu[0]?.name);
  const undeclaredCount = countUndeclaredDishes(menu, filter);
  const editorProps = {
    filter,
    onChange: (changes: DishFilter) => setFilter({ ...filter, ...changes }),
  };
  const tabs = rows
    .filter((row) => row.isFirstInSection)
    .map((row) => ({ value: row.sectionName, label: row.sectionName }));

  function scrollToSection(sectionName: string): void {
    void listRef.current?.scrollToIndex({
      index: rows.findIndex((row) => row.sectionName === sectionName),
      viewOffset: -1,
    });
  }

  return (
    <>
      {tabs.length > 0 && (
        <SectionTabs tabs={tabs} value={visibleSection} onSelect={scrollToSection} />
      )}
      <Column style={styles.filters}>
        <ChipBar>
          <DietChips {...editorProps} />
          <FilterSheetChip section="withoutAllergens" {...editorProps} />
          <FilterSheetChip section="maxPrice" {...editorProps} />
        </ChipBar>
      </Column>
      <LegendList
        key={JSON.stringify(filter)}
        ref={listRef}
        data={rows}
        keyExtractor={(row) => row.item.id}
        recycleItems
        estimatedItemSize={ESTIMATED_ROW_HEIGHT}
        onFirstVisibleItemChanged={({ item }) => setVisibleSection(item.sectionName)}
        renderItem={({ item: row }) => (
          <Column gap="md" isInset style={styles.row}>
            {row.isFirstInSection ? (
              <Text role="heading" variant="section" style={styles.heading}>
                {row.sectionName}
              </Text>
            ) : (
              <Divider />
            )}
            <MenuItemRow item={row.item} />
          </Column>
        )}
        ListEmptyComponent={
          <EmptyState
            illustration="search"
            title={t('venue.noDish.title')}
            message={t('venue.noDish.message')}
            action={{ label: t('discover.empty.resetFilters'), onPress: () => setFilter({}) }}
          />
        }
        ListFooterComponent={
          <Column isInset style={{ paddingBottom: bottomInset + spacing.lg }}>
            {undeclaredCount > 0 && (
              <Notice
                tone="neutral"
                icon={Info}
                message={t('venue.undeclaredHidden', { count: undeclaredCount })}
              />
            )}
          </Column>
        }
        style={styles.list}
        contentContainerStyle={rows.length === 0 ? emptyListContentStyle : undefined}
      />
    </>
  );
}

const styles = StyleSheet.create({
  filters: { paddingTop: spacing.sm },
  list: { flex: 1 },
  row: { paddingBottom: spacing.md },
  heading: { marginTop: spacing.md },
});
