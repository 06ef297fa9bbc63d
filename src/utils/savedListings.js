import { getDistanceMeters } from './geo';
import { describeListing, getListingTypeName } from './listingText';
import { getOpeningStatus } from './openingHours';
import { matchesSearch } from './searchText';

const EQUALITY_FILTERS = ['city', 'district', 'category', 'subcategory', 'priceLevel'];
const OPEN_STATES = ['alwaysOpen', 'open', 'closingSoon'];

function getSearchText(listing) {
  const categoryName = getListingTypeName({ ...listing, subcategory: 'other' });
  return [
    listing.name,
    listing.displayName,
    ...listing.alternativeNames,
    describeListing(listing),
    categoryName,
  ].join(' ');
}

function matchesFilters(listing, { q, openNow, maxPrice, ...filters }) {
  return (
    EQUALITY_FILTERS.every((name) => !filters[name] || listing[name] === filters[name]) &&
    (!openNow || OPEN_STATES.includes(getOpeningStatus(listing.hours).state)) &&
    (!maxPrice || getPrice(listing) <= maxPrice) &&
    (!q || matchesSearch(getSearchText(listing), q))
  );
}

function getPrice(listing) {
  return listing.minPrice ?? Number.MAX_VALUE;
}

/**
 * Answers the parameters of `GET /listings` from the saved content. Returns undefined for a city
 * that is not saved, and for dates or guests, since availability is known only to the server.
 */
export function selectSavedListings({ listings }, params) {
  const isCitySaved = !params.city || listings.some((listing) => listing.city === params.city);
  if (!isCitySaved || params.from || params.guests) {
    return undefined;
  }
  const matches = listings.filter((listing) => matchesFilters(listing, params));
  const getSortKey = { nearest: (listing) => getDistanceMeters(params, listing), price: getPrice }[
    params.sort
  ];
  return getSortKey
    ? matches.sort((first, second) => getSortKey(first) - getSortKey(second))
    : matches;
}

export function selectSavedListing({ listings }, listingId) {
  return listings.find((listing) => listing.id === listingId);
}
