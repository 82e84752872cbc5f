import type { MatchedDish, VenueSummary } from '@restaurant-finder/domain';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useSearchOrigin } from '@/state/use-location';
import { spacing } from '@/theme/tokens';

import { Skeleton, SkeletonBlock } from '../skeleton';
import { SplitRow } from '../split-row';
import { Column, Row } from '../stack';
import { Text } from '../text';
import { FavouriteButton } from './favourite-button';
import { MatchedDishLine } from './matched-dish-line';
import { OpeningStatusLine } from './opening-status-line';
import { SpecialBadge } from './special-badge';
import { useCategoryLabel, useDistanceLabel } from './use-venue-labels';
import { VenueLink } from './venue-link';
import { VENUE_PICTURE_ASPECT_RATIO, VenuePicture } from './venue-picture';

export const VENUE_CARD_HEIGHT = 272;

interface VenueCardProps {
  venue: VenueSummary & { matchedDish?: MatchedDish };
  onOpen?: () => void;
}

export const VenueCard = memo(function VenueCard({ venue, onOpen }: VenueCardProps): ReactElement {
  const distance = useDistanceLabel(venue, useSearchOrigin()?.coordinates);
  const category = useCategoryLabel(venue);
  return (
    <View>
      <VenueLink venue={venue} onOpen={onOpen}>
        <VenuePicture venue={venue} />
        <SplitRow
          style={styles.title}
          trailing={
            <Text variant="secondaryStrong" isTabular style={styles.distance}>
              {distance}
            </Text>
          }
        >
          <Text variant="cardTitle" numberOfLines={2}>
            {venue.name}
          </Text>
        </SplitRow>
        <OpeningStatusLine hours={venue.hours} suffix={category} />
        {venue.matchedDish && <MatchedDishLine dish={venue.matchedDish} />}
        <View style={styles.special}>
          <SpecialBadge specials={venue.specials} />
        </View>
      </VenueLink>
      <View style={styles.favourite}>
        <FavouriteButton venue={venue} />
      </View>
    </View>
  );
});

export function VenueCardsSkeleton(): ReactElement {
  return (
    <Skeleton>
      {[0, 1, 2].map((index) => (
        <Column key={index} gap="md">
          <SkeletonBlock aspectRatio={VENUE_PICTURE_ASPECT_RATIO} />
          <Row justify="space-between">
            <SkeletonBlock width="55%" height={16} />
            <SkeletonBlock width={48} height={16} />
          </Row>
          <SkeletonBlock width="70%" height={12} />
        </Column>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  title: { marginTop: 10 },
  distance: { flexShrink: 0, marginTop: 1 },
  special: { position: 'absolute', top: spacing.md, left: spacing.md, right: 60 },
  favourite: { position: 'absolute', top: spacing.sm, right: spacing.sm },
});
