import { minBy } from 'lodash-es';
import { getDistanceMeters } from './geo.js';
import { tokenizeText } from './searchText.js';
import { readSeedTable } from './seedData.js';

/** Provinces, districts, regions, towns, quarters and airports. */
export const REFERENCE_PLACES = readSeedTable('places.csv').map((place) => ({
  ...place,
  lat: Number(place.lat),
  lng: Number(place.lng),
}));

export const POPULAR_CITIES = [
  'istanbul',
  'antalya',
  'izmir',
  'ankara',
  'mugla',
  'nevsehir',
  'bursa',
  'mersin',
  'trabzon',
  'denizli',
];

export const CITIES = REFERENCE_PLACES.filter((place) => place.kind === 'city');
export const DISTRICTS = REFERENCE_PLACES.filter((place) => place.kind === 'district');

const CITIES_BY_SLUG = new Map(CITIES.map((place) => [place.city, place]));
const AREA_WORDS = new Set([...CITIES, ...DISTRICTS].flatMap((place) => tokenizeText(place.name)));
const PLACES_WITH_DISTRICT = REFERENCE_PLACES.filter((place) => place.district);

export function getCity(slug) {
  return CITIES_BY_SLUG.get(slug);
}

/** Whether the normalized `word` is part of the name of a province or district. */
export function isAreaWord(word) {
  return AREA_WORDS.has(word);
}

/**
 * Estimates the province and district of `point` from the nearest reference place. Near a
 * boundary, the result may be the neighbouring district.
 * @param {string} [city] The province, if it is known.
 */
export function findNearestArea(point, city) {
  const candidates = city
    ? PLACES_WITH_DISTRICT.filter((place) => place.city === city)
    : PLACES_WITH_DISTRICT;
  return minBy(candidates, (place) => getDistanceMeters(point, place));
}
