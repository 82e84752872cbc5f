import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { Chip } from '@/components/chip';
import { Text } from '@/components/text';
import { useIsOffline } from '@/state/use-connection';
import { floatingShadow, radius, spacing } from '@/theme/tokens';
import { createStyles, useColors } from '@/theme/use-theme';

import type { MapSearch } from './use-map-search';

/** "Search this area" after a gesture, or else the state of the last search. */
export function SearchStatus({ search }: { search: MapSearch }): ReactElement | null {
  const { t } = useTranslation();
  const colors = useColors();
  const styles = useStyles();
  const { query, content } = search;

  if (useIsOffline()) return null;
  if (search.hasMoved) {
    return (
      <Chip
        role="button"
        isFloating
        icon={RotateCw}
        label={t('map.searchArea')}
        onPress={search.searchVisibleArea}
      />
    );
  }
  if (query.isFetching) {
    return (
      <View style={styles.pill}>
        <ActivityIndicator aria-label={t('common.loading')} color={colors.textSecondary} />
      </View>
    );
  }
  if (query.isError) {
    return (
      <Chip
        role="button"
        isFloating
        icon={RotateCw}
        label={t('map.loadFailed')}
        onPress={() => query.refetch()}
      />
    );
  }
  if (content.pins.length + content.clusters.length > 0) return null;
  return (
    <View style={styles.pill}>
      <Text role="alert" variant="secondaryStrong" color="textSecondary">
        {t('map.empty')}
      </Text>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  pill: {
    minHeight: 38,
    marginTop: 3,
    paddingHorizontal: spacing.lg,
    justifyContent: 'center',
    borderRadius: radius.full,
    backgroundColor: colors.raised,
    boxShadow: floatingShadow,
  },
}));
