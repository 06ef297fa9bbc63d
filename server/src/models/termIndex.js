import { uniq } from 'lodash-es';
import { insertRows } from '../db.js';
import { computeItemSignature, computeSignature, listTerms } from '../utils/searchTerms.js';

/**
 * A term table lists the items of each search term in display order, so a page of results reads
 * only as many index rows as it needs.
 * @typedef {{ termTable: string, itemTable: string }} TermIndex
 * @typedef {{ id: string, searchText: string, sortKey: number, city: string }} IndexedItem
 */

export const TERM_ORDER = [
  { column: 'terms.sortKey', order: 'asc' },
  { column: 'terms.itemId', order: 'asc' },
];

/**
 * @param {TermIndex} index
 * @param {IndexedItem[]} items
 */
export function insertTerms(connection, index, items) {
  const rows = items.flatMap(({ id, searchText, sortKey, city }) => {
    const signature = computeItemSignature(searchText);
    return listTerms(searchText).map((term) => ({ term, sortKey, itemId: id, city, signature }));
  });
  return insertRows(connection, index.termTable, rows);
}

/** @param {IndexedItem} item The values with which the item was indexed. */
export function deleteTerms(connection, index, { id, searchText, sortKey }) {
  return connection(index.termTable)
    .whereIn('term', listTerms(searchText))
    .where({ sortKey, itemId: id })
    .delete();
}

/**
 * Knex modifier that keeps the items in which, for each group, a word starts with one of the
 * group's alternatives. Normalized words contain no `%`, so they need no escaping.
 * @param {string[][]} wordGroups
 */
export function filterByWords(query, wordGroups) {
  for (const alternatives of wordGroups) {
    const condition = alternatives.map(() => 'search_text LIKE ?').join(' OR ');
    query.whereRaw(
      `(${condition})`,
      alternatives.map((word) => `% ${word}%`),
    );
  }
}

/** The check of `filterByWords` on the term table alone. It passes a few items that do not match. */
function filterBySignature(query, wordGroups) {
  for (const alternatives of wordGroups) {
    const signatures = uniq(alternatives.map((word) => computeSignature([word])));
    query.whereRaw(`(${signatures.map(() => '~signature & ? = 0').join(' OR ')})`, signatures);
  }
}

/**
 * Selects the items of `term` that match `wordGroups`. `term` and `city` may be arrays. The term
 * table's alias is `terms`.
 */
export function selectByTerm(connection, index, { term, city, wordGroups = [] }) {
  const source = connection.raw('?? AS terms FORCE INDEX (??) STRAIGHT_JOIN ?? ON id = item_id', [
    index.termTable,
    city ? 'by_city' : 'primary',
    index.itemTable,
  ]);
  const query = connection
    .from(source)
    .whereIn('term', [term].flat())
    .modify(filterBySignature, wordGroups)
    .modify(filterByWords, wordGroups);
  return city ? query.whereIn('terms.city', [city].flat()) : query;
}

/** Returns queries for the items that match all `words`: one in `city`, if given, and one nationwide. */
export function selectPrefixMatches(connection, index, { words, term, city }) {
  const wordGroups = words.map((word) => [word]);
  const nationwideQuery = selectByTerm(connection, index, { term, wordGroups });
  return city
    ? [selectByTerm(connection, index, { term, city, wordGroups }), nationwideQuery]
    : [nationwideQuery];
}

/** Selects the distinct items among the first `rowCount` of each `selectByTerm` query. */
export function selectLeadingItems(connection, index, queries, rowCount) {
  const matches = queries.map((query) =>
    query.select('itemId').orderBy(TERM_ORDER).limit(rowCount),
  );
  return connection
    .from(connection.union(matches, true).as('matches'))
    .join(index.itemTable, 'id', 'itemId');
}
