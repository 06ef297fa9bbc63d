import { compact } from 'lodash-es';
import { db } from '../db.js';
import { listListingNames } from '../utils/listingIdentity.js';
import { computeOpenHourMask } from '../utils/openingHours.js';
import { getQuadkey } from '../utils/quadkeys.js';
import { computeSortKey } from '../utils/ranking.js';
import { buildSearchText, getTag } from '../utils/searchTerms.js';
import { tokenizeText } from '../utils/searchText.js';

const SUMMARY_COLUMN_NAMES =
  `id category subcategory name name_en name_ru city district lat lng hours
  price_level photo_ids artwork min_price_kurus is_on_duty rating_sum rating_count`.split(/\s+/);

/** The columns that `serializeListingSummary` reads. As raw SQL, they are not quoted per request. */
export const LISTING_SUMMARY_COLUMNS = [
  db.raw(SUMMARY_COLUMN_NAMES.map((name) => `listings.${name}`).join(', ')),
];

const DEFAULT_FIELDS = {
  ownerId: null,
  subcategory: 'other',
  alternativeNames: [],
  description: '',
  hours: null,
  photoIds: [],
  ratingSum: 0,
  ratingCount: 0,
  prominence: 0,
};

/** Recomputes the columns that derive from other fields. */
function addDerivedFields(listing) {
  const { category, subcategory, district, city, hours } = listing;
  const contextWords = [
    getTag(category),
    getTag(subcategory),
    ...tokenizeText(district ?? ''),
    city,
  ];
  return {
    ...listing,
    quadkey: getQuadkey(listing),
    sortKey: computeSortKey(listing),
    openHourMask: computeOpenHourMask(hours ?? []),
    searchText: buildSearchText(listListingNames(listing).map(tokenizeText), contextWords),
  };
}

function convertToRow(listing) {
  return {
    ...listing,
    alternativeNames: JSON.stringify(listing.alternativeNames),
    photoIds: JSON.stringify(listing.photoIds),
    hours: listing.hours && JSON.stringify(listing.hours),
  };
}

export function parseListingRow(row) {
  return {
    ...row,
    alternativeNames: JSON.parse(row.alternativeNames),
    photoIds: JSON.parse(row.photoIds),
    hours: JSON.parse(row.hours),
  };
}

async function fetchListing(query) {
  const row = await query.first();
  return row && parseListingRow(row);
}

export function findListing(connection, listingId) {
  return fetchListing(connection('listings').where({ id: listingId }));
}

export function findApprovedListing(connection, listingId) {
  return fetchListing(connection('listings').where({ id: listingId, status: 'approved' }));
}

export function lockListing(transaction, listingId) {
  return fetchListing(transaction('listings').where({ id: listingId }).forUpdate());
}

/** Returns the summary rows of the approved listings among `listingIds`, in that order. */
export async function findListingSummaries(connection, listingIds) {
  const rows = await connection('listings')
    .select(LISTING_SUMMARY_COLUMNS)
    .select('status')
    .whereIn('id', listingIds);
  return compact(
    listingIds.map((id) => rows.find((row) => row.id === id && row.status === 'approved')),
  );
}

export async function insertListings(connection, fieldsList) {
  if (fieldsList.length === 0) {
    return [];
  }
  const now = new Date();
  const listings = fieldsList.map((fields) =>
    addDerivedFields({ ...DEFAULT_FIELDS, createdAt: now, updatedAt: now, ...fields }),
  );
  // InnoDB assigns consecutive ids to the rows of one INSERT ... VALUES statement.
  const [firstId] = await connection('listings').insert(listings.map(convertToRow));
  return listings.map((listing, index) => ({ ...listing, id: String(firstId + index) }));
}

export async function saveListing(connection, fields) {
  const listing = addDerivedFields(fields);
  await connection('listings').where({ id: listing.id }).update(convertToRow(listing));
  return listing;
}

export function deleteListing(connection, listingId) {
  return connection('listings').where({ id: listingId }).delete();
}

export async function lockListings(transaction, listingIds) {
  const rows = await transaction('listings').whereIn('id', listingIds).forUpdate();
  return rows.map(parseListingRow);
}
