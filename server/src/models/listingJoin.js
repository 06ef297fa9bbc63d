import { LISTING_SUMMARY_COLUMNS } from './listingModel.js';
import { AUTHOR_COLUMNS } from './userModel.js';

const JOINED_LISTING_COLUMNS = LISTING_SUMMARY_COLUMNS.filter((column) => column !== 'listings.id');

/** Selects the rows of `tableName` with their listing's summary and their member's identity. */
export function selectWithListingAndMember(connection, tableName) {
  return connection(tableName)
    .join('listings', 'listings.id', `${tableName}.listingId`)
    .leftJoin('users', 'users.id', `${tableName}.userId`)
    .select(`${tableName}.*`, ...JOINED_LISTING_COLUMNS, 'listings.ownerId', AUTHOR_COLUMNS, {
      listingAddress: 'listings.address',
      listingPhone: 'listings.phone',
      memberPhone: 'users.phone',
      memberEmail: 'users.email',
    });
}
