import type { Photo, VenueSummary } from '@restaurant-finder/domain';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { isLargeText } from '@/theme/large-text';
import { spacing } from '@/theme/tokens';

import { SplitRow } from '../split-row';
import { Column } from '../stack';
import { Text } from '../text';
import { VenueLink } from './venue-link';
import { VenuePicture } from './venue-picture';

const PICTURE_SIZE = 76;
export const VENUE_ROW_HEIGHT = PICTURE_SIZE + spacing.lg;

interface VenueRowProps {
  venue: VenueSummary;
  /** Defaults to the venue's name. */
  title?: string;
  /** Replaces the venue's cover photo. */
  photo?: Photo | null;
  price?: string;
  /** The lines below the title. */
  children: ReactNode;
}

/** A compact row that opens the venue. */
export function VenueRow({
  venue,
  title = venue.name,
  photo,
  price,
  children,
}: VenueRowProps): ReactElement {
  const priceLabel = price !== undefined && (
    <Text variant="button" isTabular style={styles.price}>
      {price}
    </Text>
  );
  return (
    <VenueLink venue={venue} style={[styles.row, isLargeText() && styles.topAligned]}>
      <VenuePicture venue={photo ? { ...venue, coverPhoto: photo } : venue} size={PICTURE_SIZE} />
      <Column isFlexible style={styles.lines}>
        <SplitRow trailing={priceLabel}>
          <Text variant="button" numberOfLines={2}>
            {title}
          </Text>
        </SplitRow>
        {children}
      </Column>
    </VenueLink>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 1, flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  topAligned: { alignItems: 'flex-start' },
  lines: { gap: 1 },
  price: { flexShrink: 0 },
});
