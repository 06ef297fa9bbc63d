Friendship:
  {
    type: string,
    enum: [none, requested, received, accepted],
    description: 'As the signed-in member sees it',
  }

Member:
  type: object
  additionalProperties: false
  required: [id, displayName, avatar, city, friendship, isFollowing]
  properties:
    id: { $ref: 'common.yaml#/Id' }
    displayName: { type: string }
    avatar: { anyOf: [{ $ref: 'media.yaml#/Photo' }, { $ref: 'common.yaml#/Null' }] }
    city: { $ref: 'places.yaml#/City' }
    friendship: { $ref: '#/Friendship' }
    isFollowing: { type: boolean }

MemberPage:
  type: object
  additionalProperties: false
  required: [items, nextCursor]
  properties:
    items: { type: array, items: { $ref: '#/Member' } }
    nextCursor: { type: string, nullable: true }

MemberProfile:
  type: object
  additionalProperties: false
  required:
    [
      id,
      displayName,
      avatar,
      city,
      friendship,
      isFollowing,
      friendCount,
      followerCount,
      tipCount,
      createdAt,
    ]
  properties:
    id: { $ref: 'common.yaml#/Id' }
    displayName: { type: string }
    avatar: { anyOf: [{ $ref: 'media.yaml#/Photo' }, { $ref: 'common.yaml#/Null' }] }
    city: { $ref: 'places.yaml#/City' }
    friendship: { $ref: '#/Friendship' }
    isFollowing: { type: boolean }
    friendCount: { type: integer }
    followerCount: { type: integer }
    tipCount: { type: integer }
    createdAt: { type: string, format: date-time }

Block:
  type: object
  additionalProperties: false
  required: [id, displayName, avatar, isFromMeet, createdAt]
  properties:
    id: { $ref: 'common.yaml#/Id' }
    displayName: { type: string }
    avatar: { anyOf: [{ $ref: 'media.yaml#/Photo' }, { $ref: 'common.yaml#/Null' }] }
    isFromMeet: { type: boolean }
    createdAt: { type: string, format: date-time }

BlockPage:
  type: object
  additionalProperties: false
  required: [items, nextCursor]
  properties:
    items: { type: array, items: { $ref: '#/Block' } }
    nextCursor: { type: string, nullable: true }
