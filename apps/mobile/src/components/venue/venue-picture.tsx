import type { Photo } from '@restaurant-finder/domain';
import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { radius } from '@/theme/tokens';

import { RemotePhoto } from './remote-photo';
import { type IllustratedVenue, VenueIllustration } from './venue-illustration';

export const VENUE_PICTURE_ASPECT_RATIO = 16 / 9;

interface VenuePictureProps {
  venue: IllustratedVenue & { coverPhoto: Photo | null };
  /** The edge of a square thumbnail. Without it, the picture has the full width. */
  size?: number;
  isRestricted?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The venue's cover photo, or its illustration if it has none. */
export function VenuePicture({
  venue,
  size,
  isRestricted,
  style,
}: VenuePictureProps): ReactElement {
  return (
    <View
      style={[
        styles.frame,
        size === undefined
          ? styles.wide
          : { width: size, height: size, borderRadius: size > 60 ? radius.button : radius.small },
        style,
      ]}
    >
      {venue.coverPhoto ? (
        <RemotePhoto
          photo={venue.coverPhoto}
          size="thumbnail"
          isRestricted={isRestricted}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <VenueIllustration venue={venue} thumbnailSize={size} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  wide: { aspectRatio: VENUE_PICTURE_ASPECT_RATIO, borderRadius: radius.card },
});
