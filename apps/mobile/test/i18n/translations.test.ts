import { ERROR_CODES } from '@restaurant-finder/domain';

import { de } from '@/i18n/de';
import { en } from '@/i18n/en';
import { createI18n, resolveLocale } from '@/i18n/i18n';

function flattenTexts(texts, prefix = '') {
  return Object.entries(texts).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenTexts(value, `${prefix}${key}.`),
  );
}

function listKeys(texts) {
  return flattenTexts(texts)
    .map(([key]) => key)
    .sort();
}

function getPlaceholders(texts) {
  return Object.fromEntries(
    flattenTexts(texts).map(([key, text]) => [key, text.match(/{{\w+}}/g)?.sort()]),
  );
}

test('German and English have the same keys', () => {
  expect(listKeys(en)).toEqual(listKeys(de));
});

test('each text has the same placeholders in both languages', () => {
  expect(getPlaceholders(en)).toEqual(getPlaceholders(de));
});

test.each([
  ['German', de],
  ['English', en],
])('each API error code has a %s text', (_language, texts) => {
  expect(ERROR_CODES.filter((code) => !texts.errors[code])).toEqual([]);
});

test('German never addresses the user informally', () => {
  expect(flattenTexts(de).filter(([, text]) => /\b(du|dich|dir|dein\w*)\b/i.test(text))).toEqual(
    [],
  );
});

test.each([
  [['fr-FR', 'de-CH'], 'de'],
  [['en-US', 'de-DE'], 'en'],
  [['tr-TR'], 'en'],
])('the device languages %j resolve to %s', (languageTags, expectedLocale) => {
  expect(resolveLocale('device', languageTags)).toBe(expectedLocale);
});

test('plurals work without Intl.PluralRules, as on Hermes', async () => {
  const replacement = jest.replaceProperty(
    globalThis,
    'Intl',
    Object.create(Intl, { PluralRules: { value: undefined } }),
  );
  const i18n = await createI18n('de');

  const texts = [1, 2].map((count) => i18n.t('booking.nights', { count }));

  replacement.restore();
  expect(texts).toEqual(['1\u00a0Nacht', '2\u00a0Nächte']);
});

test('a venue name that looks like a placeholder stays text', async () => {
  const i18n = await createI18n('en');

  const label = i18n.t('venue.addFavourite', { name: '$t(common.back) & {{name}}' });

  expect(label).toBe('Add $t(common.back) & {{name}} to favourites');
});
