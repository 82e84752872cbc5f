import type { Offer } from '@restaurant-finder/domain';
import { Fragment, type ReactElement } from 'react';
import { Divider } from '@/components/divider';
import { Column, Row } from '@/components/stack';
import { Text } from '@/components/text';
import { Price } from './price';

export function OfferList({ offers }: { offers: Offer[] }): ReactElement[] {
  return offers.map((offer, index) => (
    <Fragment key={offer.id}>
      {index > 0 && <Divider />}
      <Row accessible gap="lg" align="flex-start">
        <Column isFlexible>
          <Text variant="bodyStrong">{offer.title}</Text>
          {offer.unit !== null && (
            <Text variant="secondary" color="textSecondary">
              {offer.unit}
            </Text>
          )}
        </Column>
        <Price cents={offer.priceCents} />
      </Row>
    </Fragment>
  ));
}
