PostAudience: { type: string, enum: [friends, everyone] }

PostInput:
  type: object
  additionalProperties: false
  properties:
    text: { type: string, maxLength: 2000 }
    mediaIds: { type: array, maxItems: 10, items: { $ref: '#/components/schemas/MediaId' } }
    audience: { $ref: '#/components/schemas/PostAudience' }
    city: { $ref: '#/components/schemas/City' }
    clientKey: { $ref: '#/components/schemas/ClientKey' }

Post:
  type: object
  additionalProperties: false
  required:
    [id, userId, author, text, media, audience, city, likeCount, commentCount, isLiked, createdAt]
  properties:
    id: { $ref: '#/components/schemas/Id' }
    userId: { $ref: '#/components/schemas/Id' }
    author: { $ref: '#/components/schemas/Author' }
    text: { type: string }
    media: { type: array, items: { $ref: '#/components/schemas/Media' } }
    audience: { $ref: '#/components/schemas/PostAudience' }
    city: { anyOf: [{ $ref: '#/components/schemas/City' }, { $ref: '#/components/schemas/Null' }] }
    likeCount: { type: integer }
    commentCount: { type: integer }
    isLiked: { type: boolean }
    createdAt: { type: string, format: date-time }

PostPage:
  type: object
  additionalProperties: false
  required: [items, nextCursor]
  properties:
    items: { type: array, items: { $ref: '#/components/schemas/Post' } }
    nextCursor: { type: string, nullable: true }

CommentInput:
  type: object
  additionalProperties: false
  required: [text]
  properties:
    text: { type: string, minLength: 1, maxLength: 500 }

Comment:
  type: object
  additionalProperties: false
  required: [id, postId, userId, author, text, createdAt]
  properties:
    id: { $ref: '#/components/schemas/Id' }
    postId: { $ref: '#/components/schemas/Id' }
    userId: { $ref: '#/components/schemas/Id' }
    author: { $ref: '#/components/schemas/Author' }
    text: { type: string }
    createdAt: { type: string, format: date-time }

CommentPage:
  type: object
  additionalProperties: false
  required: [items, nextCursor]
  properties:
    items: { type: array, items: { $ref: '#/components/schemas/Comment' } }
    nextCursor: { type: string, nullable: true }
