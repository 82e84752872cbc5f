/** Returns the lower-case words of `text`, with "ß" as "ss" and "St." as "sankt". */
export function splitWords(text: string): string[] {
  return text
    .normalize('NFC')
    .toLowerCase()
    .replaceAll('ß', 'ss')
    .replace(/(?<!\p{L})st[.\s-]/gu, 'sankt ')
    .split(/[^\p{L}\p{N}]+/u)
    .filter((word) => word !== '');
}

/** Maps "münchen" to "munchen". */
export function stripDiacritics(word: string): string {
  return word.normalize('NFD').replace(/\p{M}/gu, '');
}

/** Maps "münchen" to "muenchen". */
export function expandUmlauts(word: string): string {
  return stripDiacritics(word.replace(/[äöü]/g, '$&e'));
}
