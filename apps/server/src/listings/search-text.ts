/** Splits `text` into lower-case words without diacritics, in which "ß" is "ss". */
function splitPlainWords(text: string): string[] {
  return (
    text
      .normalize('NFKD')
      .toLowerCase()
      .replace(/[\p{M}'’`]/gu, '')
      .replaceAll('ß', 'ss')
      .replaceAll('ı', 'i')
      .match(/[\p{L}\p{N}]+/gu) ?? []
  );
}

/** Maps "doener" to "doner", which is also the plain form of "Döner". */
function foldUmlautDigraphs(word: string): string {
  return word.replace(/([aou])e+/g, '$1');
}

/** Each returned word must be a substring of an entry's search text. None holds a wildcard. */
export function toSearchWords(query: string): string[] {
  return [...new Set(splitPlainWords(query).map(foldUmlautDigraphs))];
}

/** Keeps the unfolded form too, so that "eintopf" finds "Tofueintopf". */
export function toSearchText(text: string): string {
  const words = splitPlainWords(text);
  return [...new Set([...words.map(foldUmlautDigraphs), ...words])].join(' ');
}
