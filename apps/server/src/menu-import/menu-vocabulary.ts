import type { Allergen, Diet } from '@restaurant-finder/domain';

import { expandUmlauts, splitWords } from '../text/words';

export type MenuColumn =
  'section' | 'name' | 'description' | 'variant' | 'price' | 'diet' | 'allergens';

/** Words that qualify a header without changing its meaning, as in "Preis in EUR". */
const HEADER_FILLER_WORDS = ['in', 'eur', 'euro', 'brutto'];

/** Takes space-separated synonyms, in lower case and with expanded umlauts. */
function indexBySynonym<Value extends string>(synonyms: Record<Value, string>): Map<string, Value> {
  const entries = Object.entries<string>(synonyms) as [Value, string][];
  return new Map(
    entries.flatMap(([value, words]) => words.split(' ').map((word) => [word, value] as const)),
  );
}

const columnsByHeader = indexBySynonym<MenuColumn>({
  section: 'section category course kategorie abschnitt rubrik gruppe warengruppe bereich',
  name: 'name dish item title product gericht speise artikel bezeichnung produkt titel',
  description: 'description details beschreibung zutaten',
  variant: 'variant size portion variante groesse grosse menge',
  price: 'price preis verkaufspreis',
  diet: 'diet ernaehrung ernaehrungsform kost',
  allergens: 'allergens allergen allergene',
});

const dietsByWord = indexBySynonym<Diet>({
  vegetarian: 'vegetarian vegetarisch veggie',
  vegan: 'vegan',
});

const allergensByWord = indexBySynonym<Allergen | 'none'>({
  none: 'none keine ohne',
  gluten: 'gluten wheat weizen roggen gerste dinkel hafer',
  crustaceans: 'crustaceans krebstiere',
  eggs: 'eggs egg ei eier',
  fish: 'fish fisch fische',
  peanuts: 'peanuts peanut erdnuss erdnuesse',
  soy: 'soy soya soybeans soja sojabohnen',
  milk: 'milk lactose milch laktose',
  nuts: 'nuts treenuts nuesse schalenfruechte',
  celery: 'celery sellerie',
  mustard: 'mustard senf',
  sesame: 'sesame sesam sesamsamen',
  sulphites: 'sulphites sulfites sulfite schwefeldioxid',
  lupin: 'lupin lupine lupinen',
  molluscs: 'molluscs mollusks weichtiere',
});

function toSynonym(text: string): string {
  return splitWords(text)
    .filter((word) => !HEADER_FILLER_WORDS.includes(word))
    .map(expandUmlauts)
    .join('');
}

export function findColumn(header: string): MenuColumn | undefined {
  return columnsByHeader.get(toSynonym(header));
}

export function findDiet(text: string): Diet | undefined {
  return dietsByWord.get(toSynonym(text));
}

/** Letter and number codes are not recognized, since each menu defines its own. */
export function findAllergen(text: string): Allergen | 'none' | undefined {
  return allergensByWord.get(toSynonym(text));
}
