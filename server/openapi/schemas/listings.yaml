Category:
  {
    type: string,
    enum:
      [restaurant, shop, entertainment, hotel, housing, hospital, pharmacy, state, taxi, rental],
  }

Subcategory:
  {
    type: string,
    enum:
      [
        cafe,
        grill,
        seafood,
        meze,
        home_cooking,
        fast_food,
        bakery,
        bar,
        other,
        bazaar,
        mall,
        market,
        water_delivery,
        gas_delivery,
        clothing,
        electronics,
        gifts,
        books,
        home_goods,
        beauty,
        museum,
        mosque,
        palace,
        ancient_site,
        monument,
        castle,
        church,
        historic_quarter,
        park,
        nature,
        beach,
        hamam,
        gallery,
        theatre,
        nightlife,
        sports,
        boutique,
        resort,
        guesthouse,
        hostel,
        apartment,
        villa,
        room,
        public_hospital,
        private_hospital,
        clinic,
        dentist,
        migration_directorate,
        governorate,
        municipality,
        police,
        post_office,
        tax_office,
        notary,
        consulate,
        car_rental,
        scooter_rental,
        bicycle_rental,
        boat_rental,
      ],
  }

PriceLevel: { type: integer, minimum: 1, maximum: 4 }

TimeOfDay: { type: string, pattern: '^([01][0-9]|2[0-3]):[0-5][0-9]$' }

OpeningHours:
  type: object
  additionalProperties: false
  required: [day, open, close]
  properties:
    day:
      {
        type: integer,
        minimum: 0,
        maximum: 6,
        description: '0 is Sunday. If close is not after open, it is on the next day.',
      }
    open: { $ref: '#/TimeOfDay' }
    close: { $ref: '#/TimeOfDay' }

ListingSummary:
  type: object
  additionalProperties: false
  required:
    [
      id,
      category,
      subcategory,
      name,
      displayName,
      city,
      district,
      lat,
      lng,
      hours,
      priceLevel,
      minPrice,
      isOnDuty,
      thumbUrl,
      artwork,
      ratingAvg,
      ratingCount,
    ]
  properties:
    id: { $ref: 'common.yaml#/Id' }
    category: { $ref: '#/Category' }
    subcategory: { $ref: '#/Subcategory' }
    name: { type: string, description: 'The Turkish name' }
    displayName: { type: string, description: 'The name in the requested language' }
    city: { $ref: 'places.yaml#/City' }
    district: { type: string, nullable: true }
    lat: { $ref: 'common.yaml#/Latitude' }
    lng: { $ref: 'common.yaml#/Longitude' }
    hours:
      {
        type: array,
        items: { $ref: '#/OpeningHours' },
        nullable: true,
        description: 'Null if unknown',
      }
    priceLevel: { type: integer, minimum: 1, maximum: 4, nullable: true }
    minPrice: { type: number, nullable: true, description: 'The cheapest offer per night or day' }
    isOnDuty: { type: boolean }
    thumbUrl: { type: string, nullable: true }
    artwork: { type: string, nullable: true, description: 'The name of an illustration in the app' }
    ratingAvg: { type: number, nullable: true }
    ratingCount: { type: integer }

ListingPage:
  type: object
  additionalProperties: false
  required: [items, nextCursor]
  properties:
    items: { type: array, items: { $ref: '#/ListingSummary' } }
    nextCursor: { type: string, nullable: true }

Listing:
  type: object
  additionalProperties: false
  required:
    [
      id,
      category,
      subcategory,
      name,
      displayName,
      city,
      district,
      lat,
      lng,
      hours,
      priceLevel,
      minPrice,
      isOnDuty,
      thumbUrl,
      artwork,
      ratingAvg,
      ratingCount,
      ownerId,
      status,
      alternativeNames,
      description,
      address,
      phone,
      website,
      photos,
      permitNumber,
      attribution,
      updatedAt,
    ]
  properties:
    id: { $ref: 'common.yaml#/Id' }
    category: { $ref: '#/Category' }
    subcategory: { $ref: '#/Subcategory' }
    name: { type: string, description: 'The Turkish name' }
    displayName: { type: string, description: 'The name in the requested language' }
    city: { $ref: 'places.yaml#/City' }
    district: { type: string, nullable: true }
    lat: { $ref: 'common.yaml#/Latitude' }
    lng: { $ref: 'common.yaml#/Longitude' }
    hours:
      {
        type: array,
        items: { $ref: '#/OpeningHours' },
        nullable: true,
        description: 'Null if unknown',
      }
    priceLevel: { type: integer, minimum: 1, maximum: 4, nullable: true }
    minPrice: { type: number, nullable: true, description: 'The cheapest offer per night or day' }
    isOnDuty: { type: boolean }
    thumbUrl: { type: string, nullable: true }
    artwork: { type: string, nullable: true, description: 'The name of an illustration in the app' }
    ratingAvg: { type: number, nullable: true }
    ratingCount: { type: integer }
    ownerId: { anyOf: [{ $ref: 'common.yaml#/Id' }, { $ref: 'common.yaml#/Null' }] }
    status: { $ref: '#/ListingStatus' }
    alternativeNames: { type: array, items: { type: string } }
    description: { type: string }
    address: { type: string, nullable: true }
    phone: { type: string, nullable: true }
    website: { type: string, nullable: true }
    photos: { type: array, items: { type: string } }
    permitNumber: { type: string, nullable: true }
    attribution: { type: string, nullable: true, description: 'The source of an imported listing' }
    updatedAt: { type: string, format: date-time }

ListingStatus: { type: string, enum: [pending, approved, rejected, hidden] }

MapMarker:
  type: object
  additionalProperties: false
  required: [count, lat, lng]
  properties:
    count: { type: integer }
    lat: { $ref: 'common.yaml#/Latitude' }
    lng: { $ref: 'common.yaml#/Longitude' }
    listingId: { $ref: 'common.yaml#/Id' }
    category: { $ref: '#/Category' }
    minPrice:
      type: number
      description: In a bookable category, the price of the listing's cheapest matching offer

MapMarkerList:
  type: object
  additionalProperties: false
  required: [items, isPartial]
  properties:
    isPartial:
      type: boolean
      description: The viewport is too large to scan, and the markers hold only its leading matches
    items: { type: array, items: { $ref: '#/MapMarker' } }
