MeetPurpose: { type: string, enum: [friends, dating] }

MeetGender: { type: string, enum: [woman, man, other] }

MeetPreferredGender: { type: string, enum: [woman, man, any] }

MeetProfileInput:
  type: object
  additionalProperties: false
  required:
    [
      displayName,
      age,
      gender,
      city,
      purpose,
      interests,
      photoId,
      preferredGender,
      minAge,
      maxAge,
      visible,
    ]
  properties:
    displayName: { type: string, minLength: 1, maxLength: 30 }
    age: { type: integer, minimum: 18, maximum: 99 }
    gender: { $ref: '#/MeetGender' }
    city: { $ref: 'places.yaml#/City' }
    purpose: { $ref: '#/MeetPurpose' }
    interests:
      {
        type: array,
        maxItems: 5,
        uniqueItems: true,
        items:
          {
            type: string,
            enum:
              [
                coffee,
                food,
                languages,
                hiking,
                sea,
                travel,
                history,
                art,
                music,
                cinema,
                books,
                photography,
                sports,
                yoga,
                dancing,
                games,
                technology,
                pets,
              ],
          },
      }
    photoId: { $ref: 'media.yaml#/MediaId' }
    preferredGender: { $ref: '#/MeetPreferredGender' }
    minAge: { type: integer, minimum: 18, maximum: 99 }
    maxAge: { type: integer, minimum: 18, maximum: 99 }
    visible: { type: boolean }
    hasConsented:
      { type: boolean, description: 'Must have been true once before the profile can be visible' }

MeetProfile:
  type: object
  additionalProperties: false
  required:
    [
      id,
      displayName,
      age,
      city,
      purpose,
      interests,
      photo,
      gender,
      preferredGender,
      minAge,
      maxAge,
      visible,
      hasConsented,
    ]
  properties:
    id: { $ref: 'common.yaml#/Id' }
    displayName: { type: string }
    age: { type: integer }
    city: { $ref: 'places.yaml#/City' }
    purpose: { $ref: '#/MeetPurpose' }
    interests: { type: array, items: { type: string } }
    photo: { $ref: 'media.yaml#/Photo' }
    gender: { $ref: '#/MeetGender' }
    preferredGender: { $ref: '#/MeetPreferredGender' }
    minAge: { type: integer }
    maxAge: { type: integer }
    visible: { type: boolean }
    hasConsented: { type: boolean }

MeetProfileResult:
  type: object
  additionalProperties: false
  required: [profile]
  properties:
    profile: { anyOf: [{ $ref: '#/MeetProfile' }, { $ref: 'common.yaml#/Null' }] }

MeetCard:
  type: object
  additionalProperties: false
  required: [id, displayName, age, city, purpose, interests, photo]
  properties:
    id: { $ref: 'common.yaml#/Id' }
    displayName: { type: string }
    age: { type: integer }
    city: { $ref: 'places.yaml#/City' }
    purpose: { $ref: '#/MeetPurpose' }
    interests: { type: array, items: { type: string } }
    photo: { $ref: 'media.yaml#/Photo' }

MeetCardPage:
  type: object
  additionalProperties: false
  required: [items, nextCursor]
  properties:
    items: { type: array, items: { $ref: '#/MeetCard' } }
    nextCursor: { type: string, nullable: true }

SwipeInput:
  type: object
  additionalProperties: false
  required: [profileId, isLike]
  properties:
    profileId: { $ref: 'common.yaml#/Id' }
    isLike: { type: boolean }

SwipeResult:
  type: object
  additionalProperties: false
  required: [conversationId]
  properties:
    conversationId: { type: string, nullable: true, description: 'Set if the like is mutual' }

Match:
  type: object
  additionalProperties: false
  required: [conversationId, profile, createdAt]
  properties:
    conversationId: { $ref: 'common.yaml#/Id' }
    profile: { $ref: '#/MeetCard' }
    createdAt: { type: string, format: date-time }

MatchPage:
  type: object
  additionalProperties: false
  required: [items, nextCursor]
  properties:
    items: { type: array, items: { $ref: '#/Match' } }
    nextCursor: { type: string, nullable: true }
