import {
  defineText,
  type Locale,
  MAX_DETAILS_LENGTH,
  MAX_LABEL_LENGTH,
  type MenuItem,
  MenuItemInput,
  type MenuSection,
  MenuSectionInput,
} from '@restaurant-finder/domain';
import { type } from 'arktype';
import type { Control } from 'react-hook-form';

import { PriceText, toPriceText } from '../editor/price-field';

export const DishValues = MenuItemInput.merge({
  section: MenuSectionInput.get('name'),
  description: defineText(0, MAX_DETAILS_LENGTH),
  variants: type({ label: defineText(0, MAX_LABEL_LENGTH), priceCents: PriceText }).array(),
});

export type DishControl = Control<typeof DishValues.inferIn, unknown, typeof DishValues.infer>;

/** A new dish starts in the last section. */
export function toDishValues(
  menu: MenuSection[],
  dish: MenuItem | undefined,
  locale: Locale,
): typeof DishValues.inferIn {
  const section = dish ? menu.find(({ items }) => items.includes(dish)) : menu[menu.length - 1];
  return {
    section: section?.name ?? '',
    name: dish?.name ?? '',
    description: dish?.description ?? '',
    variants: dish?.variants.map(({ label, priceCents }) => ({
      label: label ?? '',
      priceCents: toPriceText(priceCents, locale),
    })) ?? [{ label: '', priceCents: '' }],
    diet: dish?.diet ?? null,
    allergens: dish?.allergens ?? null,
  };
}
