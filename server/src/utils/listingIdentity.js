import { crc32 } from 'node:zlib';
import { compact, intersection, uniq } from 'lodash-es';
import { getDistanceMeters } from './geo.js';
import { tokenizeText } from './searchText.js';

// Words that one source includes in a name and another omits.
const GENERIC_WORDS = new Set(
  `ve the tc ozel eczane eczanesi cami camii muze muzesi hastane hastanesi tip fakultesi egitim
   arastirma uygulama restaurant restoran lokantasi cafe kafe hotel otel oteli market avm alisveris
   merkezi saglik antik kenti oren yeri`.split(/\s+/),
);
const SMALL_SITE_METERS = 50;
const LARGE_SITE_METERS = 400;
const LARGE_SITE_TYPES = ['entertainment', 'hospital', 'state', 'mall', 'bazaar', 'resort'];
// A cell is wider than twice LARGE_SITE_METERS, so four cells cover a point's surroundings.
const CELLS_PER_DEGREE = 100;

export function listListingNames(listing) {
  return uniq(compact([listing.name, listing.nameEn, listing.nameRu, ...listing.alternativeNames]));
}

function listFullNames(listing) {
  return compact(listListingNames(listing).map((name) => tokenizeText(name).join('')));
}

function listShortNames(listing) {
  const isDistinctive = (word) => !GENERIC_WORDS.has(word) && word !== listing.city;
  return compact(
    listListingNames(listing).map((name) => tokenizeText(name).filter(isDistinctive).join('')),
  );
}

function listCellKeys(listing, cells) {
  const names = uniq([...listFullNames(listing), ...listShortNames(listing)]);
  return cells.flatMap((cell) => names.map((name) => `${cell}:${crc32(name)}`));
}

function getCell({ lat, lng }, latOffset, lngOffset) {
  return `${Math.floor(lat * CELLS_PER_DEGREE + latOffset)}:${Math.floor(lng * CELLS_PER_DEGREE + lngOffset)}`;
}

/** Returns the keys that combine each name of `listing` with its grid cell. */
export function listIdentityKeys(listing) {
  return listCellKeys(listing, [getCell(listing, 0, 0)]);
}

/** Returns the identity keys that a duplicate of `listing` can have. */
export function listNearbyIdentityKeys(listing) {
  const offsets = [-0.5, 0.5];
  return listCellKeys(
    listing,
    offsets.flatMap((latOffset) =>
      offsets.map((lngOffset) => getCell(listing, latOffset, lngOffset)),
    ),
  );
}

/**
 * Whether two listings describe one place. Two sources may mark different parts of a large site,
 * whereas one source that has a name twice at such a distance means two places.
 */
export function isSamePlace(first, second) {
  const isLargeSite = [first.category, first.subcategory].some((type) =>
    LARGE_SITE_TYPES.includes(type),
  );
  const isSameSource = Boolean(first.attribution) && first.attribution === second.attribution;
  const maxMeters =
    isLargeSite && (!isSameSource || first.prominence > 0) ? LARGE_SITE_METERS : SMALL_SITE_METERS;
  // A source may list a landmark of any category, such as a bazaar, as a sight.
  const hasSameCategory =
    first.category === second.category ||
    (first.prominence > 0 && second.category === 'entertainment');
  if (!hasSameCategory || getDistanceMeters(first, second) > maxMeters) {
    return false;
  }
  const hasSameType =
    first.subcategory === second.subcategory ||
    [first.subcategory, second.subcategory].includes('other');
  return (
    intersection(listFullNames(first), listFullNames(second)).length > 0 ||
    (hasSameType && intersection(listShortNames(first), listShortNames(second)).length > 0)
  );
}
