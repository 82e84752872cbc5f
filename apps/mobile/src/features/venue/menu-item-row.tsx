import type { MenuItem } from '@restaurant-finder/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/badge';
import { SplitRow } from '@/components/split-row';
import { Column, Row } from '@/components/stack';
import { Text } from '@/components/text';
import { amenityIcons } from '@/theme/amenity-icons';
import { isLargeText } from '@/theme/large-text';

import { Price } from './price';

export function MenuItemRow({ item }: { item: MenuItem }): ReactElement {
  const { t } = useTranslation();
  const { name, description, variants, diet, allergens } = item;

  function describeAllergens(): string {
    if (allergens === null) return t('dishes.undeclared');
    if (allergens.length === 0) return t('dishes.containsNone');
    return t('dishes.contains', {
      allergens: allergens.map((allergen) => t(`dishes.allergens.${allergen}`)).join(', '),
    });
  }

  const prices = (
    <Column align="flex-end" style={!isLargeText() && { maxWidth: '55%' }}>
      {variants.map(({ label, priceCents }, index) => (
        <Row key={index} gap="sm">
          {label !== null && (
            <Text variant="secondary" color="textSecondary">
              {label}
            </Text>
          )}
          <Price cents={priceCents} />
        </Row>
      ))}
    </Column>
  );

  return (
    <Column accessible gap="xs">
      <SplitRow trailing={prices}>
        <Text variant="bodyStrong">{name}</Text>
        {description !== null && (
          <Text variant="secondary" color="textSecondary">
            {description}
          </Text>
        )}
      </SplitRow>
      <Row gap="sm">
        {diet && (
          <Badge tone="success" icon={amenityIcons[diet]} label={t(`dishes.diets.${diet}`)} />
        )}
        <Column isFlexible>
          <Text variant="caption" color="textSecondary">
            {describeAllergens()}
          </Text>
        </Column>
      </Row>
    </Column>
  );
}
