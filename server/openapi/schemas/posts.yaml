PostAudience: { type: string, enum: [friends, everyone] }

PostInput:
  type: object
  additionalProperties: false
  properties:
    text: { type: string, maxLength: 2000 }
    mediaIds: { type: array, maxItems: 10, items: { $ref: 'media.yaml#/MediaId' } }
    audience: { $ref: '#/PostAudience' }
    city: { $ref: 'places.yaml#/City' }
    clientKey: { $ref: 'common.yaml#/ClientKey' }

Post:
  type: object
  additionalProperties: false
  required:
    [id, userId, author, text, media, audience, city, likeCount, commentCount, isLiked, createdAt]
  properties:
    id: { $ref: 'common.yaml#/Id' }
    userId: { $ref: 'common.yaml#/Id' }
    author: { $ref: 'accounts.yaml#/Author' }
    text: { type: string }
    media: { type: array, items: { $ref: 'media.yaml#/Media' } }
    audience: { $ref: '#/PostAudience' }
    city: { anyOf: [{ $ref: 'places.yaml#/City' }, { $ref: 'common.yaml#/Null' }] }
    likeCount: { type: integer }
    commentCount: { type: integer }
    isLiked: { type: boolean }
    createdAt: { type: string, format: date-time }

PostPage:
  type: object
  additionalProperties: false
  required: [items, nextCursor]
  properties:
    items: { type: array, items: { $ref: '#/Post' } }
    nextCursor: { type: string, nullable: true }

CommentInput:
  type: object
  additionalProperties: false
  required: [text]
  properties:
    text: { type: string, minLength: 1, maxLength: 500 }
    clientKey: { $ref: 'common.yaml#/ClientKey' }

Comment:
  type: object
  additionalProperties: false
  required: [id, postId, userId, author, text, createdAt]
  properties:
    id: { $ref: 'common.yaml#/Id' }
    postId: { $ref: 'common.yaml#/Id' }
    userId: { $ref: 'common.yaml#/Id' }
    author: { $ref: 'accounts.yaml#/Author' }
    text: { type: string }
    createdAt: { type: string, format: date-time }

CommentPage:
  type: object
  additionalProperties: false
  required: [items, nextCursor]
  properties:
    items: { type: array, items: { $ref: '#/Comment' } }
    nextCursor: { type: string, nullable: true }
