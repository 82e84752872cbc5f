import {
  type DishFilter,
  matchesDishFilter,
  type MenuItem,
  type MenuSection,
} from '@restaurant-finder/domain';

export interface MenuRow {
  item: MenuItem;
  sectionName: string;
  isFirstInSection: boolean;
}

/** Flattens the dishes that match `filter`. A section without a match has no row. */
export function getMenuRows(menu: MenuSection[], filter: DishFilter): MenuRow[] {
  return menu.flatMap((section) =>
    section.items
      .filter((item) => matchesDishFilter(item, filter))
      .map((item, index) => ({ item, sectionName: section.name, isFirstInSection: index === 0 })),
  );
}

/** Counts the dishes that `filter` hides only because their allergens are undeclared. */
export function countUndeclaredDishes(
  menu: MenuSection[],
  { withoutAllergens, ...otherConditions }: DishFilter,
): number {
  if (!withoutAllergens) return 0;
  return getMenuRows(menu, otherConditions).filter(({ item }) => item.allergens === null).length;
}
