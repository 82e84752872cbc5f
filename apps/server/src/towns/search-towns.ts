import { expandUmlauts, splitWords, stripDiacritics } from '../text/words';
import { allTowns, type TownRecord } from './towns';

const MAX_RESULT_COUNT = 20;

interface SearchEntry {
  town: TownRecord;
  /** The name and the aliases, each with expanded and with stripped umlauts. */
  spellings: string[];
  /** All spellings and postcodes, with a space before each word. */
  searchText: string;
}

function createSearchEntry(town: TownRecord): SearchEntry {
  const names = [town.name, ...town.aliases].map((name) => splitWords(name).join(' '));
  const spellings = [...new Set([...names.map(expandUmlauts), ...names.map(stripDiacritics)])];
  return { town, spellings, searchText: ` ${[...spellings, ...town.postcodes].join(' ')}` };
}

const searchEntries = allTowns.map(createSearchEntry);

/** Returns the most populous towns in which each word of `query` starts a word or postcode. */
export function searchTowns(query: string): TownRecord[] {
  const words = splitWords(query).map(expandUmlauts);
  if (words.length === 0) return [];

  const wordPrefixes = words.map((word) => ` ${word}`);
  const matches = searchEntries.filter(({ searchText }) =>
    wordPrefixes.every((prefix) => searchText.includes(prefix)),
  );

  // Closer matches enter the result first, so that the limit never excludes the village "Au".
  const phrase = words.join(' ');
  const exactMatches = matches.filter(({ spellings }) => spellings.includes(phrase));
  const prefixMatches = matches.filter(({ spellings }) =>
    spellings.some((spelling) => spelling.startsWith(phrase)),
  );
  return [...new Set([...exactMatches, ...prefixMatches, ...matches])]
    .slice(0, MAX_RESULT_COUNT)
    .map(({ town }) => town)
    .sort((first, second) => second.population - first.population);
}
