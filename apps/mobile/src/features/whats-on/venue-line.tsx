import type { VenueSummary } from '@restaurant-finder/domain';
import type { ReactElement } from 'react';

import { Row } from '@/components/stack';
import { Text } from '@/components/text';
import { useDistanceLabel } from '@/components/venue/use-venue-labels';
import { useSearchOrigin } from '@/state/use-location';
import type { ColorName } from '@/theme/colors';
import { isLargeText } from '@/theme/large-text';

interface VenueLineProps {
  venue: VenueSummary;
  color?: ColorName;
}

/** "Trattoria Lucia · 850 m". A long name is truncated, and the distance stays visible. */
export function VenueLine({ venue, color = 'textSecondary' }: VenueLineProps): ReactElement {
  const distance = useDistanceLabel(venue, useSearchOrigin()?.coordinates);
  return (
    <Row isWrapping={isLargeText()}>
      <Text variant="secondary" color={color} numberOfLines={1}>
        {venue.name}
      </Text>
      {distance !== undefined && (
        <Text variant="secondary" color={color} style={{ flexShrink: 0 }}>
          {` · ${distance}`}
        </Text>
      )}
    </Row>
  );
}
