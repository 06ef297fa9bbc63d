TaxiOperator:
  type: object
  additionalProperties: false
  required: [listing, phone]
  properties:
    listing: { $ref: 'listings.yaml#/ListingSummary' }
    phone: { type: string, nullable: true }

TaxiOperatorList:
  type: object
  additionalProperties: false
  required: [items]
  properties:
    items: { type: array, items: { $ref: '#/TaxiOperator' } }

TaxiRequestInput:
  type: object
  additionalProperties: false
  required: [operatorListingId, pickup, dropoff]
  properties:
    operatorListingId: { $ref: 'common.yaml#/Id' }
    pickup: { $ref: 'bookings.yaml#/TripPoint' }
    dropoff: { $ref: 'bookings.yaml#/TripPoint' }
    when: { type: string, format: date-time, description: 'Omitted for a taxi now' }
    clientKey: { $ref: 'common.yaml#/ClientKey' }

TaxiAcceptance:
  type: object
  additionalProperties: false
  required: [plate]
  properties:
    plate: { type: string, minLength: 5, maxLength: 12 }
    arrivalMinutes:
      {
        type: integer,
        minimum: 1,
        maximum: 120,
        description: 'Required unless the request is scheduled',
      }

TaxiRequest:
  type: object
  additionalProperties: false
  required:
    [
      id,
      operatorListingId,
      listing,
      listingPhone,
      userId,
      member,
      memberContact,
      pickup,
      dropoff,
      when,
      isScheduled,
      status,
      closedBy,
      plate,
      expiresAt,
      acceptedAt,
      estimatedArrivalAt,
      arrivedAt,
      closedAt,
      createdAt,
    ]
  properties:
    id: { $ref: 'common.yaml#/Id' }
    operatorListingId: { $ref: 'common.yaml#/Id' }
    listing: { $ref: 'listings.yaml#/ListingSummary' }
    listingPhone: { type: string, nullable: true }
    userId: { anyOf: [{ $ref: 'common.yaml#/Id' }, { $ref: 'common.yaml#/Null' }] }
    member: { anyOf: [{ $ref: 'accounts.yaml#/Author' }, { $ref: 'common.yaml#/Null' }] }
    memberContact:
      { anyOf: [{ $ref: 'bookings.yaml#/MemberContact' }, { $ref: 'common.yaml#/Null' }] }
    pickup: { anyOf: [{ $ref: 'bookings.yaml#/TripPoint' }, { $ref: 'common.yaml#/Null' }] }
    dropoff: { anyOf: [{ $ref: 'bookings.yaml#/TripPoint' }, { $ref: 'common.yaml#/Null' }] }
    when: { type: string, format: date-time }
    isScheduled: { type: boolean }
    status: { type: string, enum: [sent, accepted, declined, arrived, done, cancelled, expired] }
    closedBy: { type: string, enum: [member, owner, system, null], nullable: true }
    plate: { type: string, nullable: true }
    expiresAt: { type: string, format: date-time }
    acceptedAt: { type: string, format: date-time, nullable: true }
    estimatedArrivalAt: { type: string, format: date-time, nullable: true }
    arrivedAt: { type: string, format: date-time, nullable: true }
    closedAt: { type: string, format: date-time, nullable: true }
    createdAt: { type: string, format: date-time }

TaxiRequestPage:
  type: object
  additionalProperties: false
  required: [items, nextCursor]
  properties:
    items: { type: array, items: { $ref: '#/TaxiRequest' } }
    nextCursor: { type: string, nullable: true }
