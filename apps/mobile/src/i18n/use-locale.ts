import type { Locale } from '@restaurant-finder/domain';
import { useTranslation } from 'react-i18next';

export function useLocale(): Locale {
  return useTranslation().i18n.language === 'de' ? 'de' : 'en';
}
