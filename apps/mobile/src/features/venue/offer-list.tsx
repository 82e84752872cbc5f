import type { Offer } from '@restaurant-finder/domain';
import { Fragment, type ReactElement } from 'react';

import { Divider } from '@/components/divider';
import { SplitRow } from '@/components/split-row';
import { Text } from '@/components/text';

import { Price } from './price';

export function OfferList({ offers }: { offers: Offer[] }): ReactElement[] {
  return offers.map((offer, index) => (
    <Fragment key={offer.id}>
      {index > 0 && <Divider />}
      <SplitRow accessible trailing={<Price cents={offer.priceCents} />}>
        <Text variant="bodyStrong">{offer.title}</Text>
        {offer.unit !== null && (
          <Text variant="secondary" color="textSecondary">
            {offer.unit}
          </Text>
        )}
      </SplitRow>
    </Fragment>
  ));
}
