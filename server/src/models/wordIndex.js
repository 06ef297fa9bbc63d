import { maxBy, uniq } from 'lodash-es';
import { insertRows } from '../db.js';
import { tokenizeText } from '../utils/searchText.js';

/**
 * A word table maps each word of an item's text to the item, so that a search reads the items
 * that have a word instead of scanning all of them. Rows are deleted with their item.
 * @typedef {{ wordTable: string, itemTable: string }} WordIndex
 */

const MAX_WORD_LENGTH = 24;

function listIndexWords(text) {
  return uniq(tokenizeText(text).map((word) => [...word].slice(0, MAX_WORD_LENGTH).join('')));
}

/**
 * @param {WordIndex} index
 * @param {{ id: string, text: string }[]} items
 */
export function insertItemWords(connection, index, items) {
  const rows = items.flatMap(({ id, text }) =>
    listIndexWords(text).map((word) => ({ word, itemId: id })),
  );
  return insertRows(connection, index.wordTable, rows);
}

export async function replaceItemWords(transaction, index, item) {
  await transaction(index.wordTable).where({ itemId: item.id }).delete();
  await insertItemWords(transaction, index, [item]);
}

/**
 * Knex modifier that keeps the items in which the longest word of `q` starts a word. The caller
 * checks the other words of `q`.
 */
export function filterByLongestWord(query, index, q = '') {
  const word = maxBy(listIndexWords(q), 'length');
  if (word) {
    query.whereIn(`${index.itemTable}.id`, (items) =>
      items.select('itemId').from(index.wordTable).where('word', 'like', `${word}%`),
    );
  }
}
