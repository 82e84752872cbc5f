import type { Area, Property } from '@restaurant-finder/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { areaAppearances, getPrimaryArea } from '@/theme/area-appearance';
import { applyOpacity } from '@/theme/colors';
import type { IllustrationName } from '@/theme/illustrations';
import { useScheme } from '@/theme/use-theme';

import { Illustration } from '../illustration';

export interface IllustratedVenue {
  id: string | null;
  areas: Area[];
  properties?: Property[];
}

const CUISINE_ILLUSTRATIONS: Partial<Record<Property, IllustrationName>> = {
  german: 'soup',
  pizza: 'pizza',
  greek: 'salad',
  turkish: 'flatbread',
  middle_eastern: 'flatbread',
  spanish: 'pan',
  asian: 'noodles',
  chinese: 'takeaway',
  japanese: 'sushi',
  thai: 'noodles',
  vietnamese: 'noodles',
  indian: 'curry',
  burger: 'burger',
};

const TINT_COLORS = ['#E8590C', '#D6A100', '#5C940D', '#D6336C', '#1C7ED6'];

/** Centres as percentages of the picture. The top corners stay free for the badge and the heart. */
const ACCESSORY_SLOTS = [
  { x: 15, y: 66, size: 54 },
  { x: 27, y: 34, size: 34 },
  { x: 73, y: 32, size: 36 },
  { x: 84, y: 68, size: 48 },
];

function hashText(text: string): number {
  return Array.from(text).reduce(
    (hash, character) => (hash * 31 + character.charCodeAt(0)) >>> 0,
    7,
  );
}

function getMainIllustration(venue: IllustratedVenue): IllustrationName {
  const area = getPrimaryArea(venue);
  const cuisineIllustration = venue.properties
    ?.map((property) => CUISINE_ILLUSTRATIONS[property])
    .find(Boolean);
  return (area === 'restaurant' && cuisineIllustration) || areaAppearances[area].illustration;
}

interface VenueIllustrationProps {
  venue: IllustratedVenue;
  /** The edge of a square picture, which has room for the main illustration only. */
  thumbnailSize?: number;
  /** The height at the top that shows only the tint. */
  insetTop?: number;
}

/** Fills its parent with a picture whose tint and arrangement follow from the venue's id. */
export function VenueIllustration({
  venue,
  thumbnailSize,
  insetTop = 0,
}: VenueIllustrationProps): ReactElement {
  const isDark = useScheme() === 'dark';
  const { color, accessories } = areaAppearances[getPrimaryArea(venue)];
  const hash = hashText(venue.id ?? '');
  const tintColor = TINT_COLORS[hash % TINT_COLORS.length] ?? color;
  const mainIllustration = getMainIllustration(venue);
  const names = accessories.filter((name) => name !== mainIllustration);
  return (
    <View style={[styles.layer, { backgroundColor: applyOpacity(color, 0.12) }]}>
      <View style={[styles.layer, { backgroundColor: applyOpacity(tintColor, 0.14) }]} />
      <View style={[styles.layer, { top: insetTop }]}>
        {thumbnailSize === undefined && (
          <>
            <View style={[styles.glow, { opacity: isDark ? 0.05 : 0.4 }]} />
            {ACCESSORY_SLOTS.map(({ x, y, size }, index) => {
              const variation = ((hash >>> (3 + index * 4)) % 16) - 8;
              const name = names[((hash >>> 8) + index) % names.length] ?? mainIllustration;
              return (
                <View
                  key={index}
                  style={[
                    styles.accessory,
                    {
                      left: `${x + variation / 4}%`,
                      top: `${y + variation / 2}%`,
                      margin: -size / 2,
                      transform: [{ rotate: `${variation * 3}deg` }],
                    },
                  ]}
                >
                  <Illustration name={name} size={size} />
                </View>
              );
            })}
          </>
        )}
        <Illustration
          name={mainIllustration}
          size={thumbnailSize === undefined ? 104 : thumbnailSize * 0.6}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    left: 0,
    alignItems: 'center',
    justifyContent: 'center',
  },
  glow: {
    position: 'absolute',
    width: 152,
    height: 152,
    borderRadius: 76,
    backgroundColor: '#FFFFFF',
  },
  accessory: { position: 'absolute' },
});
