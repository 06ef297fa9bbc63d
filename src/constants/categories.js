import { accents } from '../theme';

/** Listing categories in display order. `cover` is a key of ARTWORK. */
export const CATEGORIES = {
  restaurant: {
    icon: 'restaurant',
    color: accents.coral,
    cover: 'restaurant-meze',
    subcategories: [
      'cafe',
      'grill',
      'seafood',
      'meze',
      'home_cooking',
      'fast_food',
      'bakery',
      'bar',
      'other',
    ],
  },
  shop: {
    icon: 'bag-handle',
    color: accents.magenta,
    cover: 'shop-mall',
    subcategories: [
      'bazaar',
      'mall',
      'market',
      'water_delivery',
      'gas_delivery',
      'clothing',
      'electronics',
      'gifts',
      'books',
      'home_goods',
      'beauty',
      'other',
    ],
  },
  entertainment: {
    icon: 'ticket',
    color: accents.violet,
    cover: 'entertainment-courtyard',
    subcategories: [
      'museum',
      'mosque',
      'palace',
      'ancient_site',
      'monument',
      'castle',
      'church',
      'historic_quarter',
      'park',
      'nature',
      'beach',
      'hamam',
      'gallery',
      'theatre',
      'nightlife',
      'sports',
      'other',
    ],
  },
  hotel: {
    icon: 'bed',
    color: accents.blue,
    cover: 'hotel-room',
    subcategories: ['boutique', 'resort', 'guesthouse', 'hostel', 'other'],
  },
  housing: {
    icon: 'home',
    color: accents.teal,
    cover: 'housing-apartment',
    subcategories: ['apartment', 'villa', 'room', 'other'],
  },
  pharmacy: {
    icon: 'medkit',
    color: accents.red,
    cover: 'pharmacy',
    subcategories: ['other'],
  },
  hospital: {
    icon: 'medical',
    color: accents.pink,
    cover: 'hospital',
    subcategories: ['public_hospital', 'private_hospital', 'clinic', 'dentist', 'other'],
  },
  state: {
    icon: 'business',
    color: accents.slate,
    cover: 'state',
    subcategories: [
      'migration_directorate',
      'governorate',
      'municipality',
      'police',
      'post_office',
      'tax_office',
      'notary',
      'consulate',
      'other',
    ],
  },
  taxi: {
    icon: 'car',
    color: accents.amber,
    cover: 'taxi',
    subcategories: ['other'],
  },
  rental: {
    icon: 'key',
    color: accents.green,
    cover: 'rental',
    subcategories: ['car_rental', 'scooter_rental', 'bicycle_rental', 'boat_rental', 'other'],
  },
};

/** The categories that share the Health and State tile. */
export const HEALTH_AND_STATE_CATEGORIES = ['hospital', 'pharmacy', 'state'];

export const PRICE_LEVELS = [1, 2, 3, 4];
