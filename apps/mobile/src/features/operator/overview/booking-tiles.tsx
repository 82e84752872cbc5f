import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useInboxSummary } from '@/api/inbox';
import { Row } from '@/components/stack';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { radius, spacing } from '@/theme/tokens';
import { createStyles } from '@/theme/use-theme';

interface TileProps {
  count: number | undefined;
  label: string;
  isHighlighted?: boolean;
  onPress: () => void;
}

function Tile({ count, label, isHighlighted, onPress }: TileProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable onPress={onPress} style={[styles.tile, isHighlighted && styles.highlighted]}>
      <Text variant="title" color={isHighlighted ? 'onAccent' : 'text'} isTabular>
        {count ?? '–'}
      </Text>
      <Text variant="secondaryStrong" color={isHighlighted ? 'onAccent' : 'textSecondary'}>
        {label}
      </Text>
    </Touchable>
  );
}

export function BookingTiles({ venueId }: { venueId: string }): ReactElement {
  const { t } = useTranslation();
  const counts = useInboxSummary().data?.venues.find((venue) => venue.id === venueId);
  return (
    <Row gap="sm" align="stretch">
      <Tile
        count={counts?.openCount}
        label={t('operator.overview.openRequests')}
        isHighlighted={Boolean(counts?.openCount)}
        onPress={() => router.navigate({ pathname: '/inbox', params: { venueId } })}
      />
      <Tile
        count={counts?.guestCountToday}
        label={t('operator.overview.guestsToday')}
        onPress={() =>
          router.navigate({ pathname: '/inbox', params: { venueId, section: 'confirmed' } })
        }
      />
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  tile: {
    flex: 1,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
  highlighted: { backgroundColor: colors.accent },
}));
