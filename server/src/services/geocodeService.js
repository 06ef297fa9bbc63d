import { sortBy } from 'lodash-es';
import { db } from '../db.js';
import { ValidationError } from '../errors.js';
import { listListingsWithin } from '../models/listingGeoModel.js';
import { findListingsByName } from '../models/listingSearchModel.js';
import { findHouses, findNearestPlace, findPlaceCandidates } from '../models/placeModel.js';
import { parseAddress } from '../utils/addressText.js';
import { findNearestArea } from '../utils/areas.js';
import { isInTurkey } from '../utils/geo.js';
import { getWordTerm } from '../utils/searchTerms.js';
import { tokenizeText } from '../utils/searchText.js';
import { chooseLeadingGroup } from './searchPlanService.js';

const RESULT_COUNT = 8;
const NEARBY_LISTING_METERS = 60;
const NEARBY_STREET_METERS = 120;
const NEARBY_QUARTER_METERS = 1000;

function chooseTerm(words) {
  const [word] = chooseLeadingGroup(words.map((candidate) => [candidate]));
  return getWordTerm(word);
}

/** Lower is better: a settlement of that name, a landmark, any other exact name, then prefixes. */
function getMatchRank(result, phrases) {
  const isExact = phrases.some((phrase) => result.searchText.includes(`| ${phrase} |`));
  if (isExact && result.kind && result.kind !== 'street') {
    return 0;
  }
  if (result.prominence > 0) {
    return 1;
  }
  return isExact ? 2 : 3;
}

function rankResults(results, { words, address, city }) {
  const phrases = [words.join(' '), address.nameWords.join(' ')];
  const isTypedStreet = (result) =>
    result.kind === 'street' &&
    Boolean(address.type) &&
    parseAddress(result.name).type === address.type;
  return sortBy(results, [
    (result) =>
      -address.contextWords.filter((word) => result.searchText.includes(` ${word}`)).length,
    (result) => result.city !== city,
    (result) => !isTypedStreet(result),
    (result) => getMatchRank(result, phrases),
    (result) => result.kind === 'street',
    (result) => !result.kind,
    'sortKey',
  ]);
}

async function addHousePositions(results, number) {
  const placeIds = results.filter((result) => result.kind === 'street').map((street) => street.id);
  const houses = await findHouses(db, { placeIds, number });
  return results.map((result) => {
    if (result.kind !== 'street') {
      return result;
    }
    // An unknown building keeps its number in the text, at the position of its street.
    const { lat, lng } = houses.find((house) => house.placeId === result.id) ?? result;
    return { ...result, houseNumber: number, lat, lng };
  });
}

/** Finds places, addresses and listings for `q`. Results in `city` come first. */
export async function geocodeText({ q = '', city }) {
  const words = tokenizeText(q);
  const address = parseAddress(q);
  if (address.nameWords.length === 0) {
    return [];
  }
  const [places, listings] = await Promise.all([
    findPlaceCandidates(db, {
      address,
      term: chooseTerm(address.nameWords),
      city,
      rowCount: RESULT_COUNT,
    }),
    findListingsByName(db, { words, term: chooseTerm(words), city, rowCount: RESULT_COUNT }),
  ]);
  const results = rankResults([...places, ...listings], { words, address, city }).slice(
    0,
    RESULT_COUNT,
  );
  return address.houseNumber ? addHousePositions(results, address.houseNumber) : results;
}

/**
 * Names `point` after the nearest listing, street or settlement.
 * @throws {ValidationError} If `point` is outside Turkey.
 */
export async function reverseGeocode({ lat, lng }) {
  const origin = { lat, lng };
  if (!isInTurkey(origin)) {
    throw new ValidationError('outsideTurkey');
  }
  const [listing] = await listListingsWithin(
    db,
    {},
    { origin, radiusMeters: NEARBY_LISTING_METERS, rowCount: 1 },
  );
  const nearest =
    listing ??
    (await findNearestPlace(db, {
      kinds: ['street'],
      origin,
      radiusMeters: NEARBY_STREET_METERS,
    })) ??
    (await findNearestPlace(db, {
      kinds: ['quarter', 'airport'],
      origin,
      radiusMeters: NEARBY_QUARTER_METERS,
    })) ??
    findNearestArea(origin);
  return { ...nearest, ...origin };
}
