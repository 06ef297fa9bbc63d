import { uniq } from 'lodash-es';
import { tokenizeText } from '../utils/searchText.js';

/** Builds the `search_text` column of a table that is small enough to scan. */
export function joinSearchWords(...texts) {
  return ` ${uniq(tokenizeText(texts.join(' '))).join(' ')}`;
}

/** Knex modifier that keeps the rows in which every word of `q` starts a word of `column`. */
export function filterBySearchWords(query, column, q) {
  if (!q?.trim()) {
    return;
  }
  const words = tokenizeText(q);
  if (words.length === 0) {
    query.whereRaw('FALSE');
  }
  for (const word of words) {
    query.where(column, 'like', `% ${word}%`);
  }
}
