ArticleType: { type: string, enum: [guide, relocation, faqTourist, faqResident, news] }

ArticleAudience: { type: string, enum: [tourist, resident, relocation] }

ArticleTopic:
  {
    type: string,
    enum:
      [
        planning,
        sights,
        entry,
        residence,
        home,
        utilities,
        documents,
        work,
        transport,
        money,
        culture,
        health,
        safety,
        app,
      ],
  }

ArticleSummary:
  type: object
  additionalProperties: false
  required:
    [
      id,
      slug,
      language,
      type,
      topic,
      title,
      summary,
      readingMinutes,
      city,
      icon,
      artwork,
      photo,
      publishedAt,
    ]
  properties:
    id: { $ref: 'common.yaml#/Id' }
    slug: { type: string }
    language: { $ref: 'common.yaml#/Language' }
    type: { $ref: '#/ArticleType' }
    topic: { $ref: '#/ArticleTopic' }
    title: { type: string }
    summary: { type: string }
    readingMinutes: { type: integer }
    city: { anyOf: [{ $ref: 'places.yaml#/City' }, { $ref: 'common.yaml#/Null' }] }
    icon: { type: string, nullable: true }
    artwork: { type: string, nullable: true }
    photo: { anyOf: [{ $ref: 'media.yaml#/Photo' }, { $ref: 'common.yaml#/Null' }] }
    publishedAt: { type: string, format: date-time }

ArticlePage:
  type: object
  additionalProperties: false
  required: [items, nextCursor]
  properties:
    items: { type: array, items: { $ref: '#/ArticleSummary' } }
    nextCursor: { type: string, nullable: true }

Article:
  type: object
  additionalProperties: false
  required:
    [
      id,
      slug,
      language,
      type,
      topic,
      title,
      summary,
      readingMinutes,
      city,
      icon,
      artwork,
      photo,
      publishedAt,
      body,
      tags,
      linkedListingIds,
      linkedListings,
      updatedAt,
    ]
  properties:
    id: { $ref: 'common.yaml#/Id' }
    slug: { type: string }
    language: { $ref: 'common.yaml#/Language' }
    type: { $ref: '#/ArticleType' }
    topic: { $ref: '#/ArticleTopic' }
    title: { type: string }
    summary: { type: string }
    readingMinutes: { type: integer }
    city: { anyOf: [{ $ref: 'places.yaml#/City' }, { $ref: 'common.yaml#/Null' }] }
    icon: { type: string, nullable: true }
    artwork: { type: string, nullable: true }
    photo: { anyOf: [{ $ref: 'media.yaml#/Photo' }, { $ref: 'common.yaml#/Null' }] }
    publishedAt: { type: string, format: date-time }
    body: { type: string, description: 'Markdown' }
    tags: { type: array, items: { type: string } }
    linkedListingIds: { type: array, items: { $ref: 'common.yaml#/Id' } }
    linkedListings: { type: array, items: { $ref: 'listings.yaml#/ListingSummary' } }
    updatedAt: { type: string, format: date-time }

ArticleInput:
  type: object
  additionalProperties: false
  required: [language, type, topic, title, summary, body]
  properties:
    slug:
      {
        type: string,
        maxLength: 80,
        pattern: '^[a-z][a-z0-9-]*$',
        description: 'Shared by the translations of an article',
      }
    language: { $ref: 'common.yaml#/Language' }
    type: { $ref: '#/ArticleType' }
    topic: { $ref: '#/ArticleTopic' }
    title: { type: string, minLength: 5, maxLength: 140 }
    summary: { type: string, minLength: 10, maxLength: 400 }
    body: { type: string, minLength: 20, maxLength: 20000 }
    tags: { type: array, maxItems: 30, items: { type: string, minLength: 1, maxLength: 40 } }
    linkedListingIds: { type: array, maxItems: 20, items: { $ref: 'common.yaml#/Id' } }
    city: { anyOf: [{ $ref: 'places.yaml#/City' }, { $ref: 'common.yaml#/Null' }] }
    photoId: { anyOf: [{ $ref: 'media.yaml#/MediaId' }, { $ref: 'common.yaml#/Null' }] }

CityPack:
  type: object
  additionalProperties: false
  required: [articles, listings]
  properties:
    articles: { type: array, items: { $ref: '#/Article' } }
    listings: { type: array, items: { $ref: 'listings.yaml#/Listing' } }
