const WEBSITE_PATTERN = /^https?:\/\/[^\s./:@?#]+(?:\.[^\s./:@?#]+)+(?::\d+)?(?:[/?#]\S*)?$/i;

/** Returns `text` as an HTTP(S) address, adding a missing scheme, or null if it is none. */
export function normalizeWebsite(text: string): string | null {
  const trimmedText = text.trim();
  const address = /^https?:/i.test(trimmedText) ? trimmedText : `https://${trimmedText}`;
  return WEBSITE_PATTERN.test(address) ? address : null;
}
