import { sortBy, uniqBy } from 'lodash-es';
import { createPage, decodeNumericCursor, filterAfterCursor } from '../utils/paging.js';
import { EXACT_NAME_POINTS } from '../utils/ranking.js';
import { getPhraseTerm, getTag } from '../utils/searchTerms.js';
import { applyListingFilters } from './listingFilters.js';
import { LISTING_TERM_INDEX } from './listingIndexModel.js';
import { LISTING_SUMMARY_COLUMNS } from './listingModel.js';
import { selectByTerm, selectLeadingItems, selectPrefixMatches, TERM_ORDER } from './termIndex.js';

/** Selects one page of the listings of `term`. `points` moves them up in the merged order. */
function selectTermPage(connection, { term, wordGroups, points }, filters, { cursor, limit }) {
  const tag = filters.subcategory ?? filters.category;
  const query = selectByTerm(connection, LISTING_TERM_INDEX, {
    term,
    city: filters.city,
    wordGroups: tag ? [...wordGroups, [getTag(tag)]] : wordGroups,
  })
    .select('itemId', connection.raw('terms.sort_key - ? AS result_key', [points]))
    .modify(applyListingFilters, filters)
    .orderBy(TERM_ORDER)
    .limit(limit + 1);
  if (cursor) {
    const [resultKey, id] = decodeNumericCursor(cursor, 2);
    filterAfterCursor(query, TERM_ORDER, [resultKey + points, id]);
  }
  return query;
}

function excludePhrases(query, phrases) {
  for (const phrase of phrases) {
    query.whereRaw('search_text NOT LIKE ?', [`%| ${phrase} |%`]);
  }
}

/** Lists the matches of `search` in the recommended order, with exact names moved up. */
export async function searchListings(connection, { search, ...filters }, paging) {
  const { phrases, terms, remainingGroups } = search;
  const exactMatches = selectTermPage(
    connection,
    { term: phrases.map(getPhraseTerm), wordGroups: [], points: EXACT_NAME_POINTS },
    filters,
    paging,
  );
  // An exact match is also among the other matches, where it must not reappear on a later page.
  const otherMatches = terms.map((term) =>
    selectTermPage(
      connection,
      { term, wordGroups: remainingGroups, points: 0 },
      filters,
      paging,
    ).modify(excludePhrases, paging.cursor ? phrases : []),
  );
  const rows = await connection
    .select(...LISTING_SUMMARY_COLUMNS, 'resultKey')
    .from(connection.unionAll([exactMatches, ...otherMatches], true).as('matches'))
    .join('listings', 'listings.id', 'matches.itemId');

  const sortedRows = sortBy(rows, [(row) => Number(row.resultKey), (row) => Number(row.id)]);
  return createPage(uniqBy(sortedRows, 'id'), paging.limit, (row) => [row.resultKey, row.id]);
}

/** Returns the geocoder's candidates: the leading matches of `words` in `city` and nationwide. */
export function findListingsByName(connection, { words, term, city, rowCount }) {
  const exactMatches = selectByTerm(connection, LISTING_TERM_INDEX, {
    term: getPhraseTerm(words.join(' ')),
    city,
  });
  const prefixMatches = selectPrefixMatches(connection, LISTING_TERM_INDEX, { words, term, city });
  return selectLeadingItems(
    connection,
    LISTING_TERM_INDEX,
    [exactMatches, ...prefixMatches],
    rowCount,
  ).select(
    'name',
    'nameEn',
    'nameRu',
    'city',
    'district',
    'lat',
    'lng',
    'prominence',
    'sortKey',
    'searchText',
  );
}
