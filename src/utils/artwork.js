import { ARTWORK } from '../constants/artwork';
import { CATEGORIES } from '../constants/categories';

const COASTAL_CITIES = [
  'adana',
  'artvin',
  'aydin',
  'balikesir',
  'bartin',
  'canakkale',
  'giresun',
  'hatay',
  'kocaeli',
  'ordu',
  'rize',
  'samsun',
  'sinop',
  'tekirdag',
  'yalova',
  'zonguldak',
];
const SOUTHEASTERN_CITIES = [
  'adiyaman',
  'batman',
  'diyarbakir',
  'gaziantep',
  'kilis',
  'mardin',
  'sanliurfa',
  'siirt',
  'sirnak',
];

const SUBCATEGORY_COVERS = {
  cafe: 'restaurant-cafe',
  bakery: 'restaurant-cafe',
  grill: 'restaurant-grill',
  fast_food: 'restaurant-grill',
  seafood: 'restaurant-seafood',
  bazaar: 'shop-bazaar',
  gifts: 'shop-bazaar',
  market: 'shop-market',
  water_delivery: 'shop-delivery',
  gas_delivery: 'shop-delivery',
  museum: 'entertainment-museum',
  mosque: 'entertainment-mosque',
  ancient_site: 'entertainment-ruins',
  castle: 'entertainment-castle',
  church: 'entertainment-church',
  historic_quarter: 'anatolia',
  park: 'entertainment-park',
  sports: 'entertainment-park',
  nature: 'entertainment-nature',
  beach: 'entertainment-beach',
  hamam: 'entertainment-hamam',
  gallery: 'entertainment-gallery',
  theatre: 'event-concert',
  nightlife: 'event-concert',
  boutique: 'hotel-boutique',
  guesthouse: 'hotel-boutique',
  resort: 'hotel-resort',
  villa: 'housing-villa',
  clinic: 'hospital-clinic',
  dentist: 'hospital-clinic',
  boat_rental: 'coast',
};

/** Returns the city's own scene, or the scene of its part of the country. */
export function getCityArtwork(city) {
  if (COASTAL_CITIES.includes(city)) {
    return ARTWORK.coast;
  }
  if (SOUTHEASTERN_CITIES.includes(city)) {
    return ARTWORK.southeast;
  }
  return ARTWORK[city] ?? ARTWORK.anatolia;
}

export function getListingArtwork({ artwork, category, subcategory }) {
  return ARTWORK[artwork] ?? ARTWORK[SUBCATEGORY_COVERS[subcategory] ?? CATEGORIES[category].cover];
}

/** Returns the image source of a listing's card: its first photo, or an illustration. */
export function getListingThumbnail(listing) {
  return listing.thumbUrl ?? getListingArtwork(listing);
}
