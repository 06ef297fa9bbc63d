Banner:
  type: object
  additionalProperties: false
  required: [id, title, photo, listingId, url]
  properties:
    id: { $ref: '#/components/schemas/Id' }
    title: { type: string }
    photo: { $ref: '#/components/schemas/Photo' }
    listingId:
      { anyOf: [{ $ref: '#/components/schemas/Id' }, { $ref: '#/components/schemas/Null' }] }
    url: { type: string, nullable: true }

BannerList:
  type: object
  additionalProperties: false
  required: [items]
  properties:
    items: { type: array, items: { $ref: '#/components/schemas/Banner' } }

BannerCampaign:
  type: object
  additionalProperties: false
  required: [id, title, photo, listingId, url, city, startDate, endDate, viewCount, tapCount]
  properties:
    id: { $ref: '#/components/schemas/Id' }
    title: { type: string }
    photo: { $ref: '#/components/schemas/Photo' }
    listingId:
      { anyOf: [{ $ref: '#/components/schemas/Id' }, { $ref: '#/components/schemas/Null' }] }
    url: { type: string, nullable: true }
    city: { anyOf: [{ $ref: '#/components/schemas/City' }, { $ref: '#/components/schemas/Null' }] }
    startDate: { type: string, format: date }
    endDate: { type: string, format: date }
    viewCount: { type: integer }
    tapCount: { type: integer }

BannerCampaignPage:
  type: object
  additionalProperties: false
  required: [items, nextCursor]
  properties:
    items: { type: array, items: { $ref: '#/components/schemas/BannerCampaign' } }
    nextCursor: { type: string, nullable: true }

BannerInput:
  type: object
  additionalProperties: false
  required: [title, photoId, startDate, endDate]
  properties:
    title: { type: string, minLength: 3, maxLength: 80 }
    photoId: { $ref: '#/components/schemas/MediaId' }
    listingId:
      { anyOf: [{ $ref: '#/components/schemas/Id' }, { $ref: '#/components/schemas/Null' }] }
    url: { type: string, maxLength: 500, nullable: true }
    city: { anyOf: [{ $ref: '#/components/schemas/City' }, { $ref: '#/components/schemas/Null' }] }
    startDate: { $ref: '#/components/schemas/CalendarDate' }
    endDate: { $ref: '#/components/schemas/CalendarDate' }
