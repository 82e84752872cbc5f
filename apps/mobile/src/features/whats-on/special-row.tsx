import type { NearbySpecial } from '@restaurant-finder/domain';
import type { ReactElement } from 'react';

import { Text } from '@/components/text';
import { VenueRow } from '@/components/venue/venue-row';
import { useFormat } from '@/i18n/use-format';

import { useSpecialTimeLabel } from './use-special-time-label';
import { VenueLine } from './venue-line';

export function SpecialRow({ special }: { special: NearbySpecial }): ReactElement {
  const { formatPrice } = useFormat();

  const { text, endsSoon } = useSpecialTimeLabel(special);
  return (
    <VenueRow
      venue={special.venue}
      title={special.title}
      price={special.priceCents === null ? undefined : formatPrice(special.priceCents)}
    >
      <VenueLine venue={special.venue} />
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
