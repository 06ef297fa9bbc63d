import { fetchPage } from '../utils/paging.js';
import { selectListings } from './listingFilters.js';
import { LISTING_SUMMARY_COLUMNS } from './listingModel.js';

const RECOMMENDED_ORDER = [
  { column: 'listings.sortKey', order: 'asc' },
  { column: 'listings.id', order: 'asc' },
];

function chooseIndex({ city, category }) {
  if (city) {
    return category ? 'by_city_category' : 'by_city';
  }
  return category ? 'by_category' : 'by_sort_key';
}

export function listRecommendedListings(connection, filters, paging) {
  const query = selectListings(connection, chooseIndex(filters), filters).select(
    ...LISTING_SUMMARY_COLUMNS,
    'listings.sortKey',
  );
  return fetchPage(query, paging, RECOMMENDED_ORDER);
}
