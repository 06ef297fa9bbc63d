GalleryPhotoInput:
  type: object
  additionalProperties: false
  required: [mediaId]
  properties:
    mediaId: { $ref: '#/components/schemas/MediaId' }
    caption: { type: string, maxLength: 200 }
    listingId: { $ref: '#/components/schemas/Id' }
    city: { $ref: '#/components/schemas/City' }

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
    id: { $ref: '#/components/schemas/Id' }
    userId: { $ref: '#/components/schemas/Id' }
    author: { $ref: '#/components/schemas/Author' }
    url: { type: string }
    thumbUrl: { type: string }
    caption: { type: string }
    city: { $ref: '#/components/schemas/City' }
    listingId:
      { anyOf: [{ $ref: '#/components/schemas/Id' }, { $ref: '#/components/schemas/Null' }] }
    listingName: { type: string, nullable: true }
    status: { type: string, enum: [pending, approved, rejected] }
    rejectReason: { type: string, nullable: true }
    createdAt: { type: string, format: date-time }

GalleryPhotoPage:
  type: object
  additionalProperties: false
  required: [items, nextCursor]
  properties:
    items: { type: array, items: { $ref: '#/components/schemas/GalleryPhoto' } }
    nextCursor: { type: string, nullable: true }
