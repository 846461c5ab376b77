/**
 * Returns the form in which text is stored for search: lower case, with ё as е.
 * The SQL function `normalize_search_text` must agree, because console edits bypass this code.
 */
export function normalizeSearchText(text: string): string {
  return text.normalize('NFC').toLowerCase().replaceAll('ё', 'е');
}

/** Splits a query into normalized words. A record matches when it contains every word. */
export function splitSearchWords(query: string): string[] {
  return normalizeSearchText(query)
    .split(/[\s,]+/)
    .filter((word) => word !== '');
}
