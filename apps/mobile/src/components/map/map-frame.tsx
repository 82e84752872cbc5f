import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, spacing } from '@/theme/tokens';

import { MapAttribution } from './map-attribution';

/** The rounded frame of a map inside a screen's content. */
export function MapFrame({
  height,
  children,
}: {
  height?: number;
  children: ReactNode;
}): ReactElement {
  return (
    <View style={[styles.frame, height === undefined ? styles.flexible : { height }]}>
      {children}
      <MapAttribution style={styles.attribution} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: radius.card, overflow: 'hidden' },
  flexible: { flex: 1 },
  attribution: { position: 'absolute', left: spacing.sm, bottom: spacing.sm },
});
