/**
 * Lower-cases `text`, removes diacritics and drops a suffix after an apostrophe, so that
 * "İzmir'de" becomes "izmir". The server normalizes in the same way.
 */
export function normalizeSearchText(text) {
  return text
    .replace(/[İIı]/g, 'i')
    .replace(/(?<=[\p{L}\p{M}\p{N}]{2})['’‘`´ʼ][\p{L}\p{M}]+/gu, '')
    .normalize('NFKD')
    .replace(/\p{M}/gu, '')
    .toLowerCase();
}

/** Splits `text` into normalized words. A room count such as "2+1" is one word. */
export function tokenizeText(text) {
  return normalizeSearchText(text).match(/\d+\+\d+|[\p{L}\p{N}]+/gu) ?? [];
}

/** Whether every word of `query` starts a word of `text`. */
export function matchesSearch(text, query) {
  const words = tokenizeText(text);
  return tokenizeText(query).every((queryWord) => words.some((word) => word.startsWith(queryWord)));
}
