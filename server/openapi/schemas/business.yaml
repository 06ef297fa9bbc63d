ListingInput:
  type: object
  additionalProperties: false
  required: [category, name, city, lat, lng]
  properties:
    category: { $ref: 'listings.yaml#/Category' }
    subcategory: { $ref: 'listings.yaml#/Subcategory' }
    name: { type: string, minLength: 2, maxLength: 160 }
    nameEn: { type: string, maxLength: 160 }
    nameRu: { type: string, maxLength: 160 }
    alternativeNames:
      { type: array, maxItems: 20, items: { type: string, minLength: 1, maxLength: 160 } }
    description: { type: string, maxLength: 2000 }
    descriptionTr: { type: string, maxLength: 2000 }
    descriptionRu: { type: string, maxLength: 2000 }
    city: { $ref: 'places.yaml#/City' }
    district: { type: string, maxLength: 60, nullable: true }
    address: { type: string, maxLength: 300, description: 'Required from an owner' }
    lat: { $ref: 'common.yaml#/Latitude' }
    lng: { $ref: 'common.yaml#/Longitude' }
    phone: { type: string, maxLength: 30, description: 'Required from an owner' }
    website: { type: string, maxLength: 300 }
    hours: { type: array, maxItems: 28, items: { $ref: 'listings.yaml#/OpeningHours' } }
    priceLevel: { type: integer, minimum: 1, maximum: 4, nullable: true }
    photoIds:
      { type: array, maxItems: 10, uniqueItems: true, items: { $ref: 'media.yaml#/MediaId' } }
    permitNumber: { type: string, maxLength: 40, description: 'Required from an owner of housing' }

ListingDetails:
  type: object
  additionalProperties: false
  required:
    [
      category,
      subcategory,
      name,
      nameEn,
      nameRu,
      alternativeNames,
      description,
      descriptionTr,
      descriptionRu,
      city,
      district,
      address,
      lat,
      lng,
      phone,
      website,
      hours,
      priceLevel,
      photos,
      permitNumber,
    ]
  properties:
    category: { $ref: 'listings.yaml#/Category' }
    subcategory: { $ref: 'listings.yaml#/Subcategory' }
    name: { type: string }
    nameEn: { type: string, nullable: true }
    nameRu: { type: string, nullable: true }
    alternativeNames: { type: array, items: { type: string } }
    description: { type: string }
    descriptionTr: { type: string, nullable: true }
    descriptionRu: { type: string, nullable: true }
    city: { $ref: 'places.yaml#/City' }
    district: { type: string, nullable: true }
    address: { type: string, nullable: true }
    lat: { $ref: 'common.yaml#/Latitude' }
    lng: { $ref: 'common.yaml#/Longitude' }
    phone: { type: string, nullable: true }
    website: { type: string, nullable: true }
    hours: { type: array, items: { $ref: 'listings.yaml#/OpeningHours' } }
    priceLevel: { type: integer, nullable: true }
    photos: { type: array, items: { $ref: 'media.yaml#/Photo' } }
    permitNumber: { type: string, nullable: true }

OwnedListing:
  type: object
  additionalProperties: false
  required: [id, status, rejectReason, isPublished, isHidden, isOnDuty, requestCount, details]
  properties:
    id: { $ref: 'common.yaml#/Id' }
    status: { $ref: 'listings.yaml#/ListingStatus' }
    rejectReason: { type: string, nullable: true }
    isPublished:
      {
        type: boolean,
        description: 'Whether an approved version exists, whatever the status of the latest edit',
      }
    isHidden: { type: boolean }
    isOnDuty: { type: boolean }
    requestCount: { type: integer, description: 'Unanswered bookings and taxi requests' }
    details: { $ref: '#/ListingDetails' }

OwnedListingPage:
  type: object
  additionalProperties: false
  required: [items, nextCursor]
  properties:
    items: { type: array, items: { $ref: '#/OwnedListing' } }
    nextCursor: { type: string, nullable: true }

ListingAvailability:
  type: object
  additionalProperties: false
  properties:
    isHidden: { type: boolean }
    isOnDuty: { type: boolean }

ListingRevision:
  type: object
  additionalProperties: false
  required: [id, listingId, owner, details, previousDetails, createdAt]
  properties:
    id: { $ref: 'common.yaml#/Id' }
    listingId: { $ref: 'common.yaml#/Id' }
    owner: { $ref: 'accounts.yaml#/Author' }
    details: { $ref: '#/ListingDetails' }
    previousDetails: { anyOf: [{ $ref: '#/ListingDetails' }, { $ref: 'common.yaml#/Null' }] }
    createdAt: { type: string, format: date-time }

ListingRevisionPage:
  type: object
  additionalProperties: false
  required: [items, nextCursor]
  properties:
    items: { type: array, items: { $ref: '#/ListingRevision' } }
    nextCursor: { type: string, nullable: true }

ClaimInput:
  type: object
  additionalProperties: false
  required: [phone, evidence]
  properties:
    phone: { type: string, minLength: 1, maxLength: 30 }
    evidence: { type: string, minLength: 10, maxLength: 500 }
    permitNumber: { type: string, maxLength: 40, description: 'Required for housing' }

Claim:
  type: object
  additionalProperties: false
  required:
    [
      id,
      listing,
      listingPhone,
      claimant,
      phone,
      evidence,
      permitNumber,
      status,
      rejectReason,
      createdAt,
    ]
  properties:
    id: { $ref: 'common.yaml#/Id' }
    listing: { $ref: 'listings.yaml#/ListingSummary' }
    listingPhone: { type: string, nullable: true }
    claimant: { $ref: 'accounts.yaml#/Author' }
    phone: { type: string }
    evidence: { type: string }
    permitNumber: { type: string, nullable: true }
    status: { type: string, enum: [pending, rejected] }
    rejectReason: { type: string, nullable: true }
    createdAt: { type: string, format: date-time }

ClaimPage:
  type: object
  additionalProperties: false
  required: [items, nextCursor]
  properties:
    items: { type: array, items: { $ref: '#/Claim' } }
    nextCursor: { type: string, nullable: true }

OfferInput:
  type: object
  additionalProperties: false
  required: [name, capacity, quantity, price]
  properties:
    name: { type: string, minLength: 2, maxLength: 80 }
    photoId: { $ref: 'media.yaml#/MediaId' }
    capacity: { type: integer, minimum: 1, maximum: 10 }
    quantity: { type: integer, minimum: 1, maximum: 500 }
    price: { type: number, minimum: 1, maximum: 10000000, description: 'Per night or day' }

Offer:
  type: object
  additionalProperties: false
  required: [id, name, photo, capacity, quantity, price, isAvailable]
  properties:
    id: { $ref: 'common.yaml#/Id' }
    name: { type: string }
    photo: { anyOf: [{ $ref: 'media.yaml#/Photo' }, { $ref: 'common.yaml#/Null' }] }
    capacity: { type: integer }
    quantity: { type: integer }
    price: { type: number }
    isAvailable:
      { type: boolean, description: 'True unless the requested dates are blocked or fully booked' }

OfferList:
  type: object
  additionalProperties: false
  required: [items]
  properties:
    items: { type: array, items: { $ref: '#/Offer' } }

OfferCalendar:
  type: object
  additionalProperties: false
  required: [offerName, blockedDates, bookedDates]
  properties:
    offerName: { type: string }
    blockedDates: { type: array, items: { $ref: 'bookings.yaml#/BookingDate' } }
    bookedDates: { type: array, items: { $ref: 'bookings.yaml#/BookingDate' } }

BlockedDatesInput:
  type: object
  additionalProperties: false
  required: [blockedDates]
  properties:
    blockedDates: { type: array, maxItems: 1000, items: { $ref: 'bookings.yaml#/BookingDate' } }
