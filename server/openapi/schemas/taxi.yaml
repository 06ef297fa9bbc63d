TaxiOperator:
  type: object
  additionalProperties: false
  required: [listing, phone]
  properties:
    listing: { $ref: '#/components/schemas/ListingSummary' }
    phone: { type: string, nullable: true }

TaxiOperatorList:
  type: object
  additionalProperties: false
  required: [items]
  properties:
    items: { type: array, items: { $ref: '#/components/schemas/TaxiOperator' } }

TaxiRequestInput:
  type: object
  additionalProperties: false
  required: [operatorListingId, pickup, dropoff]
  properties:
    operatorListingId: { $ref: '#/components/schemas/Id' }
    pickup: { $ref: '#/components/schemas/TripPoint' }
    dropoff: { $ref: '#/components/schemas/TripPoint' }
    when: { type: string, format: date-time, description: 'Omitted for a taxi now' }
    clientKey: { $ref: '#/components/schemas/ClientKey' }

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
    id: { $ref: '#/components/schemas/Id' }
    operatorListingId: { $ref: '#/components/schemas/Id' }
    listing: { $ref: '#/components/schemas/ListingSummary' }
    listingPhone: { type: string, nullable: true }
    userId: { anyOf: [{ $ref: '#/components/schemas/Id' }, { $ref: '#/components/schemas/Null' }] }
    member:
      { anyOf: [{ $ref: '#/components/schemas/Author' }, { $ref: '#/components/schemas/Null' }] }
    memberContact:
      {
        anyOf:
          [{ $ref: '#/components/schemas/MemberContact' }, { $ref: '#/components/schemas/Null' }],
      }
    pickup:
      { anyOf: [{ $ref: '#/components/schemas/TripPoint' }, { $ref: '#/components/schemas/Null' }] }
    dropoff:
      { anyOf: [{ $ref: '#/components/schemas/TripPoint' }, { $ref: '#/components/schemas/Null' }] }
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
    items: { type: array, items: { $ref: '#/components/schemas/TaxiRequest' } }
    nextCursor: { type: string, nullable: true }
