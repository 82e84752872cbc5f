import {
  getBerlinDate,
  getDayHours,
  hasKnownHours,
  type MapPin,
  type VenueSummary,
} from '@restaurant-finder/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useVenueSummary } from '@/api/map';
import { SkeletonBlock } from '@/components/skeleton';
import { Column } from '@/components/stack';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { FavouriteButton } from '@/components/venue/favourite-button';
import { SpecialBadge } from '@/components/venue/special-badge';
import { useDistanceLabel } from '@/components/venue/use-venue-labels';
import { VenuePicture } from '@/components/venue/venue-picture';
import { joinParts } from '@/i18n/format-dates';
import { useFormat } from '@/i18n/use-format';
import { usePosition, useSearchOrigin } from '@/state/use-location';
import { useNow } from '@/state/use-now';
import { isLargeText } from '@/theme/large-text';
import {
  floatingShadow,
  NARROW_SCREEN_WIDTH,
  radius,
  spacing,
  TOUCH_TARGET_SIZE,
} from '@/theme/tokens';
import { createStyles } from '@/theme/use-theme';

const PICTURE_SIZE = 116;
const NARROW_PICTURE_SIZE = 80;

function TodaysOffer({ venue }: { venue: VenueSummary }): ReactElement {
  const { t } = useTranslation();
  const { formatIntervals } = useFormat();
  const { intervals } = getDayHours(venue.hours, getBerlinDate(useNow()));
  const hoursLabel =
    intervals.length > 0
      ? t('map.hoursToday', { hours: formatIntervals(intervals) })
      : t('map.closedToday');
  return (
    <Column gap="sm">
      <Text variant="secondary" color="textSecondary" numberOfLines={2} maxFontSizeMultiplier={1.4}>
        {hasKnownHours(venue.hours) ? hoursLabel : t('hours.unknown')}
      </Text>
      <SpecialBadge specials={venue.specials} />
    </Column>
  );
}

/** Shows what the pin knows at once, and the rest when the venue has loaded. */
export function PinCard({
  pin,
  knownVenue,
}: {
  pin: MapPin;
  knownVenue?: VenueSummary;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { data: venue, isLoading } = useVenueSummary(pin.id, knownVenue);
  const isNarrow = useWindowDimensions().width < NARROW_SCREEN_WIDTH || isLargeText();
  const origin = useSearchOrigin();
  const distance = useDistanceLabel(pin, usePosition() ?? origin?.coordinates);
  return (
    <View style={styles.card}>
      <Touchable role="link" onPress={() => router.push(`/venues/${pin.id}`)} style={styles.link}>
        <VenuePicture
          venue={venue ?? { id: pin.id, areas: [pin.area], coverPhoto: null }}
          size={isNarrow ? NARROW_PICTURE_SIZE : PICTURE_SIZE}
          style={styles.picture}
        />
        <Column isFlexible justify="center" style={styles.details}>
          <Text
            variant="cardTitle"
            numberOfLines={2}
            style={styles.name}
            maxFontSizeMultiplier={1.4}
          >
            {pin.name}
          </Text>
          <Text variant="secondary" color="textSecondary" maxFontSizeMultiplier={1.4}>
            {joinParts(t(`areas.${pin.area}`), distance)}
          </Text>
          {venue && <TodaysOffer venue={venue} />}
          {isLoading && <SkeletonBlock width="70%" height={16} />}
        </Column>
      </Touchable>
      <View style={styles.favourite}>
        {venue && <FavouriteButton venue={venue} variant="plain" />}
      </View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  card: {
    borderRadius: radius.card,
    backgroundColor: colors.background,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
    boxShadow: floatingShadow,
  },
  link: {
    minHeight: PICTURE_SIZE,
    flexDirection: 'row',
    borderRadius: radius.card,
    overflow: 'hidden',
  },
  picture: { height: 'auto', borderRadius: 0 },
  details: { padding: spacing.md, gap: 1 },
  name: { marginRight: TOUCH_TARGET_SIZE - spacing.md },
  favourite: { position: 'absolute', top: 2, right: 2 },
}));
