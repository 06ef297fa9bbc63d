import { fitRegion, MAP_SPANS } from './geo';

// The parameters of the ListingMap route. They are flat, since a link carries only strings.

const FILTER_NAMES = ['subcategory', 'priceLevel', 'openNow', 'from', 'to', 'guests', 'maxPrice'];

// Keeps the outermost pins clear of the map's toolbar and card.
const MARGIN_FACTOR = 2.4;

/** Returns the filters among `params` that a list and the map share. */
export function pickMapFilters(params) {
  return Object.fromEntries(
    FILTER_NAMES.filter((name) => params[name]).map((name) => [name, params[name]]),
  );
}

/** Opens the map around a list's `listings`, with the list's `GET /listings` parameters. */
export function createListMapParams(listings, { category, q, ...filters }) {
  return { category, q, ...pickMapFilters(filters), ...fitRegion(listings, MARGIN_FACTOR) };
}

/** Returns the region in `params`, at street scale if they hold only a point, or undefined. */
export function readMapRegion({ lat, lng, latDelta = MAP_SPANS.street, lngDelta = latDelta }) {
  const entries = Object.entries({ lat, lng, latDelta, lngDelta }).map(([name, value]) => [
    name,
    Number(value),
  ]);
  return entries.every(([, value]) => Number.isFinite(value))
    ? Object.fromEntries(entries)
    : undefined;
}
