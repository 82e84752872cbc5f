import type { MatchedDish } from '@restaurant-finder/domain';
import UtensilsCrossed from 'lucide-react-native/icons/utensils-crossed';
import type { ReactElement } from 'react';

import { useFormat } from '@/i18n/use-format';

import { Icon } from '../icon';
import { Row } from '../stack';
import { Text } from '../text';

/** The dish for which a search found a venue. */
export function MatchedDishLine({ dish }: { dish: MatchedDish }): ReactElement {
  const { formatPrice } = useFormat();
  return (
    <Row gap="sm">
      <Icon icon={UtensilsCrossed} size={14} color="accent" />
      <Text variant="secondary" numberOfLines={1}>
        {dish.name}
      </Text>
      {dish.priceCents !== null && (
        <Text variant="secondaryStrong" isTabular style={{ flexShrink: 0 }}>
          {formatPrice(dish.priceCents)}
        </Text>
      )}
    </Row>
  );
}
