NotificationTopic: { type: string, enum: [bookings, favorites, messages, community, account] }

NotificationChannel: { type: string, enum: [sms, email, push] }

ChannelToggles:
  type: object
  additionalProperties: false
  required: [sms, email, push]
  properties:
    sms: { type: boolean }
    email: { type: boolean }
    push: { type: boolean }

Notification:
  type: object
  additionalProperties: false
  required: [id, topic, type, title, body, link, isRead, createdAt]
  properties:
    id: { $ref: '#/components/schemas/Id' }
    topic: { $ref: '#/components/schemas/NotificationTopic' }
    type: { type: string }
    title: { type: string }
    body: { type: string }
    link: { type: string, description: 'The app path of its subject' }
    isRead: { type: boolean }
    createdAt: { type: string, format: date-time }

NotificationPage:
  type: object
  additionalProperties: false
  required: [items, nextCursor]
  properties:
    items: { type: array, items: { $ref: '#/components/schemas/Notification' } }
    nextCursor: { type: string, nullable: true }

NotificationSettings:
  type: object
  additionalProperties: false
  required: [availableChannels, topics]
  properties:
    availableChannels: { type: array, items: { $ref: '#/components/schemas/NotificationChannel' } }
    topics: { type: object, additionalProperties: { $ref: '#/components/schemas/ChannelToggles' } }

NotificationToggle:
  type: object
  additionalProperties: false
  required: [topic, channel, isEnabled]
  properties:
    topic: { $ref: '#/components/schemas/NotificationTopic' }
    channel: { $ref: '#/components/schemas/NotificationChannel' }
    isEnabled: { type: boolean }
