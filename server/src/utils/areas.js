import { groupBy, minBy, uniq } from 'lodash-es';
import { getDistanceMeters } from './geo.js';
import { createNearestFinder } from './pointIndex.js';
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
const DISTRICTS = REFERENCE_PLACES.filter((place) => place.kind === 'district');

const CITIES_BY_SLUG = new Map(CITIES.map((place) => [place.city, place]));
const AREA_WORDS = new Set([...CITIES, ...DISTRICTS].flatMap((place) => tokenizeText(place.name)));
const DISTRICTS_BY_NAME = new Map(
  Object.entries(groupBy(DISTRICTS, ({ name }) => getAreaSlug(name))),
);
const MAX_DISTRICT_RADIUS_METERS = 80_000;

// No point of a province is further than this from one of its reference places.
const CITY_MARGIN_DEGREES = 0.4;

const findNearestPlace = createNearestFinder(REFERENCE_PLACES.filter((place) => place.district));

/** Returns the same ASCII key for every spelling of a name, such as "uskudar". */
export function getAreaSlug(name) {
  return tokenizeText(name).join('');
}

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
  return findNearestPlace(point, { isAccepted: (place) => !city || place.city === city });
}

/** Returns the district called `name` in any spelling, if `point` can lie in it. */
export function findNamedDistrict(name, point) {
  const district = minBy(DISTRICTS_BY_NAME.get(getAreaSlug(name)), (candidate) =>
    getDistanceMeters(point, candidate),
  );
  return district && getDistanceMeters(point, district) <= MAX_DISTRICT_RADIUS_METERS
    ? district
    : undefined;
}

/** Returns the provinces that can overlap `bounds`. */
export function listCitiesNear({ south, west, north, east }) {
  const isNear = (value, minimum, maximum) =>
    value > minimum - CITY_MARGIN_DEGREES && value < maximum + CITY_MARGIN_DEGREES;
  const places = REFERENCE_PLACES.filter(
    ({ lat, lng }) => isNear(lat, south, north) && isNear(lng, west, east),
  );
  return uniq(places.map((place) => place.city));
}
