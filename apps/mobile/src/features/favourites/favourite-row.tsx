import type { VenueSummary } from '@restaurant-finder/domain';
import Heart from 'lucide-react-native/icons/heart';
import HeartOff from 'lucide-react-native/icons/heart-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Icon } from '@/components/icon';
import { IconButton } from '@/components/icon-button';
import { Row } from '@/components/stack';
import { Text } from '@/components/text';
import { OpeningStatusLine } from '@/components/venue/opening-status-line';
import { useCategoryLabel, useDistanceLabel } from '@/components/venue/use-venue-labels';
import { VenueRow } from '@/components/venue/venue-row';
import { joinParts } from '@/i18n/format-dates';
import { useIsSyncBlocked } from '@/state/use-connection';
import { usePosition } from '@/state/use-location';
import { spacing } from '@/theme/tokens';
import { createStyles } from '@/theme/use-theme';

const REMOVAL_THRESHOLD = 110;

/** A swipe to the left removes the venue, and so does the heart. */
export function FavouriteRow({
  venue,
  onRemove,
}: {
  venue: VenueSummary;
  onRemove: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isReadOnly = useIsSyncBlocked();
  const category = useCategoryLabel(venue);
  const distance = useDistanceLabel(venue, usePosition());

  function renderRemovalHint(): ReactElement {
    return (
      <View aria-hidden style={styles.hint}>
        <Icon icon={HeartOff} color="danger" />
        <Text variant="label" color="danger">
          {t('favourites.remove')}
        </Text>
      </View>
    );
  }

  return (
    <Swipeable
      enabled={!isReadOnly}
      rightThreshold={REMOVAL_THRESHOLD}
      overshootRight={false}
      renderRightActions={renderRemovalHint}
      onSwipeableOpen={onRemove}
    >
      <Row style={styles.row}>
        <VenueRow venue={venue}>
          <Text variant="secondary" color="textSecondary" numberOfLines={2}>
            {joinParts(category, distance ?? venue.town)}
          </Text>
          <OpeningStatusLine hours={venue.hours} />
        </VenueRow>
        <IconButton
          icon={Heart}
          isFilled
          color="accent"
          label={t('venue.removeFavourite', { name: venue.name })}
          isDisabled={isReadOnly}
          onPress={onRemove}
        />
      </Row>
    </Swipeable>
  );
}

const useStyles = createStyles((colors) => ({
  row: {
    paddingLeft: spacing.screen,
    paddingRight: spacing.sm,
    paddingVertical: spacing.sm,
    backgroundColor: colors.background,
  },
  hint: {
    flex: 1,
    paddingRight: spacing.screen,
    gap: spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    backgroundColor: colors.dangerSurface,
  },
}));
