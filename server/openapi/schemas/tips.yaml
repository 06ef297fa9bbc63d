TipInput:
  type: object
  additionalProperties: false
  required: [text]
  properties:
    text: { type: string, minLength: 10, maxLength: 500 }
    listingId: { $ref: 'common.yaml#/Id' }
    city: { $ref: 'places.yaml#/City' }
    rating: { type: integer, minimum: 1, maximum: 5 }

Tip:
  type: object
  additionalProperties: false
  required:
    [id, userId, author, text, rating, isFromBooking, listingId, listingName, city, createdAt]
  properties:
    id: { $ref: 'common.yaml#/Id' }
    userId: { $ref: 'common.yaml#/Id' }
    author: { $ref: 'accounts.yaml#/Author' }
    text: { type: string }
    rating: { type: integer, nullable: true }
    isFromBooking: { type: boolean }
    listingId: { anyOf: [{ $ref: 'common.yaml#/Id' }, { $ref: 'common.yaml#/Null' }] }
    listingName: { type: string, nullable: true }
    city: { anyOf: [{ $ref: 'places.yaml#/City' }, { $ref: 'common.yaml#/Null' }] }
    createdAt: { type: string, format: date-time }

TipPage:
  type: object
  additionalProperties: false
  required: [items, nextCursor]
  properties:
    items: { type: array, items: { $ref: '#/Tip' } }
    nextCursor: { type: string, nullable: true }
