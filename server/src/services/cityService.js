import { sortBy } from 'lodash-es';
import { CITIES, POPULAR_CITIES, REFERENCE_PLACES } from '../utils/areas.js';
import { tokenizeText } from '../utils/searchText.js';

const MAX_RESULT_COUNT = 30;
const KINDS_BY_RANK = ['city', 'region', 'district', 'quarter', 'town'];

function getPopularityRank({ city }) {
  return POPULAR_CITIES.includes(city) ? POPULAR_CITIES.indexOf(city) : POPULAR_CITIES.length;
}

const SORTED_CITIES = sortBy(CITIES, [getPopularityRank, 'city']);

const SEARCHABLE_AREAS = sortBy(
  REFERENCE_PLACES.filter((place) => KINDS_BY_RANK.includes(place.kind)),
  [(place) => KINDS_BY_RANK.indexOf(place.kind), getPopularityRank],
).map((place) => ({
  ...place,
  words: tokenizeText([place.name, place.nameEn, place.nameRu].join(' ')),
}));

/** Without `text`, returns the 81 provinces, popular ones first. With it, also smaller areas. */
export function listAreas(text = '') {
  const queryWords = tokenizeText(text);
  if (queryWords.length === 0) {
    return SORTED_CITIES;
  }
  return SEARCHABLE_AREAS.filter(({ words }) =>
    queryWords.every((queryWord) => words.some((word) => word.startsWith(queryWord))),
  ).slice(0, MAX_RESULT_COUNT);
}
