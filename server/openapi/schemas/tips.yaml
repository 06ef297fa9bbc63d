TipInput:
  type: object
  additionalProperties: false
  required: [text]
  properties:
    text: { type: string, minLength: 10, maxLength: 500 }
    listingId: { $ref: '#/components/schemas/Id' }
    city: { $ref: '#/components/schemas/City' }
    rating: { type: integer, minimum: 1, maximum: 5 }

Tip:
  type: object
  additionalProperties: false
  required:
    [id, userId, author, text, rating, isFromBooking, listingId, listingName, city, createdAt]
  properties:
    id: { $ref: '#/components/schemas/Id' }
    userId: { $ref: '#/components/schemas/Id' }
    author: { $ref: '#/components/schemas/Author' }
    text: { type: string }
    rating: { type: integer, nullable: true }
    isFromBooking: { type: boolean }
    listingId:
      { anyOf: [{ $ref: '#/components/schemas/Id' }, { $ref: '#/components/schemas/Null' }] }
    listingName: { type: string, nullable: true }
    city: { anyOf: [{ $ref: '#/components/schemas/City' }, { $ref: '#/components/schemas/Null' }] }
    createdAt: { type: string, format: date-time }

TipPage:
  type: object
  additionalProperties: false
  required: [items, nextCursor]
  properties:
    items: { type: array, items: { $ref: '#/components/schemas/Tip' } }
    nextCursor: { type: string, nullable: true }
