import type { NearbySpecial } from '@restaurant-finder/domain';
import { LinearGradient } from 'expo-linear-gradient';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Badge } from '@/components/badge';
import { RowsSkeleton, Skeleton, SkeletonBlock } from '@/components/skeleton';
import { SplitRow } from '@/components/split-row';
import { Column } from '@/components/stack';
import { Text } from '@/components/text';
import { VenueLink } from '@/components/venue/venue-link';
import { VenuePicture } from '@/components/venue/venue-picture';
import { useFormat } from '@/i18n/use-format';
import { radius, spacing } from '@/theme/tokens';

import { useSpecialTimeLabel } from './use-special-time-label';
import { VenueLine } from './venue-line';

const CARD_HEIGHT = 220;
/** Dark enough behind the text for white on any photo. */
const SHADE_COLORS = ['#00000000', '#000000A6', '#000000CC'] as const;

/** The special that ends first, as a large picture. */
export function FeaturedSpecial({ special }: { special: NearbySpecial }): ReactElement {
  const { formatPrice } = useFormat();

  const timeLabel = useSpecialTimeLabel(special);
  return (
    <VenueLink venue={special.venue} style={styles.card}>
      <VenuePicture venue={special.venue} style={styles.picture} />
      <Column style={styles.badge}>
        <Badge tone="warning" icon={Timer} label={timeLabel.text} />
      </Column>
      <LinearGradient colors={SHADE_COLORS} style={styles.caption}>
        <SplitRow
          align="flex-end"
          trailing={
            special.priceCents !== null && (
              <Text variant="section" color="onScrim" isTabular>
                {formatPrice(special.priceCents)}
              </Text>
            )
          }
        >
          <Text variant="section" color="onScrim" numberOfLines={2}>
            {special.title}
          </Text>
          <VenueLine venue={special.venue} color="onScrim" />
        </SplitRow>
      </LinearGradient>
    </VenueLink>
  );
}

export function SpecialsSkeleton(): ReactElement {
  return (
    <Column gap="lg">
      <Skeleton>
        <SkeletonBlock height={CARD_HEIGHT} />
      </Skeleton>
      <RowsSkeleton rowCount={4} />
    </Column>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: CARD_HEIGHT,
    justifyContent: 'space-between',
    borderRadius: radius.card,
    overflow: 'hidden',
  },
  picture: { position: 'absolute', width: '100%', height: '100%', aspectRatio: undefined },
  badge: { padding: spacing.md },
  caption: { padding: spacing.lg, paddingTop: 44 },
});
