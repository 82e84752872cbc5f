import type { Locale } from '@restaurant-finder/domain';

import type { Units } from '@/state/stores';

const NO_BREAK_SPACE = '\u00A0';
const METERS_PER_MILE = 1609.344;
const FEET_PER_METER = 3.28084;
const MIN_DISPLAYED_MILES = 0.1;
const MAX_DECIMAL_DISTANCE = 100;

export const LANGUAGE_TAGS: Record<Locale, string> = { de: 'de-DE', en: 'en-GB' };

function createNumberFormats(options: Intl.NumberFormatOptions): Record<Locale, Intl.NumberFormat> {
  return {
    de: new Intl.NumberFormat(LANGUAGE_TAGS.de, options),
    en: new Intl.NumberFormat(LANGUAGE_TAGS.en, options),
  };
}

const priceFormats = createNumberFormats({ style: 'currency', currency: 'EUR' });
const wholePriceFormats = createNumberFormats({
  style: 'currency',
  currency: 'EUR',
  minimumFractionDigits: 0,
  maximumFractionDigits: 0,
});
const decimalFormats = createNumberFormats({ minimumFractionDigits: 1, maximumFractionDigits: 1 });
const shortFormats = createNumberFormats({ maximumFractionDigits: 1 });

/** "12,50 €" or "€12.50" */
export function formatPrice(priceCents: number, locale: Locale): string {
  return priceFormats[locale].format(priceCents / 100);
}

/** "12 €" or "€12" */
export function formatWholePrice(priceCents: number, locale: Locale): string {
  return wholePriceFormats[locale].format(priceCents / 100);
}

function formatLongDistance(value: number, unit: string, locale: Locale): string {
  const text =
    value < MAX_DECIMAL_DISTANCE
      ? decimalFormats[locale].format(value)
      : shortFormats[locale].format(Math.round(value));
  return `${text}${NO_BREAK_SPACE}${unit}`;
}

function roundToTen(value: number): number {
  return Math.round(value / 10) * 10;
}

/** "850 m" and "3.4 km", or "330 ft" and "2.1 mi" */
export function formatDistance(meters: number, units: Units, locale: Locale): string {
  if (units === 'miles') {
    const miles = meters / METERS_PER_MILE;
    return miles < MIN_DISPLAYED_MILES
      ? `${roundToTen(meters * FEET_PER_METER)}${NO_BREAK_SPACE}ft`
      : formatLongDistance(miles, 'mi', locale);
  }
  return roundToTen(meters) < 1000
    ? `${roundToTen(meters)}${NO_BREAK_SPACE}m`
    : formatLongDistance(meters / 1000, 'km', locale);
}

/** "5 km" or "3.1 mi" */
export function formatRadius(radiusKm: number, units: Units, locale: Locale): string {
  return units === 'miles'
    ? `${shortFormats[locale].format((radiusKm * 1000) / METERS_PER_MILE)}${NO_BREAK_SPACE}mi`
    : `${shortFormats[locale].format(radiusKm)}${NO_BREAK_SPACE}km`;
}
