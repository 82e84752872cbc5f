import { LegendList } from '@legendapp/list/react-native';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { flattenPages, type PagedQuery } from '@/api/paging';
import { spacing } from '@/theme/tokens';
import { useColors } from '@/theme/use-theme';

import { Button } from './button';
import { emptyListContentStyle } from './empty-list-content-style';
import { QueryFallback } from './query-view';
import { useBottomInset } from './use-bottom-inset';
import { useRefreshControl } from './use-refresh-control';

interface PagedListProps<Item> {
  query: PagedQuery<Item>;
  /** Rows get the screen margin. */
  renderItem: (item: Item, previousItem: Item | undefined) => ReactElement;
  estimatedItemSize: number;
  skeleton: ReactElement;
  empty: ReactElement;
  header?: ReactElement;
  gap?: number;
  bottomPadding?: number;
  /** Runs on pull to refresh, besides the refetch. */
  onRefresh?: () => void;
}

/** A list with paging, pull to refresh, and its loading, empty, error and offline states. */
export function PagedList<Item extends { id: string }>({
  query,
  renderItem,
  estimatedItemSize,
  skeleton,
  empty,
  header,
  gap = spacing.md,
  bottomPadding = spacing.lg,
  onRefresh,
}: PagedListProps<Item>): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const bottomInset = useBottomInset();
  const items = useMemo(() => flattenPages(query.data), [query.data]);

  const refreshControl = useRefreshControl(() => {
    onRefresh?.();
    return query.refetch();
  });

  function loadNextPage(): void {
    if (query.hasNextPage) void query.fetchNextPage({ cancelRefetch: false });
  }

  return (
    <LegendList
      data={items}
      keyExtractor={(item) => item.id}
      renderItem={({ item, index, data }) => (
        <View style={[styles.row, { paddingBottom: gap }]}>
          {renderItem(item, data[index - 1])}
        </View>
      )}
      extraData={renderItem}
      recycleItems={false}
      estimatedItemSize={estimatedItemSize}
      onEndReached={loadNextPage}
      onEndReachedThreshold={2}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      refreshControl={refreshControl}
      ListHeaderComponent={header}
      ListEmptyComponent={query.data ? empty : <QueryFallback query={query} skeleton={skeleton} />}
      ListFooterComponent={
        <View style={[styles.row, { paddingBottom: bottomInset + bottomPadding }]}>
          {query.isFetchingNextPage && (
            <ActivityIndicator aria-label={t('common.loading')} color={colors.textSecondary} />
          )}
          {query.isFetchNextPageError && !query.isFetching && (
            <Button variant="secondary" label={t('common.retry')} onPress={loadNextPage} />
          )}
        </View>
      }
      style={styles.list}
      contentContainerStyle={items.length === 0 ? emptyListContentStyle : undefined}
    />
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },

  row: { paddingHorizontal: spacing.screen },
});
