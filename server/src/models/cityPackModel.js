import { selectListings } from './listingFilters.js';
import { parseListingRow } from './listingModel.js';

/** Returns the first `limit` whole listings of a city and category, in the recommended order. */
export async function listTopListings(connection, { city, category }, limit) {
  const rows = await selectListings(connection, 'by_city_category', { city, category })
    .select('listings.*')
    .orderBy(['sortKey', 'id'])
    .limit(limit);
  return rows.map(parseListingRow);
}
