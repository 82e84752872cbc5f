import { LegendList } from '@legendapp/list/react-native';
import type { MenuItemInput } from '@restaurant-finder/domain';
import Leaf from 'lucide-react-native/icons/leaf';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Badge } from '@/components/badge';
import { Column, Row } from '@/components/stack';
import { Text } from '@/components/text';
import { joinParts } from '@/i18n/format-dates';
import { useFormat } from '@/i18n/use-format';
import { spacing } from '@/theme/tokens';

import { EntryRow } from '../editor/entry-row';

interface DishListProps<Dish> {
  sections: { name: string; items: Dish[] }[];
  header?: ReactElement;
  onPressDish?: (dish: Dish) => void;
}

function DishRow({ dish, onPress }: { dish: MenuItemInput; onPress?: () => void }): ReactElement {
  const { t } = useTranslation();
  const { formatPrice } = useFormat();
  const { name, description, variants, diet, allergens } = dish;
  const prices = variants.map(({ label, priceCents }) =>
    [label, formatPrice(priceCents)].filter(Boolean).join(': '),
  );
  const hasVariants = variants.some((variant) => variant.label);
  const allergenNames = allergens?.map((allergen) => t(`dishes.allergens.${allergen}`)).join(', ');
  return (
    <EntryRow
      title={name}
      description={description}
      value={hasVariants ? undefined : prices[0]}
      onPress={onPress}
    >
      {hasVariants && (
        <Text variant="secondaryStrong" isTabular>
          {joinParts(...prices)}
        </Text>
      )}
      <Row gap="sm" isWrapping>
        {diet && <Badge tone="success" icon={Leaf} label={t(`dishes.diets.${diet}`)} />}
        <Text variant="caption" color={allergens ? 'textSecondary' : 'warning'}>
          {allergenNames
            ? t('dishes.contains', { allergens: allergenNames })
            : t(allergens ? 'dishes.containsNone' : 'dishes.undeclared')}
        </Text>
      </Row>
    </EntryRow>
  );
}

export function DishList<Dish extends MenuItemInput>({
  sections,
  header,
  onPressDish,
}: DishListProps<Dish>): ReactElement {
  const rows = useMemo(
    () =>
      sections.flatMap(({ name, items }) =>
        items.map((dish, index) => ({
          key: `${index} ${name}`,
          heading: index === 0 ? name : null,
          dish,
        })),
      ),
    [sections],
  );
  return (
    <LegendList
      data={rows}
      keyExtractor={(row) => row.key}
      estimatedItemSize={96}
      recycleItems={false}
      ListHeaderComponent={header}
      renderItem={({ item: { heading, dish } }) => (
        <Column isInset>
          {heading !== null && (
            <Text role="heading" variant="section" style={styles.heading}>
              {heading}
            </Text>
          )}
          <DishRow dish={dish} onPress={onPressDish && (() => onPressDish(dish))} />
        </Column>
      )}
      style={styles.list}
    />
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  heading: { paddingTop: spacing.screen },
});
