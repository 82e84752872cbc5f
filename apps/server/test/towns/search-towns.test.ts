import { expect, test } from 'vitest';

import { searchTowns } from '../../src/towns/search-towns';
import { allTowns } from '../../src/towns/towns';

const searchNames = (query: string) => searchTowns(query).map((town) => town.name);

test.each([
  ['muenchen', 'München'],
  ['munchen', 'München'],
  ['MÜNCHEN', 'München'],
  ['München'.normalize('NFD'), 'München'],
  ['Munich', 'München'],
  ['giessen', 'Gießen'],
  ['St. Augustin', 'Sankt Augustin'],
  ['st augustin', 'Sankt Augustin'],
  ['Sankt Blasien', 'St. Blasien'],
  ['st', 'Stuttgart'],
  ['rappenau', 'Bad Rappenau'],
  ['frankfurt oder', 'Frankfurt (Oder)'],
  ['69117', 'Heidelberg'],
  [' 69117 Heidelberg ', 'Heidelberg'],
])('the query "%s" finds %s first', (query, expectedName) => {
  expect(searchNames(query)[0]).toBe(expectedName);
});

test('ranks towns by population', () => {
  expect(searchNames('Freiburg')).toEqual(['Freiburg im Breisgau', 'Freiburg (Elbe)']);
});

test('includes an exact match that many larger towns start with', () => {
  expect(searchNames('Au')).toContain('Au');
});

test('finds nothing for a query without letters or digits', () => {
  expect(searchNames(' %. ')).toEqual([]);
});

test('gives each town its own id', () => {
  expect(new Set(allTowns.map((town) => town.id)).size).toBe(allTowns.length);
});
