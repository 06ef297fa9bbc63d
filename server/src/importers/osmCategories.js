// OpenStreetMap tags by category and subcategory. The first match wins.
const TAGS_BY_TYPE = {
  pharmacy: { other: ['amenity=pharmacy', 'healthcare=pharmacy'] },
  hospital: {
    other: ['amenity=hospital', 'healthcare=hospital'],
    clinic: ['amenity=clinic', 'amenity=doctors', 'healthcare=clinic'],
    dentist: ['amenity=dentist'],
  },
  hotel: {
    resort: ['leisure=resort'],
    other: ['tourism=hotel', 'tourism=motel'],
    guesthouse: ['tourism=guest_house'],
    hostel: ['tourism=hostel'],
  },
  housing: { apartment: ['tourism=apartment'], villa: ['tourism=chalet'] },
  taxi: { other: ['amenity=taxi'] },
  rental: {
    car_rental: ['amenity=car_rental'],
    scooter_rental: ['amenity=motorcycle_rental'],
    bicycle_rental: ['amenity=bicycle_rental'],
    boat_rental: ['amenity=boat_rental'],
  },
  restaurant: {
    other: ['amenity=restaurant', 'amenity=food_court'],
    cafe: ['amenity=cafe', 'amenity=ice_cream'],
    fast_food: ['amenity=fast_food'],
    bar: ['amenity=bar', 'amenity=pub'],
    bakery: ['shop=bakery', 'shop=pastry'],
  },
  state: {
    migration_directorate: ['government=migration'],
    tax_office: ['government=tax', 'office=tax'],
    municipality: ['amenity=townhall'],
    police: ['amenity=police'],
    post_office: ['amenity=post_office'],
    notary: ['office=notary'],
    consulate: ['office=diplomatic', 'amenity=embassy'],
    other: ['office=government', 'amenity=courthouse'],
  },
  shop: {
    bazaar: ['amenity=marketplace'],
    mall: ['shop=mall', 'shop=department_store'],
    market: ['shop=supermarket', 'shop=convenience', 'shop=greengrocer', 'shop=butcher'],
    water_delivery: ['shop=water'],
    gas_delivery: ['shop=gas'],
    clothing: ['shop=clothes', 'shop=shoes', 'shop=boutique'],
    electronics: ['shop=electronics', 'shop=mobile_phone', 'shop=computer'],
    gifts: ['shop=gift', 'shop=jewelry', 'shop=carpet', 'shop=spices', 'shop=florist'],
    books: ['shop=books', 'shop=stationery'],
    home_goods: [
      'shop=furniture',
      'shop=hardware',
      'shop=houseware',
      'shop=appliance',
      'shop=lighting',
    ],
    beauty: ['shop=hairdresser', 'shop=beauty', 'shop=cosmetics'],
  },
  entertainment: {
    palace: ['castle_type=palace', 'historic=palace'],
    museum: ['tourism=museum'],
    castle: ['historic=castle', 'historic=fort'],
    ancient_site: ['historic=archaeological_site', 'historic=ruins'],
    monument: ['historic=monument', 'historic=memorial', 'historic=tomb'],
    hamam: ['amenity=public_bath'],
    gallery: ['tourism=gallery', 'amenity=arts_centre'],
    theatre: ['amenity=theatre', 'amenity=cinema'],
    nightlife: ['amenity=nightclub'],
    beach: ['natural=beach', 'leisure=beach_resort'],
    park: [
      'leisure=park',
      'leisure=garden',
      'leisure=water_park',
      'tourism=zoo',
      'tourism=theme_park',
    ],
    nature: [
      'tourism=viewpoint',
      'waterway=waterfall',
      'natural=cave_entrance',
      'leisure=nature_reserve',
    ],
    sports: ['leisure=sports_centre', 'leisure=stadium', 'leisure=fitness_centre'],
    other: ['tourism=attraction', 'tourism=aquarium'],
  },
};

const SUBCATEGORIES_BY_RELIGION = new Map([
  ['muslim', 'mosque'],
  ['christian', 'church'],
]);
const CUISINE_PATTERNS = {
  seafood: /fish|seafood/,
  grill: /kebab|grill|barbecue|steak/,
  meze: /meze|meyhane/,
};

const TAG_RULES = Object.entries(TAGS_BY_TYPE).flatMap(([category, tagsBySubcategory]) =>
  Object.entries(tagsBySubcategory).flatMap(([subcategory, tags]) =>
    tags.map((tag) => {
      const [key, value] = tag.split('=');
      return { key, value, type: { category, subcategory } };
    }),
  ),
);

/** Returns `{ category, subcategory }` for a feature's tags, or undefined if it is no listing. */
export function classifyOsmTags(tags) {
  if (tags.amenity === 'place_of_worship' && SUBCATEGORIES_BY_RELIGION.has(tags.religion)) {
    return { category: 'entertainment', subcategory: SUBCATEGORIES_BY_RELIGION.get(tags.religion) };
  }
  const type = TAG_RULES.find(({ key, value }) => tags[key] === value)?.type;
  if (type?.category === 'restaurant' && type.subcategory === 'other') {
    const subcategory = Object.keys(CUISINE_PATTERNS).find((name) =>
      CUISINE_PATTERNS[name].test(tags.cuisine),
    );
    return { ...type, subcategory: subcategory ?? 'other' };
  }
  if (!type && tags.shop && !['no', 'vacant'].includes(tags.shop)) {
    return { category: 'shop', subcategory: 'other' };
  }
  return type;
}
