FavoriteTargetType: { type: string, enum: [listing, event] }

FavoriteKey:
  type: object
  additionalProperties: false
  required: [targetType, targetId]
  properties:
    targetType: { $ref: '#/components/schemas/FavoriteTargetType' }
    targetId: { $ref: '#/components/schemas/Id' }

FavoriteKeyList:
  type: object
  additionalProperties: false
  required: [items]
  properties:
    items: { type: array, items: { $ref: '#/components/schemas/FavoriteKey' } }

FavoriteListing:
  type: object
  additionalProperties: false
  required: [id, hasUpdate, listing]
  properties:
    id: { $ref: '#/components/schemas/Id' }
    hasUpdate: { type: boolean }
    listing: { $ref: '#/components/schemas/ListingSummary' }

FavoriteListingPage:
  type: object
  additionalProperties: false
  required: [items, nextCursor]
  properties:
    items: { type: array, items: { $ref: '#/components/schemas/FavoriteListing' } }
    nextCursor: { type: string, nullable: true }
