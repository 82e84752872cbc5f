import type { VenueSummary } from '@restaurant-finder/domain';
import Heart from 'lucide-react-native/icons/heart';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withSpring,
  withTiming,
} from 'react-native-reanimated';

import { useAdapters } from '@/adapters/context';
import { useIsFavourite, useSetFavourite } from '@/api/favourites';
import { useIsSyncBlocked } from '@/state/use-connection';

import { IconButton, type IconButtonVariant } from '../icon-button';

interface FavouriteButtonProps {
  venue: VenueSummary;
  variant?: IconButtonVariant;
}

export function FavouriteButton({
  venue,
  variant = 'floating',
}: FavouriteButtonProps): ReactElement {
  const { t } = useTranslation();
  const { haptics } = useAdapters();
  const isFavourite = useIsFavourite(venue.id);
  const setFavourite = useSetFavourite();
  const isBlocked = useIsSyncBlocked();
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  function toggleFavourite(): void {
    haptics.play('impact');
    if (!isFavourite) scale.set(withSequence(withTiming(1.25, { duration: 110 }), withSpring(1)));
    setFavourite(venue, !isFavourite);
  }

  return (
    <Animated.View style={scaleStyle}>
      <IconButton
        icon={Heart}
        variant={variant}
        label={t(isFavourite ? 'venue.removeFavourite' : 'venue.addFavourite', {
          name: venue.name,
        })}
        color={isFavourite ? 'accent' : 'text'}
        isFilled={isFavourite}
        isDisabled={isBlocked}
        onPress={toggleFavourite}
      />
    </Animated.View>
  );
}
