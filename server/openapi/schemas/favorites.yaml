FavoriteTargetType: { type: string, enum: [listing, event] }

FavoriteKey:
  type: object
  additionalProperties: false
  required: [targetType, targetId]
  properties:
    targetType: { $ref: '#/FavoriteTargetType' }
    targetId: { $ref: 'common.yaml#/Id' }

FavoriteKeyList:
  type: object
  additionalProperties: false
  required: [items]
  properties:
    items: { type: array, items: { $ref: '#/FavoriteKey' } }

FavoriteListing:
  type: object
  additionalProperties: false
  required: [id, hasUpdate, listing]
  properties:
    id: { $ref: 'common.yaml#/Id' }
    hasUpdate: { type: boolean }
    listing: { $ref: 'listings.yaml#/ListingSummary' }

FavoriteListingPage:
  type: object
  additionalProperties: false
  required: [items, nextCursor]
  properties:
    items: { type: array, items: { $ref: '#/FavoriteListing' } }
    nextCursor: { type: string, nullable: true }
