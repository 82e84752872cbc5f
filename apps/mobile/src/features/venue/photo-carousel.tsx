import type { VenueDetail, VenueSummary } from '@restaurant-finder/domain';
import { LinearGradient } from 'expo-linear-gradient';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import Animated, {
  type SharedValue,
  useAnimatedStyle,
  useReducedMotion,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RemotePhoto } from '@/components/venue/remote-photo';
import { VenueIllustration } from '@/components/venue/venue-illustration';
import { radius, spacing } from '@/theme/tokens';

import { PhotoPager } from './photo-pager';
import { PhotoViewer } from './photo-viewer';

/** Excludes the top safe area. */
export const PHOTO_HEIGHT = 264;
const PARALLAX_FACTOR = 0.45;

interface PhotoCarouselProps {
  summary: VenueSummary;
  venue: VenueDetail | undefined;
  scrollOffset: SharedValue<number>;
}

/** Scrolls more slowly than the page, and stretches when the page is pulled down. */
export function PhotoCarousel({ summary, venue, scrollOffset }: PhotoCarouselProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const parallaxFactor = useReducedMotion() ? 0 : PARALLAX_FACTOR;
  const [viewerIndex, setViewerIndex] = useState<number | null>(null);
  const photos = venue?.photos ?? (summary.coverPhoto ? [summary.coverPhoto] : []);
  const isRestricted = venue !== undefined && venue.status !== 'published';
  const height = PHOTO_HEIGHT + insets.top;
  const motionStyle = useAnimatedStyle(() => {
    const offset = scrollOffset.get();
    return offset < 0
      ? { transform: [{ translateY: offset / 2 }, { scale: 1 - offset / height }] }
      : { transform: [{ translateY: Math.min(offset, height) * parallaxFactor }, { scale: 1 }] };
  });

  return (
    <Animated.View style={[{ height }, motionStyle]}>
      {photos.length === 0 ? (
        <VenueIllustration venue={summary} insetTop={insets.top + spacing.lg} />
      ) : (
        <>
          <PhotoPager
            photos={photos}
            counterOffset={radius.sheet + spacing.md}
            renderPhoto={(photo, index) => (
              <Pressable
                role="button"
                aria-label={t('venue.photo', { position: index + 1, count: photos.length })}
                onPress={() => setViewerIndex(index)}
              >
                <RemotePhoto
                  photo={photo}
                  size="full"
                  isRestricted={isRestricted}
                  style={{ height }}
                />
              </Pressable>
            )}
          />
          <View style={[StyleSheet.absoluteFill, styles.shade]}>
            <LinearGradient
              colors={['#00000073', '#00000000']}
              style={{ height: insets.top + 40 }}
            />
          </View>
        </>
      )}
      {viewerIndex !== null && (
        <PhotoViewer
          photos={photos}
          initialIndex={viewerIndex}
          isRestricted={isRestricted}
          onClose={() => setViewerIndex(null)}
        />
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({ shade: { pointerEvents: 'none' } });
