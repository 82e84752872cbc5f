import { MAX_PRICE_CENTS } from '../schemas/primitives';

const CURRENCY_PATTERN = /^(?:€|euro?)\s*|\s*(?:€|euro?)$/i;

/**
 * Each pattern captures the euros and the cents. A dash stands for zero cents ("8,-"). A group
 * separator needs a decimal part, since "1.250" means 1250 in German and 1.25 in English.
 */
const PRICE_PATTERNS = [
  /^(\d+)$/,
  /^(\d*)[.,](\d{1,2}|[-–—]{1,2})$/,
  /^(\d{1,3}(?:\.\d{3})+),(\d{1,2}|[-–—]{1,2})$/,
  /^(\d{1,3}(?:,\d{3})+)\.(\d{1,2}|[-–—]{1,2})$/,
  /^(\d{1,3}(?:[\s'’]\d{3})+)(?:[.,](\d{1,2}|[-–—]{1,2}))?$/,
];

/** Returns the cents that `text` states, or null if it is malformed, ambiguous or out of range. */
export function parsePrice(text: string): number | null {
  const amount = text.trim().replace(CURRENCY_PATTERN, '');
  for (const pattern of PRICE_PATTERNS) {
    const match = pattern.exec(amount);
    if (!match) continue;
    const [, euros = '', cents = ''] = match;
    const priceCents = Number(euros.replace(/\D/g, '') + cents.replace(/\D/g, '').padEnd(2, '0'));
    return priceCents <= MAX_PRICE_CENTS ? priceCents : null;
  }
  return null;
}
