ChannelKind: { type: string, enum: [tv, radio] }

ChannelLanguage: { type: string, enum: [tr, en, ru, ar, ku, mul] }

ChannelGenre:
  {
    type: string,
    enum:
      [
        general,
        news,
        business,
        sports,
        culture,
        documentary,
        kids,
        talk,
        music,
        turkishPop,
        internationalPop,
        rock,
        folk,
        classical,
      ],
  }

Channel:
  type: object
  additionalProperties: false
  required: [id, name, kind, language, genre, streamUrl, pageUrl]
  properties:
    id: { $ref: 'common.yaml#/Id' }
    name: { type: string }
    kind: { $ref: '#/ChannelKind' }
    language: { $ref: '#/ChannelLanguage' }
    genre: { $ref: '#/ChannelGenre' }
    streamUrl: { type: string, nullable: true }
    pageUrl: { type: string, description: 'The official player page or website' }

ChannelPage:
  type: object
  additionalProperties: false
  required: [items, nextCursor]
  properties:
    items: { type: array, items: { $ref: '#/Channel' } }
    nextCursor: { type: string, nullable: true }

ChannelInput:
  type: object
  additionalProperties: false
  required: [name, kind, language, genre, pageUrl]
  properties:
    name: { type: string, minLength: 2, maxLength: 80 }
    kind: { $ref: '#/ChannelKind' }
    language: { $ref: '#/ChannelLanguage' }
    genre: { $ref: '#/ChannelGenre' }
    streamUrl: { type: string, maxLength: 500, nullable: true }
    pageUrl: { type: string, minLength: 4, maxLength: 500 }
