import type { Area } from '@restaurant-finder/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Illustration } from '@/components/illustration';
import { Column } from '@/components/stack';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { areaAppearances } from '@/theme/area-appearance';
import { applyOpacity } from '@/theme/colors';
import { isLargeText } from '@/theme/large-text';
import { radius, spacing } from '@/theme/tokens';
import { useScheme } from '@/theme/use-theme';

const LABEL_PADDING = 8;

/** The most requested areas come first, where no scrolling is needed. */
const AREA_COLUMNS: Area[][] = [
  ['restaurant', 'hotel'],
  ['cafe_brunch', 'bakery'],
  ['snack', 'butcher'],
  ['pizza_delivery', 'pub'],
  ['fast_food', 'delivery_service'],
  ['bar', 'guesthouse'],
  ['events', 'holiday_lodging'],
  ['catering', 'party_service'],
  ['event_room'],
];

export function AreaTiles({ onSelect }: { onSelect: (area: Area) => void }): ReactElement {
  const { t } = useTranslation();
  const tintOpacity = useScheme() === 'dark' ? 0.26 : 0.11;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.content}
    >
      {AREA_COLUMNS.map((areas) => (
        <Column key={areas[0]} gap="md">
          {areas.map((area) => (
            <Touchable key={area} onPress={() => onSelect(area)} style={styles.tile}>
              <View
                style={[
                  styles.picture,
                  { backgroundColor: applyOpacity(areaAppearances[area].color, tintOpacity) },
                ]}
              >
                <Illustration name={areaAppearances[area].illustration} size={42} />
              </View>
              <Text variant="label" style={isLargeText() && styles.largeLabel}>
                {t(`areas.${area}`)}
              </Text>
            </Touchable>
          ))}
        </Column>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.screen - LABEL_PADDING, gap: 2 },
  tile: { alignItems: 'center', gap: 5 },
  largeLabel: { marginHorizontal: LABEL_PADDING },
  picture: {
    width: 64,
    height: 60,
    marginHorizontal: LABEL_PADDING,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card,
  },
});
