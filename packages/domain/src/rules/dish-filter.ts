import type { Diet } from '../schemas/catalog';
import type { MenuItem } from '../schemas/venue-content';
import type { DishFilter } from '../schemas/venue-filter';

/** Returns the diets of the dishes that suit `diet`: a vegan dish is also vegetarian. */
export function getSuitableDiets(diet: Diet): Diet[] {
  return diet === 'vegetarian' ? ['vegetarian', 'vegan'] : ['vegan'];
}

export function getLowestPriceCents({ variants }: Pick<MenuItem, 'variants'>): number {
  return Math.min(...variants.map((variant) => variant.priceCents));
}

export function hasDishConditions({
  maxPriceCents,
  diet,
  withoutAllergens = [],
}: DishFilter): boolean {
  return maxPriceCents !== undefined || diet !== undefined || withoutAllergens.length > 0;
}

/** A dish with undeclared allergens never satisfies `withoutAllergens`. */
export function matchesDishFilter(item: MenuItem, filter: DishFilter): boolean {
  const { maxPriceCents = Infinity, diet, withoutAllergens = [] } = filter;
  return (
    getLowestPriceCents(item) <= maxPriceCents &&
    (!diet || getSuitableDiets(diet).some((suitable) => suitable === item.diet)) &&
    withoutAllergens.every(
      (allergen) => item.allergens !== null && !item.allergens.includes(allergen),
    )
  );
}
