import type { MenuItemInput, MenuSectionInput } from '@restaurant-finder/domain';

import { upsertItem } from '../editor/list-edits';

/** Appends the items of `addedSections` to the sections of the same name, or as new sections. */
export function appendSections(
  menu: MenuSectionInput[],
  addedSections: MenuSectionInput[],
): MenuSectionInput[] {
  const itemsBySection = new Map<string, MenuItemInput[]>();
  for (const { name, items } of [...menu, ...addedSections]) {
    itemsBySection.set(name, [...(itemsBySection.get(name) ?? []), ...items]);
  }
  return Array.from(itemsBySection, ([name, items]) => ({ name, items }));
}

function getDishKey(sectionName: string, dish: MenuItemInput): string {
  const { name, description, variants, diet, allergens } = dish;
  const prices = variants.map(({ label, priceCents }) => [label, priceCents]);
  return JSON.stringify([sectionName, name, description, prices, diet, allergens]);
}

/** Omits the dishes that `menu` already has unchanged, so that a repeated import adds nothing. */
export function omitSavedDishes(
  menu: MenuSectionInput[],
  sections: MenuSectionInput[],
): MenuSectionInput[] {
  const savedKeys = new Set(
    menu.flatMap(({ name, items }) => items.map((dish) => getDishKey(name, dish))),
  );
  return sections.map(({ name, items }) => ({
    name,
    items: items.filter((dish) => !savedKeys.has(getDishKey(name, dish))),
  }));
}

export function removeDish(
  menu: MenuSectionInput[],
  dish: MenuItemInput | undefined,
): MenuSectionInput[] {
  return menu.map(({ name, items }) => ({ name, items: items.filter((item) => item !== dish) }));
}

/** A dish keeps its position unless it moves to another section. */
export function upsertDish(
  menu: MenuSectionInput[],
  savedDish: MenuItemInput | undefined,
  sectionName: string,
  dish: MenuItemInput,
): MenuSectionInput[] {
  const section = menu.find(({ name }) => name === sectionName);
  if (!section || !savedDish || !section.items.includes(savedDish)) {
    return appendSections(removeDish(menu, savedDish), [{ name: sectionName, items: [dish] }]);
  }
  return upsertItem(menu, section, {
    name: sectionName,
    items: upsertItem(section.items, savedDish, dish),
  });
}
