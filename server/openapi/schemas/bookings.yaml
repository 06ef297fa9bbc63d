BookingDate: { type: string, format: date, pattern: '^2[0-9]{3}-' }

RequestPeriod: { type: string, enum: [current, past] }

TripPoint:
  type: object
  additionalProperties: false
  required: [lat, lng, text]
  properties:
    lat: { $ref: 'common.yaml#/Latitude' }
    lng: { $ref: 'common.yaml#/Longitude' }
    text: { type: string, minLength: 1, maxLength: 300 }

MemberContact:
  type: object
  additionalProperties: false
  required: [phone, email]
  properties:
    phone: { type: string, nullable: true }
    email: { type: string, nullable: true }

BookingInput:
  type: object
  additionalProperties: false
  required: [listingId, from, to, guests]
  properties:
    listingId: { $ref: 'common.yaml#/Id' }
    offerId: { $ref: 'common.yaml#/Id' }
    from: { $ref: '#/BookingDate' }
    to: { $ref: '#/BookingDate' }
    guests: { type: integer, minimum: 1, maximum: 10 }
    note: { type: string, maxLength: 500 }
    pickup: { $ref: '#/TripPoint' }
    clientKey: { $ref: 'common.yaml#/ClientKey' }

BookingCancellation:
  type: object
  additionalProperties: false
  properties:
    reason: { type: string, minLength: 3, maxLength: 500, description: 'Required from the owner' }

Booking:
  type: object
  additionalProperties: false
  required:
    [
      id,
      kind,
      listingId,
      listing,
      listingAddress,
      listingPhone,
      userId,
      member,
      memberContact,
      offerName,
      unitPrice,
      total,
      from,
      to,
      guests,
      note,
      pickup,
      status,
      closedBy,
      reason,
      expiresAt,
      confirmedAt,
      closedAt,
      createdAt,
    ]
  properties:
    id: { $ref: 'common.yaml#/Id' }
    kind: { type: string, enum: [hotel, housing, rental] }
    listingId: { $ref: 'common.yaml#/Id' }
    listing: { $ref: 'listings.yaml#/ListingSummary' }
    listingAddress: { type: string, nullable: true }
    listingPhone: { type: string, nullable: true }
    userId: { anyOf: [{ $ref: 'common.yaml#/Id' }, { $ref: 'common.yaml#/Null' }] }
    member: { anyOf: [{ $ref: 'accounts.yaml#/Author' }, { $ref: 'common.yaml#/Null' }] }
    memberContact: { anyOf: [{ $ref: '#/MemberContact' }, { $ref: 'common.yaml#/Null' }] }
    offerName: { type: string, nullable: true }
    unitPrice: { type: number, nullable: true }
    total: { type: number, nullable: true, description: 'Null if the listing had no offers' }
    from: { $ref: '#/BookingDate' }
    to: { $ref: '#/BookingDate' }
    guests: { type: integer }
    note: { type: string }
    pickup: { anyOf: [{ $ref: '#/TripPoint' }, { $ref: 'common.yaml#/Null' }] }
    status: { type: string, enum: [requested, confirmed, declined, cancelled, completed] }
    closedBy: { type: string, enum: [member, owner, system, null], nullable: true }
    reason: { type: string, nullable: true }
    expiresAt: { type: string, format: date-time }
    confirmedAt: { type: string, format: date-time, nullable: true }
    closedAt: { type: string, format: date-time, nullable: true }
    createdAt: { type: string, format: date-time }

BookingPage:
  type: object
  additionalProperties: false
  required: [items, nextCursor]
  properties:
    items: { type: array, items: { $ref: '#/Booking' } }
    nextCursor: { type: string, nullable: true }
