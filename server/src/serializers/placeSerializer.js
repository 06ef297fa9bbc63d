import { compact, uniq } from 'lodash-es';
import { getCity, POPULAR_CITIES } from '../utils/areas.js';
import { getDisplayName } from './listingSerializer.js';

// The official name of a province's central district, which says nothing in an address.
const CENTRAL_DISTRICT = 'Merkez';

export function serializeArea(place, language) {
  const { kind, city, district, lat, lng } = place;
  const isPopular = kind === 'city' && POPULAR_CITIES.includes(city);
  return { kind, city, district, name: getDisplayName(place, language), lat, lng, isPopular };
}

export function serializeGeocodeResult(result, language) {
  const { kind, houseNumber, quarter, city, district, lat, lng } = result;
  const name = getDisplayName(result, language);
  const parts = [
    houseNumber ? `${name} No: ${houseNumber.toUpperCase()}` : name,
    quarter,
    kind !== 'district' && district !== CENTRAL_DISTRICT && district,
    getDisplayName(getCity(city), language),
  ];
  return { text: uniq(compact(parts)).join(', '), lat, lng, city, district };
}
