Banner:
  type: object
  additionalProperties: false
  required: [id, title, photo, listingId, url]
  properties:
    id: { $ref: 'common.yaml#/Id' }
    title: { type: string }
    photo: { $ref: 'media.yaml#/Photo' }
    listingId: { anyOf: [{ $ref: 'common.yaml#/Id' }, { $ref: 'common.yaml#/Null' }] }
    url: { type: string, nullable: true }

BannerList:
  type: object
  additionalProperties: false
  required: [items]
  properties:
    items: { type: array, items: { $ref: '#/Banner' } }

BannerCampaign:
  type: object
  additionalProperties: false
  required: [id, title, photo, listingId, url, city, startDate, endDate, viewCount, tapCount]
  properties:
    id: { $ref: 'common.yaml#/Id' }
    title: { type: string }
    photo: { $ref: 'media.yaml#/Photo' }
    listingId: { anyOf: [{ $ref: 'common.yaml#/Id' }, { $ref: 'common.yaml#/Null' }] }
    url: { type: string, nullable: true }
    city: { anyOf: [{ $ref: 'places.yaml#/City' }, { $ref: 'common.yaml#/Null' }] }
    startDate: { type: string, format: date }
    endDate: { type: string, format: date }
    viewCount: { type: integer }
    tapCount: { type: integer }

BannerCampaignPage:
  type: object
  additionalProperties: false
  required: [items, nextCursor]
  properties:
    items: { type: array, items: { $ref: '#/BannerCampaign' } }
    nextCursor: { type: string, nullable: true }

BannerInput:
  type: object
  additionalProperties: false
  required: [title, photoId, startDate, endDate]
  properties:
    title: { type: string, minLength: 3, maxLength: 80 }
    photoId: { $ref: 'media.yaml#/MediaId' }
    listingId: { anyOf: [{ $ref: 'common.yaml#/Id' }, { $ref: 'common.yaml#/Null' }] }
    url: { type: string, maxLength: 500, nullable: true }
    city: { anyOf: [{ $ref: 'places.yaml#/City' }, { $ref: 'common.yaml#/Null' }] }
    startDate: { $ref: 'events.yaml#/CalendarDate' }
    endDate: { $ref: 'events.yaml#/CalendarDate' }
