GalleryPhotoInput:
  type: object
  additionalProperties: false
  required: [mediaId]
  properties:
    mediaId: { $ref: 'media.yaml#/MediaId' }
    caption: { type: string, maxLength: 200 }
    listingId: { $ref: 'common.yaml#/Id' }
    city: { $ref: 'places.yaml#/City' }

GalleryPhoto:
  type: object
  additionalProperties: false
  required:
    [
      id,
      userId,
      author,
      url,
      thumbUrl,
      caption,
      city,
      listingId,
      listingName,
      status,
      rejectReason,
      createdAt,
    ]
  properties:
    id: { $ref: 'common.yaml#/Id' }
    userId: { $ref: 'common.yaml#/Id' }
    author: { $ref: 'accounts.yaml#/Author' }
    url: { type: string }
    thumbUrl: { type: string }
    caption: { type: string }
    city: { $ref: 'places.yaml#/City' }
    listingId: { anyOf: [{ $ref: 'common.yaml#/Id' }, { $ref: 'common.yaml#/Null' }] }
    listingName: { type: string, nullable: true }
    status: { type: string, enum: [pending, approved, rejected] }
    rejectReason: { type: string, nullable: true }
    createdAt: { type: string, format: date-time }

GalleryPhotoPage:
  type: object
  additionalProperties: false
  required: [items, nextCursor]
  properties:
    items: { type: array, items: { $ref: '#/GalleryPhoto' } }
    nextCursor: { type: string, nullable: true }
