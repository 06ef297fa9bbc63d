import { compact, keyBy, uniqBy } from 'lodash-es';
import { insertRows } from '../db.js';
import { normalizeHouseNumber, parseAddress } from '../utils/addressText.js';
import { getCity, POPULAR_CITIES } from '../utils/areas.js';
import {
  buildDistanceSql,
  filterByBounds,
  getBoundsAround,
  getDistanceMeters,
} from '../utils/geo.js';
import { buildSearchText, getPhraseTerm } from '../utils/searchTerms.js';
import { tokenizeText } from '../utils/searchText.js';
import { insertTerms, selectByTerm, selectLeadingItems, selectPrefixMatches } from './termIndex.js';

const PLACE_TERM_INDEX = { termTable: 'placeTerms', itemTable: 'places' };
const KINDS_BY_RANK = ['city', 'region', 'district', 'airport', 'quarter', 'town', 'street'];
const PLACE_COLUMNS = [
  'id',
  'kind',
  'name',
  'nameEn',
  'nameRu',
  'city',
  'district',
  'quarter',
  'lat',
  'lng',
  'sortKey',
  'searchText',
];

/** Places of one kind, name and area are the same place, whichever source supplies them. */
function getPlaceKey({ kind, city, district, quarter, name }) {
  const { nameWords, contextWords, type } = parseAddress(name);
  const isStreet = kind === 'street';
  const area = tokenizeText(`${district ?? ''} ${quarter ?? ''}`);
  return compact([kind, city, ...area, '/', ...contextWords, ...nameWords, isStreet && type])
    .join(' ')
    .slice(0, 250);
}

/** Orders places by kind, then popular provinces first, then by distance from the province's centre. */
function computeSortKey(place) {
  const rank =
    KINDS_BY_RANK.indexOf(place.kind) * 2 + (POPULAR_CITIES.includes(place.city) ? 0 : 1);
  return rank * 1000 + Math.round(getDistanceMeters(getCity(place.city), place) / 1000);
}

function convertToRow({ kind, name, nameEn, nameRu, city, district, quarter, lat, lng }) {
  // An airport's name also matches without its code in parentheses.
  const addresses = compact([name, nameEn, nameRu])
    .flatMap((text) => [text, text.replace(/ \(.*\)$/, '')])
    .map(parseAddress);
  const contextWords = [
    ...addresses[0].contextWords,
    ...tokenizeText(`${quarter ?? ''} ${district ?? ''}`),
    city,
  ];
  const place = { kind, name, nameEn, nameRu, city, district, quarter, lat, lng };
  return {
    ...place,
    sourceKey: getPlaceKey(place),
    sortKey: computeSortKey(place),
    searchText: buildSearchText(
      addresses.map((address) => address.nameWords),
      contextWords,
    ),
  };
}

function findPlacesByKey(connection, sourceKeys) {
  return connection('places').whereIn('sourceKey', sourceKeys);
}

/** Inserts and indexes the places that are not stored yet. Returns their number. */
export async function insertNewPlaces(transaction, places) {
  const rows = uniqBy(places.map(convertToRow), 'sourceKey');
  const storedKeys = new Set(
    await findPlacesByKey(
      transaction,
      rows.map((row) => row.sourceKey),
    ).pluck('source_key'),
  );
  const newRows = rows.filter((row) => !storedKeys.has(row.sourceKey));
  await insertRows(transaction, 'places', newRows);
  const insertedPlaces = await findPlacesByKey(
    transaction,
    newRows.map((row) => row.sourceKey),
  );
  await insertTerms(transaction, PLACE_TERM_INDEX, insertedPlaces);
  return newRows.length;
}

/**
 * Returns candidates for a parsed address: places with exactly its name, those with the most
 * context words first, and places in which every word matches as a prefix.
 */
export function findPlaceCandidates(connection, { address, term, city, rowCount }) {
  const { nameWords, contextWords } = address;
  const matchCount = ['(terms.city = ?)', ...contextWords.map(() => '(search_text LIKE ?)')].join(
    ' + ',
  );
  const exactMatches = selectByTerm(connection, PLACE_TERM_INDEX, {
    term: getPhraseTerm(nameWords.join(' ')),
  }).orderByRaw(`${matchCount} DESC`, [city ?? '', ...contextWords.map((word) => `% ${word}%`)]);
  const prefixMatches = selectPrefixMatches(connection, PLACE_TERM_INDEX, {
    words: [...nameWords, ...contextWords],
    term,
    city,
  });
  return selectLeadingItems(
    connection,
    PLACE_TERM_INDEX,
    [exactMatches, ...prefixMatches],
    rowCount,
  ).select(PLACE_COLUMNS);
}

export function findNearestPlace(connection, { kinds, origin, radiusMeters }) {
  return connection('places')
    .whereIn('kind', kinds)
    .modify(filterByBounds, getBoundsAround(origin, radiusMeters))
    .orderBy(buildDistanceSql(connection, origin))
    .first(PLACE_COLUMNS);
}

/** @param {{ street: object, number: string, lat: number, lng: number }[]} houses Their streets are stored. */
export async function insertHouses(connection, houses) {
  const streetKeys = houses.map((house) => getPlaceKey(house.street));
  const streetsByKey = keyBy(await findPlacesByKey(connection, streetKeys), 'sourceKey');
  const rows = houses.map(({ number, lat, lng }, index) => ({
    placeId: streetsByKey[streetKeys[index]].id,
    number: normalizeHouseNumber(number),
    lat,
    lng,
  }));
  await insertRows(connection, 'houseNumbers', rows, { ignoreDuplicates: true });
}

export function findHouses(connection, { placeIds, number }) {
  return connection('houseNumbers').whereIn('placeId', placeIds).where({ number });
}
