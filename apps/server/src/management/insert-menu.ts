import type { MenuSectionInput } from '@restaurant-finder/domain';

import type { Database } from '../database/connection';
import { insertRows } from '../database/insert-rows';

export async function insertMenu(
  transaction: Database,
  venueId: string,
  sections: MenuSectionInput[],
): Promise<void> {
  const rows = sections
    .flatMap((section) => section.items.map((item) => ({ section: section.name, item })))
    .map(({ section, item }, sortOrder) => ({
      venueId,
      section,
      sortOrder,
      name: item.name,
      description: item.description || null,
      variants: item.variants.map(({ label, priceCents }) => ({
        label: label || null,
        priceCents,
      })),
      diet: item.diet,
      allergens: item.allergens,
    }));
  await insertRows(transaction, 'menuItems', rows);
}
