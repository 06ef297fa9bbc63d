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
    gender: { $ref: '#/components/schemas/MeetGender' }
    city: { $ref: '#/components/schemas/City' }
    purpose: { $ref: '#/components/schemas/MeetPurpose' }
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
    photoId: { $ref: '#/components/schemas/MediaId' }
    preferredGender: { $ref: '#/components/schemas/MeetPreferredGender' }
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
    id: { $ref: '#/components/schemas/Id' }
    displayName: { type: string }
    age: { type: integer }
    city: { $ref: '#/components/schemas/City' }
    purpose: { $ref: '#/components/schemas/MeetPurpose' }
    interests: { type: array, items: { type: string } }
    photo: { $ref: '#/components/schemas/Photo' }
    gender: { $ref: '#/components/schemas/MeetGender' }
    preferredGender: { $ref: '#/components/schemas/MeetPreferredGender' }
    minAge: { type: integer }
    maxAge: { type: integer }
    visible: { type: boolean }
    hasConsented: { type: boolean }

MeetProfileResult:
  type: object
  additionalProperties: false
  required: [profile]
  properties:
    profile:
      {
        anyOf:
          [{ $ref: '#/components/schemas/MeetProfile' }, { $ref: '#/components/schemas/Null' }],
      }

MeetCard:
  type: object
  additionalProperties: false
  required: [id, displayName, age, city, purpose, interests, photo]
  properties:
    id: { $ref: '#/components/schemas/Id' }
    displayName: { type: string }
    age: { type: integer }
    city: { $ref: '#/components/schemas/City' }
    purpose: { $ref: '#/components/schemas/MeetPurpose' }
    interests: { type: array, items: { type: string } }
    photo: { $ref: '#/components/schemas/Photo' }

MeetCardPage:
  type: object
  additionalProperties: false
  required: [items, nextCursor]
  properties:
    items: { type: array, items: { $ref: '#/components/schemas/MeetCard' } }
    nextCursor: { type: string, nullable: true }

SwipeInput:
  type: object
  additionalProperties: false
  required: [profileId, isLike]
  properties:
    profileId: { $ref: '#/components/schemas/Id' }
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
    conversationId: { $ref: '#/components/schemas/Id' }
    profile: { $ref: '#/components/schemas/MeetCard' }
    createdAt: { type: string, format: date-time }

MatchPage:
  type: object
  additionalProperties: false
  required: [items, nextCursor]
  properties:
    items: { type: array, items: { $ref: '#/components/schemas/Match' } }
    nextCursor: { type: string, nullable: true }
