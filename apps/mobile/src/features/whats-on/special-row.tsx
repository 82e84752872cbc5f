import type { NearbySpecial } from '@restaurant-finder/domain';
import type { ReactElement } from 'react';
import { Text } from '@/components/text';
import { VenueRow } from '@/components/venue/venue-row';
import { useFormat } from '@/i18n/use-format';
import { useSpecialTimeLabel, useVenueLabel } from './use-whats-on-labels';

export function SpecialRow({ special }: { special: NearbySpecial }): ReactElement {
  const { formatPrice } = useFormat();
  const venueLabel = useVenueLabel(special.venue);
  const { text, endsSoon } = useSpecialTimeLabel(special);
  return (
    <VenueRow
      venue={special.venue}
      title={special.title}
      price={special.priceCents === null ? undefined : formatPrice(special.priceCents)}
    >
      <Text variant="secondary" color="textSecondary" numberOfLines={2}>
        {venueLabel}
      </Text>
      <Text
        variant={endsSoon ? 'secondaryStrong' : 'secondary'}
        color={endsSoon ? 'warning' : 'textSecondary'}
        isTabular
      >
        {text}
      </Text>
    </VenueRow>
  );
}
