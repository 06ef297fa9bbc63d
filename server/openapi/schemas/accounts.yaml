Contact:
  type: object
  additionalProperties: false
  properties:
    email: { type: string, maxLength: 254 }
    phone: { type: string, maxLength: 40 }

ContactVerification:
  type: object
  additionalProperties: false
  required: [code]
  properties:
    email: { type: string, maxLength: 254 }
    phone: { type: string, maxLength: 40 }
    code: { type: string, pattern: '^[0-9]{6}$' }

CodeRequestResult:
  type: object
  additionalProperties: false
  required: [contact, resendAfterSeconds]
  properties:
    contact: { type: string, description: 'The contact in canonical form' }
    resendAfterSeconds: { type: integer }

Session:
  type: object
  additionalProperties: false
  required: [token, user]
  properties:
    token: { type: string }
    user: { $ref: '#/Account' }

Account:
  type: object
  additionalProperties: false
  required: [id, displayName, email, phone, role, city, language, avatar, notifyChannels, createdAt]
  properties:
    id: { $ref: 'common.yaml#/Id' }
    displayName: { type: string, description: 'Empty until the member sets it' }
    email: { type: string, nullable: true }
    phone: { type: string, nullable: true }
    role: { type: string, enum: [member, business, moderator] }
    city: { $ref: 'places.yaml#/City' }
    language: { $ref: 'common.yaml#/Language' }
    avatar: { anyOf: [{ $ref: 'media.yaml#/Photo' }, { $ref: 'common.yaml#/Null' }] }
    notifyChannels: { $ref: 'notifications.yaml#/ChannelToggles' }
    createdAt: { type: string, format: date-time }

AccountChanges:
  minProperties: 1
  type: object
  additionalProperties: false
  properties:
    displayName: { type: string, minLength: 1, maxLength: 50 }
    city: { $ref: 'places.yaml#/City' }
    language: { $ref: 'common.yaml#/Language' }
    avatarId: { anyOf: [{ $ref: 'media.yaml#/MediaId' }, { $ref: 'common.yaml#/Null' }] }

Author:
  type: object
  additionalProperties: false
  required: [id, displayName, avatar]
  properties:
    id: { $ref: 'common.yaml#/Id' }
    displayName: { type: string }
    avatar: { anyOf: [{ $ref: 'media.yaml#/Photo' }, { $ref: 'common.yaml#/Null' }] }

PushTokenInput:
  type: object
  additionalProperties: false
  required: [pushToken]
  properties:
    pushToken: { type: string, minLength: 1, maxLength: 512 }

Badges:
  type: object
  additionalProperties: false
  required: [notificationCount, messageCount]
  properties:
    notificationCount: { type: integer }
    messageCount: { type: integer }

AccountExport:
  type: object
  description: Has one further property for each kind of content.
  required: [exportedAt, account]
  properties:
    exportedAt: { type: string, format: date-time }
    account: { $ref: '#/Account' }
