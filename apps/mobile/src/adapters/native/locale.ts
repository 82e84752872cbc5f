import { getLocales } from 'react-native-localize';

import type { LocaleAdapter } from '../locale';

export const nativeLocale: LocaleAdapter = {
  getLanguageTags: () => getLocales().map((locale) => locale.languageTag),
};
