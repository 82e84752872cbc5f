import type { Locale } from '@restaurant-finder/domain';

import { germanTexts } from './de';
import { englishTexts } from './en';
import type { NotificationTexts } from './texts';

export type { NotificationTexts };

export const NOTIFICATION_TEXTS: Record<Locale, NotificationTexts> = {
  de: germanTexts,
  en: englishTexts,
};
