MessageKind: { type: string, enum: [text, listing, event, location] }

ConversationInput:
  type: object
  additionalProperties: false
  required: [kind, subjectId]
  properties:
    kind: { type: string, enum: [friend, listing, ad], description: 'What subjectId refers to' }
    subjectId: { $ref: 'common.yaml#/Id' }

ConversationSubject:
  type: object
  additionalProperties: false
  required: [id, title]
  properties:
    id: { $ref: 'common.yaml#/Id' }
    title: { type: string }

MessagePreview:
  type: object
  additionalProperties: false
  required: [kind, text, isOwn]
  properties:
    kind: { $ref: '#/MessageKind' }
    text: { type: string }
    isOwn: { type: boolean }

Conversation:
  type: object
  additionalProperties: false
  required: [id, kind, peer, subject, lastMessage, unreadCount, isClosed, activeAt]
  properties:
    id: { $ref: 'common.yaml#/Id' }
    kind:
      {
        type: string,
        enum: [friend, match, listing, ad],
        description: 'In a match, peer is the Meet profile',
      }
    peer: { $ref: 'accounts.yaml#/Author' }
    subject: { anyOf: [{ $ref: '#/ConversationSubject' }, { $ref: 'common.yaml#/Null' }] }
    lastMessage: { anyOf: [{ $ref: '#/MessagePreview' }, { $ref: 'common.yaml#/Null' }] }
    unreadCount: { type: integer }
    isClosed: { type: boolean }
    activeAt: { type: string, format: date-time, nullable: true }
    peerReadMessageId: { type: string, nullable: true, description: 'Omitted in the inbox' }

ConversationPage:
  type: object
  additionalProperties: false
  required: [items, nextCursor]
  properties:
    items: { type: array, items: { $ref: '#/Conversation' } }
    nextCursor: { type: string, nullable: true }

ReadPositionInput:
  type: object
  additionalProperties: false
  required: [messageId]
  properties:
    messageId: { $ref: 'common.yaml#/Id' }

MessageInput:
  type: object
  additionalProperties: false
  properties:
    kind: { type: string, enum: [text, listing, event], default: text }
    text: { type: string, minLength: 1, maxLength: 2000 }
    targetId: { $ref: 'common.yaml#/Id' }
    clientKey: { $ref: 'common.yaml#/ClientKey' }

Message:
  type: object
  additionalProperties: false
  required: [id, conversationId, isOwn, clientKey, kind, text, targetId, createdAt]
  properties:
    id: { $ref: 'common.yaml#/Id' }
    conversationId: { $ref: 'common.yaml#/Id' }
    isOwn: { type: boolean }
    clientKey: { type: string, nullable: true }
    kind: { $ref: '#/MessageKind' }
    text: { type: string, description: 'For a card, the name of its target' }
    targetId: { anyOf: [{ $ref: 'common.yaml#/Id' }, { $ref: 'common.yaml#/Null' }] }
    createdAt: { type: string, format: date-time }

MessagePage:
  type: object
  additionalProperties: false
  required: [items, nextCursor]
  properties:
    items: { type: array, items: { $ref: '#/Message' } }
    nextCursor: { type: string, nullable: true }

SharedPosition:
  type: object
  additionalProperties: false
  required: [lat, lng]
  properties:
    lat: { $ref: 'common.yaml#/Latitude' }
    lng: { $ref: 'common.yaml#/Longitude' }

LocationShareInput:
  type: object
  additionalProperties: false
  required: [minutes, lat, lng]
  properties:
    minutes: { type: integer, enum: [15, 60, 480] }
    lat: { $ref: 'common.yaml#/Latitude' }
    lng: { $ref: 'common.yaml#/Longitude' }

LocationShare:
  type: object
  additionalProperties: false
  required: [id, conversationId, isOwn, lat, lng, updatedAt, expiresAt]
  properties:
    id: { type: string, description: 'Also the id of its message' }
    conversationId: { $ref: 'common.yaml#/Id' }
    isOwn: { type: boolean }
    lat: { $ref: 'common.yaml#/Latitude' }
    lng: { $ref: 'common.yaml#/Longitude' }
    updatedAt: { type: string, format: date-time }
    expiresAt: { type: string, format: date-time }

LocationShareList:
  type: object
  additionalProperties: false
  required: [items]
  properties:
    items: { type: array, items: { $ref: '#/LocationShare' } }
