import { LISTING_SUMMARY_COLUMNS } from './listingModel.js';
import { AUTHOR_COLUMNS } from './userModel.js';

/**
 * Selects the rows of `tableName` with their listing's summary and their member's identity.
 * The table's columns follow the listing's, so that its `id` is the one in the result.
 */
export function selectWithListingAndMember(connection, tableName) {
  return connection(tableName)
    .join('listings', 'listings.id', `${tableName}.listingId`)
    .leftJoin('users', 'users.id', `${tableName}.userId`)
    .select(...LISTING_SUMMARY_COLUMNS, `${tableName}.*`, 'listings.ownerId', AUTHOR_COLUMNS, {
      listingAddress: 'listings.address',
      listingPhone: 'listings.phone',
      memberPhone: 'users.phone',
      memberEmail: 'users.email',
    });
}
