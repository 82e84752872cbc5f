import type { MapPin, VenueSummary } from '@restaurant-finder/domain';
import Layers from 'lucide-react-native/icons/layers';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';

import { Chip } from '@/components/chip';
import { spacing } from '@/theme/tokens';

import { PinCard } from './pin-card';

const ENTRY_DURATION_MS = 180;

interface PinCardsProps {
  /** The pins at one location, which cover each other. */
  pins: MapPin[];
  selectedPin: MapPin;
  knownVenues: VenueSummary[];
  onSelect: (pin: MapPin) => void;
}

export function PinCards({
  pins,
  selectedPin,
  knownVenues,
  onSelect,
}: PinCardsProps): ReactElement {
  const { t } = useTranslation();
  const selectedIndex = pins.indexOf(selectedPin);
  const nextPin = pins[(selectedIndex + 1) % pins.length];
  return (
    <Animated.View entering={FadeInDown.duration(ENTRY_DURATION_MS)} style={styles.container}>
      {nextPin && nextPin !== selectedPin && (
        <View style={styles.pager}>
          <Chip
            role="button"
            isFloating
            isSelected
            icon={Layers}
            label={t('map.sameLocation', { number: selectedIndex + 1, total: pins.length })}
            onPress={() => onSelect(nextPin)}
          />
        </View>
      )}
      <PinCard
        key={selectedPin.id}
        pin={selectedPin}
        knownVenue={knownVenues.find((venue) => venue.id === selectedPin.id)}
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.xs, pointerEvents: 'box-none' },
  pager: { alignSelf: 'center' },
});
