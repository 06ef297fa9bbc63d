EventKind: { type: string, enum: [festival, concert, exhibition, other] }

EventSummary:
  type: object
  additionalProperties: false
  required: [id, title, kind, city, venueListingId, venueName, thumbUrl, startsAt, endsAt]
  properties:
    id: { $ref: 'common.yaml#/Id' }
    title: { type: string }
    kind: { $ref: '#/EventKind' }
    city: { $ref: 'places.yaml#/City' }
    venueListingId: { anyOf: [{ $ref: 'common.yaml#/Id' }, { $ref: 'common.yaml#/Null' }] }
    venueName: { type: string }
    thumbUrl: { type: string, nullable: true }
    startsAt: { type: string, format: date-time }
    endsAt: { type: string, format: date-time }

EventPage:
  type: object
  additionalProperties: false
  required: [items, nextCursor]
  properties:
    items: { type: array, items: { $ref: '#/EventSummary' } }
    nextCursor: { type: string, nullable: true }

Event:
  type: object
  additionalProperties: false
  required:
    [
      id,
      title,
      kind,
      city,
      venueListingId,
      venueName,
      thumbUrl,
      startsAt,
      endsAt,
      description,
      locationName,
      photo,
      venue,
      updatedAt,
    ]
  properties:
    id: { $ref: 'common.yaml#/Id' }
    title: { type: string }
    kind: { $ref: '#/EventKind' }
    city: { $ref: 'places.yaml#/City' }
    venueListingId: { anyOf: [{ $ref: 'common.yaml#/Id' }, { $ref: 'common.yaml#/Null' }] }
    venueName: { type: string }
    thumbUrl: { type: string, nullable: true }
    startsAt: { type: string, format: date-time }
    endsAt: { type: string, format: date-time }
    description: { type: string }
    locationName: { type: string }
    photo: { anyOf: [{ $ref: 'media.yaml#/Photo' }, { $ref: 'common.yaml#/Null' }] }
    venue: { anyOf: [{ $ref: 'listings.yaml#/ListingSummary' }, { $ref: 'common.yaml#/Null' }] }
    updatedAt: { type: string, format: date-time }

CalendarDate: { type: string, format: date, pattern: '^2' }

EventDateList:
  type: object
  additionalProperties: false
  required: [items]
  properties:
    items: { type: array, items: { $ref: '#/CalendarDate' } }

EventInput:
  type: object
  additionalProperties: false
  required: [title, kind, city, description, startsAt, endsAt]
  properties:
    title: { type: string, minLength: 3, maxLength: 120 }
    kind: { $ref: '#/EventKind' }
    city: { $ref: 'places.yaml#/City' }
    venueListingId: { anyOf: [{ $ref: 'common.yaml#/Id' }, { $ref: 'common.yaml#/Null' }] }
    locationName:
      { type: string, maxLength: 160, description: 'Shown when there is no venue listing' }
    description: { type: string, minLength: 10, maxLength: 3000 }
    photoId: { anyOf: [{ $ref: 'media.yaml#/MediaId' }, { $ref: 'common.yaml#/Null' }] }
    startsAt: { type: string, format: date-time, pattern: '^2' }
    endsAt: { type: string, format: date-time, pattern: '^2' }

FavoriteEvent:
  type: object
  additionalProperties: false
  required: [id, hasUpdate, event]
  properties:
    id: { $ref: 'common.yaml#/Id' }
    hasUpdate: { type: boolean }
    event: { $ref: '#/EventSummary' }

FavoriteEventPage:
  type: object
  additionalProperties: false
  required: [items, nextCursor]
  properties:
    items: { type: array, items: { $ref: '#/FavoriteEvent' } }
    nextCursor: { type: string, nullable: true }
